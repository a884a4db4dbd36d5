import type { Db } from './database';
import { pendingQueue } from './pendingWork';

/** A job's polish, from before it is sent until its result is accepted or discarded. */
export interface Polish {
  requestKey: string;
  draft: string;
  result: string | null;
}

/** Keyed by job. */
export const polishes = pendingQueue<Polish>('polish');

export const selectPolish = async (db: Db, jobId: string) =>
  (await polishes.list(db)).find(({ key }) => key === jobId)?.payload ?? null;
