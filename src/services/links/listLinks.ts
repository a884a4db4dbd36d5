import { selectLiveLinks, type LiveLink } from '@/db/links';
import { documentOptions } from '@/report/documentOptions';
import { loadCompany } from '../company';
import { loadOpenIssues } from '../documents/loadOpenIssues';
import { loadJobRecord } from '../jobRecord';
import { hasPro } from '../pro';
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
  const settings = { pro: await hasPro(services), company: await loadCompany(services) };
  const options = documentOptions(settings, record.job);
  const { openIssues } = await loadOpenIssues(services, options.issueSummary ? [jobId] : []);
  const digest = sharedDigest({ record, options, openIssues });
  return links.map((link) => ({ ...link, outdated: link.digest !== digest }));
}
