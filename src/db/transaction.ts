import type { SqlConnection } from './connection';

export async function inTransaction<Result>(connection: SqlConnection, work: () => PromiseLike<Result>) {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the first error is the one that names the cause.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
