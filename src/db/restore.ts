import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { inGroupsOf } from '@/utils/lists';
import type { Db } from './database';
import type { DeletableTable } from './deletions';
import * as schema from './schema';

const { deletions, jobs } = schema;
type RestoredTable = DeletableTable | 'shareLinks';

/** Keeps a statement under SQLite's limit on parameters. */
const BATCH = 500;

const keyOf = (name: RestoredTable) => (name === 'signatures' ? schema.signatures.jobId : schema[name].id);

/** Writes rows as they are, `updatedAt` included, in place of any with the same key. */
export async function putRows<Name extends RestoredTable>(
  db: Db,
  name: Name,
  rows: (typeof schema)[Name]['$inferSelect'][],
) {
  const table: SQLiteTable = schema[name];
  const set = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((column) => [column, sql`excluded.${sql.identifier(column)}`]),
  );
  for (const batch of inGroupsOf(BATCH, rows)) {
    await db
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({ target: keyOf(name), set });
  }
}

const deletionsOf = (name: DeletableTable, ids: string[]) =>
  and(eq(deletions.tableName, name), inArray(deletions.rowId, ids));

async function collectIds(ids: string[], select: (batch: string[]) => PromiseLike<{ id: string }[]>) {
  const found = new Set<string>();
  for (const batch of inGroupsOf(BATCH, ids)) for (const { id } of await select(batch)) found.add(id);
  return found;
}

export const selectDeletedAmong = (db: Db, name: DeletableTable, ids: string[]) =>
  collectIds(ids, (batch) =>
    db.select({ id: deletions.rowId }).from(deletions).where(deletionsOf(name, batch)),
  );

export async function forgetDeletions(db: Db, name: DeletableTable, ids: string[]) {
  for (const batch of inGroupsOf(BATCH, ids)) await db.delete(deletions).where(deletionsOf(name, batch));
}

/** Takes over another phone's deletions, except those of rows that this phone holds. */
export async function addDeletions(db: Db, records: Omit<typeof deletions.$inferSelect, 'filePath'>[]) {
  for (const name of deletions.tableName.enumValues) {
    const ofTable = records.filter(({ tableName }) => tableName === name);
    const key = keyOf(name);
    const held = await collectIds(
      ofTable.map(({ rowId }) => rowId),
      (batch) => db.select({ id: key }).from(schema[name]).where(inArray(key, batch)),
    );
    for (const batch of inGroupsOf(
      BATCH,
      ofTable.filter(({ rowId }) => !held.has(rowId)),
    )) {
      await db.insert(deletions).values(batch).onConflictDoNothing();
    }
  }
}

export const hasAnyJob = async (db: Db) => (await db.select({ id: jobs.id }).from(jobs).limit(1)).length > 0;
