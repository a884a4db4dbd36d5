import { DATABASE_NAME } from '@/constants/databaseFile';
import { createDatabase, type Database } from '@/db/database';
import { connectSqlite } from '@/device/sqlite';
import { sleep } from '@/utils/tasks';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { switches } from './switches';

export const deleteBrowserDatabase = () => deleteDatabaseAsync(DATABASE_NAME);

/** Real SQLite, behind the switches for failures and delays. */
export function createSwitchedDatabase(): Database {
  const database = createDatabase(async () => {
    if (switches().failing === 'opening') throw new Error('file is not a database');
    return connectSqlite();
  });
  return {
    ...database,
    async read(work) {
      const { readDelayMs, failing } = switches();
      if (readDelayMs > 0) await sleep(readDelayMs);
      if (failing === 'reads') throw new Error('disk I/O error');
      return database.read(work);
    },
  };
}
