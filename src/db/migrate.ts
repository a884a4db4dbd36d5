import { AppError } from '@/utils/errors';
import type { SqlConnection } from './connection';
import releasedSteps from './migrations/steps.json';
import { inTransaction } from './transaction';

/** Applies the steps that the database lacks, all or none. `user_version` counts those applied. */
export async function migrate(connection: SqlConnection, steps: string[] = releasedSteps) {
  const version = Number((await connection.query('PRAGMA user_version', []))[0]?.[0]);
  if (version > steps.length) throw new AppError('common.errors.newerDatabase');
  if (version === steps.length) return;

  // SQLite alters a table by rebuilding it, and dropping the old one would cascade into its children.
  await connection.execute('PRAGMA foreign_keys = OFF');
  await inTransaction(connection, async () => {
    for (const step of steps.slice(version)) await connection.execute(step);
    await connection.execute(`PRAGMA user_version = ${steps.length}`);
  });
}
