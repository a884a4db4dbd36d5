import { eq, getTableColumns } from 'drizzle-orm';
import type { Job, JobRecord } from '@/types/job';
import type { Db } from './database';
import { checks, issues, jobs, photos, signatures } from './schema';

const { searchText: _searchText, ...jobColumns } = getTableColumns(jobs);

export const selectJobs = (db: Db) => db.select(jobColumns).from(jobs);

export const selectJob = async (db: Db, jobId: string): Promise<Job | null> =>
  (await selectJobs(db).where(eq(jobs.id, jobId)))[0] ?? null;

export const selectPhotos = (db: Db, jobId: string) =>
  db.select().from(photos).where(eq(photos.jobId, jobId)).orderBy(photos.order, photos.id);

export const selectChecks = (db: Db, jobId: string) =>
  db.select().from(checks).where(eq(checks.jobId, jobId)).orderBy(checks.order, checks.id);

const selectIssues = (db: Db, jobId: string) =>
  db.select().from(issues).where(eq(issues.jobId, jobId)).orderBy(issues.createdAt, issues.id);

export const selectSignature = async (db: Db, jobId: string) =>
  (await db.select().from(signatures).where(eq(signatures.jobId, jobId)))[0] ?? null;

export async function selectJobRecord(db: Db, jobId: string): Promise<JobRecord | null> {
  const job = await selectJob(db, jobId);
  if (!job) return null;
  return {
    job,
    photos: await selectPhotos(db, jobId),
    checks: await selectChecks(db, jobId),
    issues: await selectIssues(db, jobId),
    signature: await selectSignature(db, jobId),
  };
}
