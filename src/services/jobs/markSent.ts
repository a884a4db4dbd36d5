import { setJobsSent } from '@/db/jobs';
import type { Services } from '../services';

export async function markSent({ database, now }: Services, jobIds: string[]) {
  await database.write((db) => setJobsSent(db, jobIds, now()));
}
