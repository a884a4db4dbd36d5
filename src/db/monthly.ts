import { and, between, eq, sql } from 'drizzle-orm';
import type { Db } from './database';
import { selectJobs } from './jobRecord';
import { jobs } from './schema';

/** Oldest first. Both instants count. */
export const selectJobsBetween = (db: Db, first: number, last: number, clientId?: string | null) =>
  selectJobs(db)
    .where(and(between(jobs.createdAt, first, last), clientId ? eq(jobs.clientId, clientId) : undefined))
    .orderBy(jobs.createdAt, sql`rowid`);
