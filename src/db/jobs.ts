import { eq, inArray, sql } from 'drizzle-orm';
import type { CheckItem } from '@/types/findings';
import type { Job } from '@/types/job';
import type { Db } from './database';
import { checks, clients, jobs, photos } from './schema';

type JobRow = typeof jobs.$inferSelect;

export const insertJob = (db: Db, row: JobRow) => db.insert(jobs).values(row);

export const replaceJob = (db: Db, { id, ...row }: JobRow) => db.update(jobs).set(row).where(eq(jobs.id, id));

export const setJobsSent = (db: Db, jobIds: string[], now: number) =>
  db.update(jobs).set({ status: 'sent', sentAt: now, updatedAt: now }).where(inArray(jobs.id, jobIds));

/** Its photos, issues, checks and signature go with it. Later visits link past it to the earlier ones. */
export async function deleteJobRow(db: Db, { id, previousJobId }: Job, now: number) {
  await db.update(jobs).set({ previousJobId, updatedAt: now }).where(eq(jobs.previousJobId, id));
  await db.delete(jobs).where(eq(jobs.id, id));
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

export const selectJobClient = async (db: Db, clientId: string) =>
  (await db.select().from(clients).where(eq(clients.id, clientId)))[0] ?? null;

export const setPhotosSection = (db: Db, photoIds: string[], section: string, now: number) =>
  db.update(photos).set({ section, updatedAt: now }).where(inArray(photos.id, photoIds));

export async function insertJobChecks(
  db: Db,
  rows: Omit<CheckItem, 'result' | 'reading' | 'note' | 'photoId'>[],
) {
  if (rows.length > 0) await db.insert(checks).values(rows);
}

export const deleteJobChecks = (db: Db, checkIds: string[]) =>
  db.delete(checks).where(inArray(checks.id, checkIds));

export async function selectJobAreas(db: Db, jobId: string): Promise<string[]> {
  const rows = await db
    .select({ area: photos.area })
    .from(photos)
    .where(eq(photos.jobId, jobId))
    .union(db.select({ area: checks.area }).from(checks).where(eq(checks.jobId, jobId)));
  return rows.map(({ area }) => area);
}
