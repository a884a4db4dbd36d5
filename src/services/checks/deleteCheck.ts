import { deleteRows } from '@/db/deletions';
import type { Services } from '../services';

export const deleteCheck = ({ database, now }: Services, id: string) =>
  database.write((db) => deleteRows(db, 'checks', [{ id }], now()));
