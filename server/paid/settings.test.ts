import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { BUNDLE_ID, createAppleSigner } from '../../test/paid/appleSigner';
import { readSettings, type Environment } from '../settings';
import { createPaidParts } from './parts';
import { paidSettingsSchema } from './settings';

const partsFrom = (environment: Environment) =>
  createPaidParts(readSettings(paidSettingsSchema, environment));

test('by default there is no store and no model', () => {
  expect(partsFrom({})).toEqual({ stores: {}, polishDeadlineMs: 25_000 });
});

test.each([
  [{ POLISH_URL: 'http://127.0.0.1/v1' }, 'POLISH_MODEL is missing'],
  [{ POLISH_EXTRA_BODY: '[]' }, 'POLISH_EXTRA_BODY: must be a JSON object'],
  [{ POLISH_TIMEOUT_SECONDS: '30' }, 'POLISH_TIMEOUT_SECONDS'],
  [{ APPLE_BUNDLE_ID: BUNDLE_ID }, 'APPLE_ROOT_CERTIFICATES is missing'],
  [{ APPLE_ROOT_CERTIFICATES: 'package.json' }, 'must be certificate files'],
  [{ GOOGLE_SERVICE_ACCOUNT: 'package.json' }, 'must be the path of a JSON key file'],
])('%j stops the server from starting', (environment, message) => {
  expect(() => partsFrom(environment)).toThrow(message);
});

test('the operator’s root certificate is what receipts are checked against', async () => {
  const apple = createAppleSigner();
  const folder = await mkdtemp(join(tmpdir(), 'tsuzuri-root-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'root.cer'), apple.options.rootCertificates[0]!);
  const { stores } = partsFrom({
    APPLE_BUNDLE_ID: BUNDLE_ID,
    APPLE_APP_ID: '1',
    APPLE_ROOT_CERTIFICATES: join(folder, 'root.cer'),
    APPLE_ONLINE_CHECKS: 'false',
  });
  expect(await stores.apple!.verify('pro', apple.transaction('pro'))).toMatchObject({ product: 'pro' });
});
