import { and, desc, eq, gt } from 'drizzle-orm';
import type { ShareLink } from '@/types/link';
import type { Db } from './database';
import { pendingQueue } from './pendingWork';
import { shareLinks } from './schema';

/** Shares that the server has yet to confirm as gone, by id. */
export const pendingRevokes = pendingQueue<{ revokeKey: string }>('revoke');

export interface LiveLink extends ShareLink {
  /** The user has revoked it, but it opens until the server hears of that. */
  revokePending: boolean;
}

/** The links that a recipient can still open, newest first: one job's, or else all. */
export async function selectLiveLinks(db: Db, now: number, jobId?: string): Promise<LiveLink[]> {
  const ofJob = jobId === undefined ? undefined : eq(shareLinks.jobId, jobId);
  const links = await db
    .select()
    .from(shareLinks)
    .where(and(ofJob, eq(shareLinks.revoked, false), gt(shareLinks.expiresAt, now)))
    .orderBy(desc(shareLinks.createdAt));
  const pending = new Set((await pendingRevokes.list(db)).map(({ key }) => key));
  return links.map((link) => ({ ...link, revokePending: pending.has(link.id) }));
}

export const insertLink = (db: Db, link: ShareLink) => db.insert(shareLinks).values(link);

export async function confirmRevoke(db: Db, id: string, now: number) {
  await pendingRevokes.remove(db, id);
  await db.update(shareLinks).set({ revoked: true, updatedAt: now }).where(eq(shareLinks.id, id));
}
