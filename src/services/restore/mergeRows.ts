import type { Db } from '@/db/database';
import { selectDeletedAmong } from '@/db/deletions';
import type { DeletableTable } from '@/db/rows';
import { idsOf } from '@/utils/lists';

interface Row {
  id: string;
  updatedAt: number;
}

/** How a backup's rows stand to the phone's. Those that are in none of the lists have nothing to add. */
export interface Comparison<Saved> {
  missing: Saved[];
  newer: Saved[];
  deleted: Saved[];
}

export async function compareRows<Saved extends Row>(
  db: Db,
  table: DeletableTable,
  saved: Saved[],
  held: Row[],
) {
  const heldAt = new Map(held.map((row) => [row.id, row.updatedAt]));
  const absent = saved.filter(({ id }) => !heldAt.has(id));
  const deletedIds = await selectDeletedAmong(db, table, idsOf(absent));
  return {
    missing: absent.filter(({ id }) => !deletedIds.has(id)),
    newer: saved.filter(({ id, updatedAt }) => updatedAt > (heldAt.get(id) ?? Infinity)),
    deleted: absent.filter(({ id }) => deletedIds.has(id)),
  } satisfies Comparison<Saved>;
}

export const rowsToTake = <Saved>(
  { missing, newer, deleted }: Comparison<Saved>,
  bringBackDeleted: boolean,
) => [...missing, ...newer, ...(bringBackDeleted ? deleted : [])];
