import { and, desc, eq, max, ne, sql } from 'drizzle-orm';
import type { JobStatus } from '@/types/job';
import type { Locale } from '@/types/preferences';
import type { Db } from './database';
import { defaultTitlePart, matchesSearch } from './jobSearch';
import { issues, jobs, photos } from './schema';

export interface JobFilter {
  search: string;
  status: JobStatus | null;
  limit: number;
}

const firstPhotoId = sql`(
  select own.id from ${photos} own where own.jobId = ${jobs.id} order by own."order" limit 1
)`;

/** Walks `jobsByDate`, which holds all that is filtered on, so only the rows returned are read. */
export const selectJobList = (db: Db, { search, status, limit }: JobFilter, locale: Locale) =>
  db
    .select({
      id: jobs.id,
      title: jobs.title,
      templateId: jobs.templateId,
      templateName: jobs.templateName,
      propertyName: jobs.propertyName,
      createdAt: jobs.createdAt,
      status: jobs.status,
      openIssues: db.$count(issues, and(eq(issues.jobId, jobs.id), eq(issues.status, 'open'))),
      firstPhoto: photos,
    })
    .from(jobs)
    .leftJoin(photos, eq(photos.id, firstPhotoId))
    .where(
      and(
        status ? eq(jobs.status, status) : undefined,
        matchesSearch(search, ['property', 'title', defaultTitlePart(locale)]),
      ),
    )
    .orderBy(desc(jobs.createdAt), desc(jobs.id))
    .limit(limit);

export type JobSummary = Awaited<ReturnType<typeof selectJobList>>[number];

/** Beside a `max`, SQLite takes the other columns from the row that has it: the latest visit. */
export const selectProperties = (db: Db, search: string, limit: number) =>
  db
    .select({
      propertyName: jobs.propertyName,
      address: jobs.address,
      addressee: jobs.addressee,
      lat: jobs.lat,
      lng: jobs.lng,
      lastVisitAt: max(jobs.createdAt),
    })
    .from(jobs)
    .where(and(matchesSearch(search, ['property']), ne(jobs.propertyName, '')))
    .groupBy(jobs.propertyName, jobs.address)
    .orderBy(desc(max(jobs.createdAt)))
    .limit(limit);

export type KnownProperty = Awaited<ReturnType<typeof selectProperties>>[number];
