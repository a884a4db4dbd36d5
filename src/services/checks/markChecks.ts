import { selectUncheckedIds, updateCheckResults } from '@/db/checks';
import type { CheckResult } from '@/types/findings';
import type { Services } from '../services';

export async function markChecks({ database, now }: Services, ids: string[], result: CheckResult) {
  await database.write((db) => updateCheckResults(db, ids, result, now()));
}

/** Gives ○ to every check that has no result yet. Returns their ids, for undoing it. */
export const markRestGood = ({ database, now }: Services, jobId: string) =>
  database.write(async (db) => {
    const ids = await selectUncheckedIds(db, jobId);
    await updateCheckResults(db, ids, 'good', now());
    return ids;
  });
