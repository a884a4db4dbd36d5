import { recordDeletions } from '@/db/deletions';
import { deleteIssueRow } from '@/db/issues';
import type { Services } from '../services';

export const deleteIssue = ({ database, now }: Services, id: string) =>
  database.write(async (db) => {
    await deleteIssueRow(db, id);
    await recordDeletions(db, 'issues', [{ id }], now());
  });
