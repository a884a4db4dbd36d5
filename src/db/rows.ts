import { getTableColumns, inArray, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { inGroupsOf } from '@/utils/lists';
import type { Db } from './database';
import * as schema from './schema';

export type DeletableTable = typeof schema.deletions.$inferSelect.tableName;
type KeyedTable = DeletableTable | 'shareLinks';

export const keyOf = (name: KeyedTable) =>
  name === 'signatures' ? schema.signatures.jobId : schema[name].id;

/** Keeps a statement under SQLite's limit on parameters. */
export const inBatches = <Item>(items: Item[]) => inGroupsOf(500, items);

/** Writes rows as they are, `updatedAt` included, in place of any with the same key. */
export async function putRows<Name extends KeyedTable>(
  db: Db,
  name: Name,
  rows: (typeof schema)[Name]['$inferSelect'][],
) {
  const table: SQLiteTable = schema[name];
  const set = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((column) => [column, sql`excluded.${sql.identifier(column)}`]),
  );
  for (const batch of inBatches(rows)) {
    await db
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({ target: keyOf(name), set });
  }
}

export async function collectIds(ids: string[], select: (batch: string[]) => PromiseLike<{ id: string }[]>) {
  const found = new Set<string>();
  for (const batch of inBatches(ids)) for (const { id } of await select(batch)) found.add(id);
  return found;
}

export function selectHeldAmong(db: Db, name: KeyedTable, ids: string[]) {
  const key = keyOf(name);
  return collectIds(ids, (batch) => db.select({ id: key }).from(schema[name]).where(inArray(key, batch)));
}
