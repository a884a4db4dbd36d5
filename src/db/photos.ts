import { and, eq, inArray, max } from 'drizzle-orm';
import type { Photo } from '@/types/photo';
import type { Db } from './database';
import { deleteRows } from './deletions';
import { checks, issues, photos } from './schema';

export const selectPhoto = async (db: Db, id: string): Promise<Photo | null> =>
  (await db.select().from(photos).where(eq(photos.id, id)))[0] ?? null;

export const selectPhotosById = (db: Db, ids: string[]): Promise<Photo[]> =>
  db.select().from(photos).where(inArray(photos.id, ids));

export const selectAftersOf = (db: Db, jobId: string, beforeId: string): Promise<Photo[]> =>
  db
    .select()
    .from(photos)
    .where(and(eq(photos.jobId, jobId), eq(photos.beforePhotoId, beforeId)));

export async function selectNextOrder(db: Db, jobId: string): Promise<number> {
  const [row] = await db
    .select({ last: max(photos.order) })
    .from(photos)
    .where(eq(photos.jobId, jobId));
  return (row?.last ?? -1) + 1;
}

export const updatePhotoRows = (db: Db, ids: string[], changes: Partial<Photo>, now: number) =>
  db
    .update(photos)
    .set({ ...changes, updatedAt: now })
    .where(inArray(photos.id, ids));

export function unpairFrom(db: Db, beforeIds: string[], now: number) {
  // Naming the jobs lets the index keep the search to their photos.
  const jobIds = db.select({ jobId: photos.jobId }).from(photos).where(inArray(photos.id, beforeIds));
  return db
    .update(photos)
    .set({ beforePhotoId: null, updatedAt: now })
    .where(and(inArray(photos.jobId, jobIds), inArray(photos.beforePhotoId, beforeIds)));
}

/** What points at the photos is cleared here, not by the foreign keys, so that it counts as changed. */
export async function deletePhotoRows(db: Db, ids: string[], now: number) {
  await unpairFrom(db, ids, now);
  for (const table of [issues, checks]) {
    await db.update(table).set({ photoId: null, updatedAt: now }).where(inArray(table.photoId, ids));
  }
  const deleted = await selectPhotosById(db, ids);
  await deleteRows(db, 'photos', deleted, now);
  return deleted;
}
