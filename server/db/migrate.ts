import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { join } from 'node:path';
import pg from 'pg';

// One level up from this file and from the built bundle in dist/ alike.
const migrationsFolder = join(__dirname, '../migrations');

/** Instances that start together take turns, and the later ones find nothing left to do. */
export async function migrateDatabase(connection: pg.ClientConfig) {
  const client = new pg.Client(connection);
  await client.connect();
  try {
    await client.query("select '𠮷'").catch(() => {
      throw new Error("it can't hold Japanese text. Create it with the encoding UTF8.");
    });
    await client.query("select pg_advisory_lock(hashtext('tsuzuri migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    // Ending the connection frees the lock, whatever state it is in.
    await client.end();
  }
}
