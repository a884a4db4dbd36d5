import { deleteRows } from '@/db/deletions';
import type { Services } from '../services';

export const deleteIssue = ({ database, now }: Services, id: string) =>
  database.write((db) => deleteRows(db, 'issues', [{ id }], now()));
