import type { Company } from '@/types/business';
import type { DocumentOptions } from '@/types/document';
import type { Job } from '@/types/job';
import { layoutInForce } from './layouts';

/** Saved Pro choices take effect only with Pro. A client's choice of cover outranks the company's. */
export const documentOptions = (
  { pro, company }: { pro: boolean; company: Company },
  job: Pick<Job, 'layout' | 'coverEnabled'>,
): DocumentOptions => ({
  layout: layoutInForce(job.layout, pro),
  cover: pro && (job.coverEnabled ?? company.coverEnabled),
  issueSummary: pro && company.issueSummaryEnabled,
});
