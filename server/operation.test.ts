import { sql } from 'drizzle-orm';
import { once } from 'node:events';
import { watch } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { devPaidParts } from '../dev/paid/serverParts';
import { newCaller } from '../dev/server/caller';
import { outlinePdf, sampleShare, type SampleShare } from '../dev/server/sampleShare';
import { buildServer, startBuiltServer } from '../dev/server/serverProcess';
import { devSettings } from '../dev/server/settings';
import { createServer } from './app';
import { openDatabase } from './db/connect';
import { isOutage } from './db/outage';
import journal from './migrations/meta/_journal.json';
import { readSettings, settingsSchema, type Environment } from './settings';
import { createTestDatabase } from './test/database';
import { databaseProxy } from './test/databaseProxy';
import { outcome, serverForThisTest } from './test/listening';
import { testStorage } from './test/server';
import { beginUpload } from './test/slowUpload';

const PDF = outlinePdf(20_000);
let sample: SampleShare;

beforeAll(async () => {
  buildServer();
  sample = await sampleShare({ contents: { 'report.pdf': PDF } });
});

async function storageForThisTest() {
  const storage = await testStorage();
  onTestFinished(storage.remove);
  return storage.env;
}

async function runBuild(env: Environment) {
  const server = await startBuiltServer(env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

test('every missing or wrong setting is named, and no value is quoted', () => {
  const read = () =>
    readSettings(settingsSchema, {
      DATABASE_URL: 'mysql://me:hunter2@db',
      PUBLIC_URL: 'https://links.example.com/?a',
      OPERATOR_NAME: ' ',
      PORT: 'x',
      TRUSTED_PROXIES: '10.0.0.0/8, nginx',
      TOTAL_STORAGE_MB: '200,000',
      DATABASE_CONNECTIONS: '0',
      S3_BUCKET: 'shares',
    });
  for (const fault of [
    'DATABASE_URL: must start',
    'PUBLIC_URL: must have no ?',
    'OPERATOR_NAME is missing',
    'PORT: must be a whole number from 0 to 65535',
    'TRUSTED_PROXIES: must be IP addresses',
    'TOTAL_STORAGE_MB: must be a number above 0, in digits with no commas',
    'DATABASE_CONNECTIONS: must be a whole number above 0',
    'S3_ENDPOINT is missing, and S3_BUCKET needs it',
  ]) {
    expect(read).toThrow(fault);
  }
  expect(read).not.toThrow('hunter2');
});

test('a folder that takes no files, or a database that takes no Japanese, stops the start', async () => {
  const latin = await createTestDatabase("encoding 'LATIN1' locale 'C'");
  onTestFinished(latin.drop);
  const start = (STORAGE_FOLDER: string) =>
    createServer({ settings: devSettings({ DATABASE_URL: latin.url, STORAGE_FOLDER }), paid: devPaidParts });
  await expect(start('package.json/files')).rejects.toThrow(/STORAGE_FOLDER.*ENOTDIR/);
  await expect(start(tmpdir())).rejects.toThrow(/DATABASE_URL.*UTF8/);
});

test('the build refuses to start on half of the S3 settings', async () => {
  const start = startBuiltServer({ DATABASE_URL: 'postgres://localhost/unused', S3_BUCKET: 'shares' });
  await expect(start).rejects.toThrow(/code 1[^]*S3_ACCESS_KEY_ID is missing/);
});

test('instances that start at once apply each migration once', async () => {
  const { DATABASE_URL } = await storageForThisTest();
  const instances = await Promise.all([1, 2, 3].map(() => openDatabase(DATABASE_URL)));
  const { rowCount } = await instances[0]!.db.execute(sql`select from drizzle.__drizzle_migrations`);
  await Promise.all(instances.map(({ close }) => close()));
  expect(rowCount).toBe(journal.entries.length);
});

test('killed mid-upload it keeps no half file, and stopped mid-upload it finishes first', async () => {
  const storage = await storageForThisTest();
  const env = { ...storage, TMPDIR: storage.STORAGE_FOLDER };
  const killed = await runBuild(env);
  const phone = await newCaller(killed.url);
  const share = await phone.begin(sample);
  async function beginPdf() {
    // The server has the upload in hand once its temporary file has come and lost its name.
    const watcher = watch(env.TMPDIR);
    const [upload] = await Promise.all([
      beginUpload(`${killed.url}/v1/shares/${share.id}/files/report.pdf`, phone.authorization, PDF),
      once(watcher, 'change'),
    ]).finally(() => watcher.close());
    const names = async () => (await readdir(env.TMPDIR)).join();
    await expect.poll(names, { timeout: 30_000 }).not.toContain('tsuzuri-upload');
    return upload;
  }

  const lost = await beginPdf();
  await killed.stop('SIGKILL');
  expect(await lost.status).toBe('cut off');
  expect(await readdir(storage.STORAGE_FOLDER)).toEqual([]);

  const stopped = await runBuild({ ...env, PORT: killed.PORT });
  for (const { name } of sample.files.slice(1)) await phone.upload(share.id, name, sample.contents[name]);
  expect(await outcome(fetch(share.url))).toBe('410');
  const last = await beginPdf();
  const exitCode = stopped.stop('SIGTERM');
  await expect.poll(stopped.output, { timeout: 30_000 }).toContain('shutting down');
  expect(await last.finish()).toBe(204);
  expect(await exitCode).toBe(0);

  const { url } = await serverForThisTest(storage);
  const pdf = await fetch(`${url}/s/${share.token}/report.pdf`);
  expect(Buffer.from(await pdf.arrayBuffer()).equals(PDF)).toBe(true);
});

test('the log holds no token, link or report text, even when a query fails', async () => {
  const env = await storageForThisTest();
  const server = await runBuild(env);
  const phone = await newCaller(server.url);
  const share = await phone.publish(sample);
  for (const part of ['', '/report.pdf', '/nothing/here', '/%zz']) await outcome(fetch(share.url + part));
  await outcome(fetch(share.url, { method: 'POST' }));
  await outcome(
    phone.call('POST', '/v1/shares', `{${sample.report.text}`, { 'content-type': 'application/json' }),
  );
  const { db, close } = await openDatabase(env.DATABASE_URL);
  await db.execute(sql`alter table shares add check (false) not valid`).finally(close);
  expect(await outcome(phone.create(sample))).toBe('500 internal');
  await server.stop();

  expect(server.output()).toContain('"route":"/s/:token"');
  expect(server.output()).toContain('request failed');
  for (const secret of [share.token, share.revokeKey, phone.token, '排水管']) {
    expect(server.output()).not.toContain(secret);
  }
});

test('without PostgreSQL it answers 503, and it recovers by itself', async () => {
  const proxy = await databaseProxy((await storageForThisTest()).DATABASE_URL);
  onTestFinished(proxy.close);
  const { url, phone } = await serverForThisTest({ DATABASE_URL: proxy.url, DATABASE_CONNECTIONS: '2' });
  const share = await phone.publish(sample);

  proxy.cut();
  expect(await outcome(fetch(`${url}/health`))).toBe('503 unavailable');
  expect(await outcome(phone.remove(share.id))).toBe('503 unavailable');
  expect(await outcome(fetch(share.url))).toBe('503');
  proxy.restore();

  // More often than there are connections, so that the pool would run dry if one were not given back.
  proxy.cutAt('begin');
  for (let round = 0; round < 3; round++) expect(await outcome(phone.create(sample))).toBe('503 unavailable');
  proxy.restore();

  expect(await outcome(fetch(`${url}/health`))).toBe('200');
  expect(await outcome(fetch(share.url))).toBe('200');
  expect(await outcome(phone.remove(share.id))).toBe('204');
});

test('a connection that has gone silent is given up and replaced', async () => {
  const proxy = await databaseProxy((await storageForThisTest()).DATABASE_URL);
  const { db, close } = await openDatabase(proxy.url, { max: 1, query_timeout: 300 });
  onTestFinished(() => close().finally(proxy.close));
  const transact = () => db.transaction((tx) => tx.execute(sql`select 1`));

  await vi.waitFor(transact, 30_000);
  proxy.silence();
  await expect(transact()).rejects.toSatisfy(isOutage);
  await vi.waitFor(transact, 30_000);
});
