import type { Job } from '@/types/job';
import { loadJobRecord } from '../jobRecord';
import type { Services } from '../services';
import { storeNewJob } from './createJob';

/** Today's job at the same property, with the same client, sections and checks, all blank. */
export async function repeatVisit(services: Services, jobId: string): Promise<Job> {
  const { job, checks } = await loadJobRecord(services, jobId);
  const { templateId, templateName, sections, layout, coverEnabled } = job;
  const { clientId, propertyName, address, addressee, lat, lng } = job;
  const format = { templateId, templateName, sections, layout, coverEnabled };
  const place = { clientId, propertyName, address, addressee, lat, lng };
  return storeNewJob(services, { ...format, ...place, previousJobId: jobId }, checks);
}
