import pg from 'pg';
import { connectionOptions } from '../../server/db/connect';

export const DEV_DATABASE_URL = 'postgres://localhost/tsuzuri_dev';
const NO_SUCH_DATABASE = '3D000';

export function withDatabaseName(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

async function runStatement(url: string, statement: string) {
  const client = new pg.Client(connectionOptions(url));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Runs a statement on the same PostgreSQL as `url`, from outside that database. */
export const administer = (url: string, statement: string) =>
  runStatement(withDatabaseName(url, 'postgres'), statement);

export async function createDatabaseIfMissing(url: string) {
  try {
    await runStatement(url, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
    await administer(url, `create database ${name} template template0 encoding 'UTF8'`);
  }
}
