import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { idsOf } from '@/utils/lists';
import type { Db } from './database';
import { collectIds, inBatches, keyOf, selectHeldAmong, type DeletableTable } from './rows';
import * as schema from './schema';

const { deletions } = schema;

/** Deletes the user's rows and records that they did. The rows' files go afterwards, on that record's word. */
export async function deleteRows(
  db: Db,
  tableName: DeletableTable,
  rows: { id: string; filePath?: string }[],
  now: number,
) {
  for (const batch of inBatches(rows)) {
    await db.delete(schema[tableName]).where(inArray(keyOf(tableName), idsOf(batch)));
    await db
      .insert(deletions)
      .values(batch.map(({ id, filePath }) => ({ tableName, rowId: id, filePath, deletedAt: now })))
      .onConflictDoUpdate({
        target: [deletions.tableName, deletions.rowId],
        set: { filePath: sql`excluded."filePath"`, deletedAt: now },
      });
  }
}

export const selectFilesToRemove = (db: Db) =>
  db
    .select({ id: deletions.rowId, tableName: deletions.tableName, path: sql<string>`${deletions.filePath}` })
    .from(deletions)
    .where(isNotNull(deletions.filePath));

export const markFilesRemoved = (db: Db, paths: string[]) =>
  db.update(deletions).set({ filePath: null }).where(inArray(deletions.filePath, paths));

const deletionsOf = (name: DeletableTable, ids: string[]) =>
  and(eq(deletions.tableName, name), inArray(deletions.rowId, ids));

export const selectDeletedAmong = (db: Db, name: DeletableTable, ids: string[]) =>
  collectIds(ids, (batch) =>
    db.select({ id: deletions.rowId }).from(deletions).where(deletionsOf(name, batch)),
  );

export async function forgetDeletions(db: Db, name: DeletableTable, ids: string[]) {
  for (const batch of inBatches(ids)) await db.delete(deletions).where(deletionsOf(name, batch));
}

/** Takes over another phone's deletions, except those of rows that this phone holds. */
export async function addDeletions(db: Db, records: Omit<typeof deletions.$inferSelect, 'filePath'>[]) {
  for (const name of deletions.tableName.enumValues) {
    const ofTable = records.filter(({ tableName }) => tableName === name);
    const rowIds = ofTable.map(({ rowId }) => rowId);
    const held = await selectHeldAmong(db, name, rowIds);
    for (const batch of inBatches(ofTable.filter(({ rowId }) => !held.has(rowId)))) {
      await db.insert(deletions).values(batch).onConflictDoNothing();
    }
  }
}
