import { inArray, isNotNull, sql } from 'drizzle-orm';
import type { Db } from './database';
import { deletions } from './schema';

export type DeletableTable = typeof deletions.$inferSelect.tableName;

/** Call it in the transaction that deletes the rows. Their files go afterwards, on this record's word. */
export async function recordDeletions(
  db: Db,
  tableName: DeletableTable,
  rows: { id: string; filePath?: string }[],
  now: number,
) {
  if (rows.length === 0) return;
  await db
    .insert(deletions)
    .values(rows.map(({ id, filePath }) => ({ tableName, rowId: id, filePath, deletedAt: now })))
    .onConflictDoUpdate({
      target: [deletions.tableName, deletions.rowId],
      set: { filePath: sql`excluded."filePath"`, deletedAt: now },
    });
}

export async function selectFilesToRemove(db: Db): Promise<string[]> {
  const rows = await db
    .select({ path: deletions.filePath })
    .from(deletions)
    .where(isNotNull(deletions.filePath));
  return rows.flatMap(({ path }) => path ?? []);
}

export const markFilesRemoved = (db: Db, paths: string[]) =>
  db.update(deletions).set({ filePath: null }).where(inArray(deletions.filePath, paths));
