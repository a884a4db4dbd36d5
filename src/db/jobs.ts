import { eq, inArray, sql } from 'drizzle-orm';
import type { Db } from './database';
import { deleteRows } from './deletions';
import { selectJobRecord } from './jobRecord';
import { checks, jobs, photos } from './schema';
import { deleteSignatureRow } from './signatures';

export const hasAnyJob = async (db: Db) => (await db.select({ id: jobs.id }).from(jobs).limit(1)).length > 0;

export const setJobsSent = (db: Db, jobIds: string[], now: number) =>
  db.update(jobs).set({ status: 'sent', sentAt: now, updatedAt: now }).where(inArray(jobs.id, jobIds));

export async function deleteJobRows(db: Db, jobId: string, now: number) {
  const record = await selectJobRecord(db, jobId);
  if (!record) return;
  await deleteSignatureRow(db, jobId, now);
  for (const table of ['checks', 'issues', 'photos'] as const)
    await deleteRows(db, table, record[table], now);
  await deleteRows(db, 'jobs', [record.job], now);
  // Later visits link past it to the earlier ones.
  const { previousJobId } = record.job;
  await db.update(jobs).set({ previousJobId, updatedAt: now }).where(eq(jobs.previousJobId, jobId));
}

/** Writes to the polished text if there is one, so that the draft stays as it was. */
export const setJobText = (db: Db, jobId: string, text: string, now: number) =>
  db
    .update(jobs)
    .set({
      draftText: sql`iif(${jobs.finalText} is null, ${text}, ${jobs.draftText})`,
      finalText: sql`iif(${jobs.finalText} is null, null, ${text})`,
      updatedAt: now,
    })
    .where(eq(jobs.id, jobId));

export async function selectJobAreas(db: Db, jobId: string): Promise<string[]> {
  const rows = await db
    .select({ area: photos.area })
    .from(photos)
    .where(eq(photos.jobId, jobId))
    .union(db.select({ area: checks.area }).from(checks).where(eq(checks.jobId, jobId)));
  return rows.map(({ area }) => area);
}
