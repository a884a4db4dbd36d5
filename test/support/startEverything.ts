import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startDevPrinter } from '../../dev/printer/start';
import { startDevServer } from '../../dev/server/start';
import { ROOT, runExpoExport } from '../../dev/tools/expo';
import { createTestDatabase } from '../../server/test/database';

/** Compiles the dev entry as a release would be, and serves it. */
async function serveApp() {
  const outDir = join(ROOT, 'out/web');
  if (!process.env.REUSE_EXPORT) await runExpoExport(['--platform', 'web', '--output-dir', outDir, 'dev']);
  const { preview } = await import('vite');
  const site = await preview({
    configFile: false,
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: site.resolvedUrls?.local[0], close: () => site.close() };
}

/** Starts the printer, the server on a throwaway database and, unless `APP_URL` names a running one, the app. */
export default async function startEverything() {
  const app = process.env.APP_URL ? undefined : await serveApp();
  const printer = await startDevPrinter(0);
  const database = await createTestDatabase();
  const storage = await mkdtemp(join(tmpdir(), 'tsuzuri-shares-'));
  const server = await startDevServer({
    DATABASE_URL: database.url,
    STORAGE_FOLDER: storage,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
  });

  process.env.APP_URL ??= app?.url;
  process.env.TEST_SERVER_URL = server.url;
  process.env.TEST_PRINTER_URL = printer.url;

  return async () => {
    await Promise.all([app?.close(), printer.close(), server.close()]);
    await Promise.all([database.drop(), rm(storage, { recursive: true, force: true })]);
  };
}
