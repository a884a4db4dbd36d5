import { layoutInForce } from '@/report/layouts';
import type { DocumentOptions } from '@/types/document';
import type { Job } from '@/types/job';
import { loadCompany } from '../company';
import { hasPro } from '../pro';
import type { Services } from '../services';

/** Saved Pro choices take effect only with Pro. A client's choice of cover outranks the company's. */
export async function documentOptions(
  services: Services,
  job: Pick<Job, 'layout' | 'coverEnabled'>,
): Promise<DocumentOptions> {
  const [pro, company] = await Promise.all([hasPro(services), loadCompany(services)]);
  return {
    layout: layoutInForce(job.layout, pro),
    cover: pro && (job.coverEnabled ?? company.coverEnabled),
    issueSummary: pro && company.issueSummaryEnabled,
  };
}
