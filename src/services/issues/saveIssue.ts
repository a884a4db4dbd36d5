import { z } from 'zod';
import { MAX_ISSUE_CHARACTERS } from '@/constants/findings';
import { selectIssue } from '@/db/issues';
import { putRows } from '@/db/rows';
import { ISSUE_STATUSES, PRIORITIES, type Issue } from '@/types/findings';
import { requiredText, validate } from '@/utils/validation';
import type { Services } from '../services';

export const issueSchema = z.object({
  description: requiredText(MAX_ISSUE_CHARACTERS, 'issues.errors.empty'),
  priority: z.enum(PRIORITIES),
  status: z.enum(ISSUE_STATUSES),
  photoId: z.string().nullable(),
});
type IssueFields = z.infer<typeof issueSchema>;

export const BLANK_ISSUE: IssueFields = {
  description: '',
  priority: 'medium',
  status: 'open',
  photoId: null,
};

export type IssueDraft = Pick<Issue, 'jobId'> & Partial<IssueFields & Pick<Issue, 'id' | 'createdAt'>>;

/** Adds an issue or, given the id of one, changes the fields that are named. */
export function saveIssue({ database, now, newId }: Services, draft: IssueDraft): Promise<Issue> {
  return database.write(async (db) => {
    const saved = draft.id ? await selectIssue(db, draft.id) : null;
    const fields = validate(issueSchema, { ...BLANK_ISSUE, ...saved, ...draft });
    const issue: Issue = {
      ...fields,
      id: draft.id ?? newId(),
      jobId: saved?.jobId ?? draft.jobId,
      createdAt: saved?.createdAt ?? draft.createdAt ?? now(),
      resolvedAt: fields.status === 'resolved' ? (saved?.resolvedAt ?? now()) : null,
      updatedAt: now(),
    };
    await putRows(db, 'issues', [issue]);
    return issue;
  });
}
