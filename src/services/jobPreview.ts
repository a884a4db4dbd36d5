import { countMissingAfters } from '@/report/missingAfters';
import { signatureState } from '@/report/signatureState';
import { loadCompany } from './company';
import { documentOptions } from './documents/documentOptions';
import { planJobDocument } from './documents/planJobDocument';
import { loadJobRecord } from './jobRecord';
import { whenShotsStored } from './photos/inbox';
import type { Services } from './services';

/** What a report lacks. None of it stops it from being sent. */
export interface ReportGaps {
  afters: number;
  tradeName: boolean;
  signature: boolean;
}

export async function loadJobPreview(services: Services, jobId: string) {
  await whenShotsStored(services);
  const record = await loadJobRecord(services, jobId);
  const plan = await planJobDocument(services, jobId);
  const { layout } = await documentOptions(services, record.job);
  const gaps: ReportGaps = {
    afters: countMissingAfters(record),
    tradeName: !(await loadCompany(services)).tradeName,
    signature: signatureState(record)?.changed ?? false,
  };
  return { plan, layout, gaps };
}
