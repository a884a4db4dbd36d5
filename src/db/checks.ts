import { and, eq, inArray } from 'drizzle-orm';
import type { CheckItem, CheckResult } from '@/types/findings';
import type { Db } from './database';
import { checks } from './schema';

export const updateCheckResults = (db: Db, ids: string[], result: CheckResult, now: number) =>
  db.update(checks).set({ result, updatedAt: now }).where(inArray(checks.id, ids));

export async function selectUncheckedIds(db: Db, jobId: string): Promise<string[]> {
  const rows = await db
    .select({ id: checks.id })
    .from(checks)
    .where(and(eq(checks.jobId, jobId), eq(checks.result, 'unchecked')));
  return rows.map(({ id }) => id);
}

/** Numbers a job's checks as listed, writing only those that moved. */
export async function updateCheckOrder(db: Db, listed: CheckItem[], now: number) {
  for (const [order, check] of listed.entries()) {
    if (check.order === order) continue;
    await db.update(checks).set({ order, updatedAt: now }).where(eq(checks.id, check.id));
  }
}
