import { selectLiveLinks, type LiveLink } from '@/db/links';
import { documentOptions } from '../documents/documentOptions';
import { loadJobRecord } from '../jobRecord';
import type { Services } from '../services';
import { sharedDigest } from './sharedState';

export interface JobLink extends LiveLink {
  /** The job has changed since the link was made. */
  outdated: boolean;
}

export async function listLinks(services: Services, jobId: string): Promise<JobLink[]> {
  const record = await loadJobRecord(services, jobId);
  const links = await services.database.read((db) => selectLiveLinks(db, services.now(), jobId));
  if (links.length === 0) return [];
  const digest = sharedDigest(record, await documentOptions(services, record.job));
  return links.map((link) => ({ ...link, outdated: link.digest !== digest }));
}
