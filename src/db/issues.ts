import { and, eq, gte, or, sql, type SQL } from 'drizzle-orm';
import type { Issue } from '@/types/findings';
import type { Job } from '@/types/job';
import type { Photo } from '@/types/photo';
import { foldText } from '@/utils/foldText';
import type { Db } from './database';
import { issues, jobs, photos } from './schema';

/** An issue with the visit on which it was found, and its photo. */
export interface IssueEntry {
  issue: Issue;
  job: Job;
  photo: Photo | null;
}

const selectEntries = (db: Db, condition: SQL | undefined): Promise<IssueEntry[]> =>
  db
    .select({ issue: issues, job: jobs, photo: photos })
    .from(issues)
    .innerJoin(jobs, eq(jobs.id, issues.jobId))
    .leftJoin(photos, eq(photos.id, issues.photoId))
    .where(condition)
    .orderBy(issues.createdAt, issues.id);

export const selectOpenIssues = (db: Db) => selectEntries(db, eq(issues.status, 'open'));

export const selectOwnIssues = (db: Db, jobId: string) => selectEntries(db, eq(issues.jobId, jobId));

// The visits that this one repeats, and their other repeats up to its date: March may have been repeated
// from January, and must still show what February found.
const earlierVisitIds = ({ id, previousJobId, createdAt }: Job) => sql`
  with recursive
    ancestors(id) as (
      select ${previousJobId}
      union select visit."previousJobId" from jobs visit join ancestors on visit.id = ancestors.id),
    series(id) as (
      select id from ancestors
      union select visit.id from jobs visit join series on visit."previousJobId" = series.id
      where visit."createdAt" <= ${createdAt} and visit.id <> ${id})
  select id from series where id <> ${id}`;

/** What earlier visits left open when this one began, whether or not it has been resolved since. */
export async function selectCarriedIssues(db: Db, job: Job) {
  const entries = await selectEntries(
    db,
    and(
      sql`${issues.jobId} in (${earlierVisitIds(job)})`,
      or(eq(issues.status, 'open'), gte(issues.resolvedAt, job.createdAt)),
    ),
  );
  // A repeat that was given another property is another customer's report.
  return entries.filter((entry) =>
    ['', foldText(job.propertyName)].includes(foldText(entry.job.propertyName)),
  );
}

export const selectIssue = async (db: Db, id: string): Promise<Issue | null> =>
  (await db.select().from(issues).where(eq(issues.id, id)))[0] ?? null;
