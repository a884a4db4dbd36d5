import { randomUUID } from 'node:crypto';
import { administer, DEV_DATABASE_URL, withDatabaseName } from '../../dev/server/database';

/** An empty throwaway database, on the PostgreSQL that `DATABASE_URL` names or else on localhost. */
export async function createTestDatabase(options = "encoding 'UTF8'") {
  const serverUrl = process.env.DATABASE_URL || DEV_DATABASE_URL;
  const name = `tsuzuri_test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name} template template0 ${options}`);
  return {
    url: withDatabaseName(serverUrl, name),
    drop: () => administer(serverUrl, `drop database if exists ${name} with (force)`),
  };
}
