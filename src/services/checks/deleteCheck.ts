import { deleteCheckRow } from '@/db/checks';
import { recordDeletions } from '@/db/deletions';
import type { Services } from '../services';

export const deleteCheck = ({ database, now }: Services, id: string) =>
  database.write(async (db) => {
    await deleteCheckRow(db, id);
    await recordDeletions(db, 'checks', [{ id }], now());
  });
