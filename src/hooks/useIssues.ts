import { listJobIssues, listOpenIssues } from '@/services/issues/listIssues';
import { saveIssue } from '@/services/issues/saveIssue';
import type { Issue } from '@/types/findings';
import { useAction } from './useAction';
import { useOfferUndo } from './useOfferUndo';
import { useStored } from './useStored';
import { useT } from './useT';

const TABLES = ['issues', 'jobs', 'photos'] as const;

/** Every job's open issues. They are read only while `shown`, since a tab stays mounted behind other screens. */
export const useOpenIssues = (shown: boolean) =>
  useStored(['openIssues'], TABLES, listOpenIssues, { enabled: shown });

export const useJobIssues = (jobId: string) =>
  useStored(['jobIssues', jobId], TABLES, (services) => listJobIssues(services, jobId));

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
