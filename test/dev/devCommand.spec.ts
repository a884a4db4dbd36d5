import { expect, test } from '@playwright/test';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { ROOT } from '../../dev/tools/expo';
import { createTestDatabase } from '../../server/test/database';
import { readPdf } from '../support/pdf';

let running: ChildProcess;
let database: Awaited<ReturnType<typeof createTestDatabase>>;
let appUrl: string;

async function freePorts(count: number): Promise<string[]> {
  const holders = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(holders.map((holder) => once(holder, 'listening')));
  const ports = holders.map((holder) => String((holder.address() as AddressInfo).port));
  holders.forEach((holder) => holder.close());
  return ports;
}

test.use({ viewport: { width: 1280, height: 900 } });
test.setTimeout(600_000);

test.beforeEach(async () => {
  const [APP_PORT, PORT, PRINTER_PORT] = await freePorts(3);
  database = await createTestDatabase();
  appUrl = `http://localhost:${APP_PORT}`;
  running = spawn('npm', ['run', 'dev'], {
    cwd: ROOT,
    env: { ...process.env, APP_PORT, PORT, PRINTER_PORT, DATABASE_URL: database.url },
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
  });
  await expect(() => fetch(`${appUrl}/status`)).toPass();
  await expect(() => fetch(`http://127.0.0.1:${PORT}/health`)).toPass();
});

test.afterEach(async () => {
  // As Ctrl-C does, this reaches the whole process group.
  process.kill(-running.pid!, 'SIGINT');
  await once(running, 'exit');
  await database.drop();
});

test('npm run dev gives the app, its panel, the server and the printer', async ({ page }) => {
  const unhandled: string[] = [];
  page.on('pageerror', (error) => unhandled.push(error.message));
  page.on('console', (message) => message.type() === 'error' && unhandled.push(message.text()));
  const app = page.frameLocator('iframe');
  async function pressOnPanel(name: string) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('status')).toHaveText(/^(Done|Failed)/, { timeout: 180_000 });
    expect(await page.getByRole('status').textContent()).toBe('Done.');
  }

  await page.goto(appUrl);
  await app.getByRole('button', { name: 'Skip' }).click({ timeout: 300_000 });
  await pressOnPanel('Load sample jobs');
  await pressOnPanel('Buy Pro');
  await page.getByLabel('Airplane mode').check();
  await page.screenshot({ path: 'out/screens/workbench.png' });

  await app.getByRole('button', { name: 'コーポ青葉' }).click();
  await app.getByRole('button', { name: 'Preview PDF' }).click();
  await app.getByRole('button', { name: 'Share', exact: true }).click({ timeout: 120_000 });
  const saved = page.waitForEvent('download', { timeout: 120_000 });
  await app.getByRole('button', { name: 'Save file' }).click({ timeout: 120_000 });

  expect((await readPdf(await readFile(await (await saved).path()))).text).toContain('コーポ青葉');
  expect(unhandled).toEqual([]);
});
