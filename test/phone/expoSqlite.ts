import type { SqlValue } from '@/db/connection';
import { openNodeConnection } from '../../dev/node/connection';

export const connection = openNodeConnection(':memory:');

/** The part of expo-sqlite that the app calls, over Node's SQLite. */
export const openDatabaseAsync = async () => ({
  execAsync: connection.execute,
  prepareAsync: async (sql: string) => ({
    async executeForRawResultAsync(parameters: SqlValue[]) {
      const rows = await connection.query(sql, parameters);
      return { getAllAsync: async () => rows };
    },
    finalizeAsync: async () => undefined,
  }),
});
