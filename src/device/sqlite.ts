import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_NAME } from '@/constants/databaseFile';
import type { SqlConnection, SqlValue } from '@/db/connection';

export async function connectSqlite(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (sql) => sqlite.execAsync(sql),
    async query(sql, parameters) {
      const statement = await sqlite.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed step, finalizing fails too, and would hide the error that names the cause.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
