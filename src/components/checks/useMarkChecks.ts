import { useOfferUndo } from '@/components/common/useOfferUndo';
import { useAction } from '@/hooks/useAction';
import { useSignatureGuard } from '@/hooks/useSignatureGuard';
import { useT } from '@/hooks/useT';
import { markChecks, markRestGood } from '@/services/checks/markChecks';
import type { CheckResult } from '@/types/findings';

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
