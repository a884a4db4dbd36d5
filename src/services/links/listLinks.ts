import { selectLiveLinks, type LiveLink } from '@/db/links';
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
  const digest = await sharedDigest(services, record);
  return links.map((link) => ({ ...link, outdated: link.digest !== digest }));
}
