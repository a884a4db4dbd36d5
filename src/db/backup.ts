import { and, count, eq, gt, lte, sql } from 'drizzle-orm';
import type { Db } from './database';
import { pendingRevokes } from './links';
import {
  checks,
  clients,
  deletions,
  issues,
  jobs,
  photos,
  phrases,
  shareLinks,
  signatures,
  templates,
} from './schema';
import { selectCompany, selectPreferences } from './settings';

/** Oldest first. */
export const selectJobSizes = (db: Db) =>
  db
    .select({
      jobId: jobs.id,
      photoCount: count(photos.id),
      photoBytes: sql<number>`coalesce(sum(${photos.byteSize}), 0)`,
    })
    .from(jobs)
    .leftJoin(photos, eq(photos.jobId, jobs.id))
    .groupBy(jobs.id)
    .orderBy(jobs.createdAt, jobs.id);

// A signature's key is its job's id, so signing again brings a deleted key back to life.
const signedAgain = sql`${deletions.tableName} = 'signatures' and ${deletions.rowId} in (select ${signatures.jobId} from ${signatures})`;

/** All that belongs to no job. The entitlement, receipts and polishes belong to this install, and stay. */
export const selectSettingsRows = async (db: Db) => ({
  company: await selectCompany(db),
  preferences: await selectPreferences(db),
  clients: await db.select().from(clients),
  templates: await db.select().from(templates),
  phrases: await db.select().from(phrases),
  shareLinks: await db.select().from(shareLinks),
  pendingRevokes: (await pendingRevokes.list(db)).map(({ key, payload }) => ({ id: key, ...payload })),
  deletions: await db
    .select()
    .from(deletions)
    .where(sql`not (${signedAgain})`),
});

/** Whether any job's content was last written in this span of time. */
export async function hasWorkWritten(db: Db, after: number, until: number): Promise<boolean> {
  for (const table of [jobs, signatures, issues, checks, photos]) {
    const found = await db
      .select({ updatedAt: table.updatedAt })
      .from(table)
      .where(and(gt(table.updatedAt, after), lte(table.updatedAt, until)))
      .limit(1);
    if (found.length > 0) return true;
  }
  return false;
}
