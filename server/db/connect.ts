import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { userInfo } from 'node:os';
import pg from 'pg';
import { reasonOf } from '../rootCause';
import { migrateDatabase } from './migrate';
import { isOutage } from './outage';

export type Db = NodePgDatabase;
export type Tx = Parameters<Parameters<Db['transaction']>[0]>[0];

/** An address without a user means the system's user, as it does to psql. pg only looks at `$USER`. */
export function connectionOptions(url: string): pg.ClientConfig {
  if (!url.includes('@')) pg.defaults.user ??= userInfo().username;
  return { connectionString: url, connectionTimeoutMillis: 10_000 };
}

/** Brings the tables up to date, and connects. */
export async function openDatabase(
  url: string,
  poolOptions: Pick<pg.PoolConfig, 'max' | 'query_timeout'> = {},
) {
  await migrateDatabase(connectionOptions(url)).catch((error: unknown) => {
    throw new Error(`The database in DATABASE_URL can't be used: ${reasonOf(error)}`);
  });
  const pool = new pg.Pool({ ...connectionOptions(url), ...poolOptions });
  // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return { db: onPool(pool), close: () => pool.end() };
}

function onPool(pool: pg.Pool): Db {
  const on = (client: pg.Pool | pg.PoolClient) => drizzle({ client, casing: 'snake_case' });
  const db: Db = on(pool);
  // Drizzle never returns a connection whose BEGIN failed, so each outage would shrink the pool for good.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    let broken = false;
    try {
      return await on(client).transaction(work, config);
    } catch (error) {
      broken = isOutage(error);
      throw error;
    } finally {
      client.release(broken);
    }
  };
  return db;
}
