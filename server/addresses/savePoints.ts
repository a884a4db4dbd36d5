import { sql } from 'drizzle-orm';
import type { Db, Tx } from '../db/connect';
import { project, type Position } from './nearest';
import { addressPoints } from './schema';

export interface AddressPoint extends Position {
  address: string;
}

const BATCH_SIZE = 5000;

// One JSON parameter: binding each value of a batch takes longer than PostgreSQL takes to store it.
async function insertBatch(db: Db | Tx, points: AddressPoint[]) {
  const rows = points.map((point) => ({ ...point, projected: `(${project(point).join()})` }));
  const { rowCount } = await db.execute(sql`
    insert into ${addressPoints}
    select * from json_populate_recordset(null::${addressPoints}, ${JSON.stringify(rows)})
    on conflict do nothing`);
  return rowCount ?? 0;
}

/** Adds the points that are not there yet, so loading a file twice does no harm. */
export async function savePoints(db: Db | Tx, points: AsyncIterable<AddressPoint> | AddressPoint[]) {
  const counts = { read: 0, added: 0 };
  const batch: AddressPoint[] = [];
  for await (const point of points) {
    counts.read += 1;
    if (batch.push(point) === BATCH_SIZE) counts.added += await insertBatch(db, batch.splice(0));
  }
  counts.added += await insertBatch(db, batch);
  return counts;
}
