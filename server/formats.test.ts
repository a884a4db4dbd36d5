import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import openApi from '../contract/openapi.json';
import { connectionOptions } from './db/connect';
import { createTestDatabase } from './test/database';
import { outcome, serverForThisTest } from './test/listening';

const FIXTURES = join(__dirname, 'test/fixtures');

test('contract/openapi.json is what `npm run openapi` writes', async () => {
  const { app } = await serverForThisTest();
  expect(JSON.parse(JSON.stringify(app.swagger()))).toEqual(openApi);
});

// Each folder is a release's database, dumped once and never edited, with the secrets that its phone held.
test.each(readdirSync(FIXTURES))('a database of release %s still serves its customers', async (release) => {
  const read = (name: string) => readFileSync(join(FIXTURES, release, name), 'utf8');
  const { authorization, share } = JSON.parse(read('phone.json'));
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const client = new pg.Client(connectionOptions(database.url));
  await client.connect();
  await client.query(read('database.sql')).finally(() => client.end());

  const { url, phone } = await serverForThisTest({ DATABASE_URL: database.url });
  const entitlement = await phone.call('GET', '/v1/entitlement', undefined, { authorization });
  expect(await entitlement.json()).toMatchObject({ proUnlocked: true, aiCredits: 9 });
  expect(await outcome(phone.post('/v1/geocode', { lat: 35.69, lng: 139.69 }))).toBe('200');
  expect(await (await fetch(`${url}/s/${share.token}`)).text()).toContain('台所の排水管を交換しました。');
  expect(await outcome(phone.remove(share.id, { 'revoke-key': share.revokeKey }))).toBe('204');
  expect(await outcome(fetch(`${url}/s/${share.token}`))).toBe('410');
});
