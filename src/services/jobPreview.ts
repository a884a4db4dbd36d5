import { countMissingAfters } from '@/report/missingAfters';
import { planJobDocument } from './documents/planJobDocument';
import type { Services } from './services';

/** What a report lacks. None of it stops it from being sent. */
export interface ReportGaps {
  afters: number;
  tradeName: boolean;
  signature: boolean;
  signatureImage: boolean;
}

export async function loadJobPreview(services: Services, jobId: string) {
  // Without its source, a plan stays equal when only the job's status changes, and isn't printed again.
  const { source, ...plan } = await planJobDocument(services, jobId);
  const { signature } = source.content;
  const gaps: ReportGaps = {
    afters: countMissingAfters(source.record),
    tradeName: !source.context.issuer.sealPath,
    signature: !!signature?.changed,
    signatureImage: !!signature?.imageLost,
  };
  return { plan, layout: source.options.layout, gaps };
}
