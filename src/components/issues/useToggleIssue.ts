import { useOfferUndo } from '@/components/common/useOfferUndo';
import { useAction } from '@/hooks/useAction';
import { useT } from '@/hooks/useT';
import { saveIssue } from '@/services/issues/saveIssue';
import type { Issue } from '@/types/findings';

/** Resolves an open issue, with a way back, or reopens a resolved one. */
export function useToggleIssue() {
  const t = useT();
  const offerUndo = useOfferUndo();
  const save = useAction(saveIssue);
  return async ({ id, jobId, status }: Issue) => {
    const reopen = () => save.run({ id, jobId, status: 'open' });
    if (status === 'resolved') await reopen();
    else if (await save.run({ id, jobId, status: 'resolved' })) offerUndo(t('issues.resolvedToast'), reopen);
  };
}
