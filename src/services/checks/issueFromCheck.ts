import type { CheckItem, Issue } from '@/types/findings';
import type { IssueDraft } from '../issues/saveIssue';

export const needsAttention = ({ result }: CheckItem) => result === 'watch' || result === 'repair';

export const checkName = ({ area, label }: CheckItem) => `${area} ${label}`.trim();

export const issueFromCheck = (check: CheckItem): IssueDraft => ({
  jobId: check.jobId,
  description: [checkName(check), check.reading, check.note].filter(Boolean).join('\n'),
  priority: check.result === 'repair' ? 'high' : 'medium',
  photoId: check.photoId,
});

/** Whether this visit or an earlier one has already raised the check, so that a fault isn't listed twice. */
export const isRaised = (check: CheckItem, issues: Issue[]) =>
  issues.some(
    ({ description, jobId, status }) =>
      (status === 'open' || jobId === check.jobId) && description.split('\n')[0] === checkName(check),
  );
