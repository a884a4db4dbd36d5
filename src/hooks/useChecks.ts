import { listChecks } from '@/services/checks/listChecks';
import { markChecks, markRestGood } from '@/services/checks/markChecks';
import type { CheckResult } from '@/types/findings';
import { useAction } from './useAction';
import { useOfferUndo } from './useOfferUndo';
import { useSignatureGuard } from './useSignatureGuard';
import { useStored } from './useStored';
import { useT } from './useT';

// Deleting a photo unlinks it from its check without a write to `checks`.
export const useChecks = (jobId: string) =>
  useStored(['checks', jobId], ['checks', 'photos'], (services) => listChecks(services, jobId));

export function useMarkChecks(jobId: string) {
  const t = useT();
  const offerUndo = useOfferUndo();
  const mayChange = useSignatureGuard(jobId);
  const markSome = useAction(markChecks);
  const markAll = useAction(markRestGood);

  async function mark(checkId: string, result: CheckResult) {
    if (await mayChange()) await markSome.run([checkId], result);
  }
  async function markRest() {
    const ids = (await mayChange()) && (await markAll.run(jobId));
    if (ids) offerUndo(t('checks.markedRest', { count: ids.length }), () => markSome.run(ids, 'unchecked'));
  }
  return { mark, markRest };
}
