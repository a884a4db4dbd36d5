import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { devPaidParts } from '../../dev/paid/serverParts';
import { devSettings } from '../../dev/server/settings';
import { createServer, type ServerParts } from '../app';
import type { Environment } from '../settings';
import { createTestDatabase } from './database';

/** A throwaway database and folder, as the settings that name them. */
export async function testStorage() {
  const database = await createTestDatabase();
  const folder = await mkdtemp(join(tmpdir(), 'tsuzuri-files-'));
  return {
    env: { DATABASE_URL: database.url, STORAGE_FOLDER: folder },
    async remove() {
      await database.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** The real server on throwaway storage. It is not listening: use `app.inject`, or call `app.listen`. */
export async function testServer({ env, ...parts }: { env?: Environment } & Partial<ServerParts> = {}) {
  const storage = await testStorage();
  const settings = devSettings({ LOG_LEVEL: 'silent', ...storage.env, ...env });
  const { app, context } = await createServer({ settings, paid: devPaidParts, ...parts });
  return {
    app,
    context,
    async close() {
      await app.close();
      await storage.remove();
    },
  };
}
