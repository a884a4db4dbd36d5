// fixtures/ holds a sample of each released format, beside the rows that it was made from. Never change one.
import { copyFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { beforeAll, expect, test } from 'vitest';
import { DATABASE_PATH } from '@/constants/databaseFile';
import steps from '@/db/migrations/steps.json';
import { BACKUP_VERSION } from '@/services/backup/format';
import { revokeLinks } from '@/services/links/revoke';
import { deletePhotos } from '@/services/photos/deletePhotos';
import { pathOf } from '../../dev/node/files';
import { backUp, restore } from './support/backups';
import { addLinkRow, addPhoto, addSampleJob, addSampleSettings, newPhone } from './support/sampleWork';
import { portableState, storedRows } from './support/storedState';

const fixture = (name: string) => fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));
const versionsUpTo = (latest: number) => Array.from({ length: latest }, (_, index) => index + 1);

// The text that search looks in is derived, and a later version may derive it otherwise.
const expectedOf = (name: string): object =>
  JSON.parse(readFileSync(fixture(`${name}.json`), 'utf8'), (key, value) =>
    key === 'searchText' ? undefined : value,
  );

async function addMissingFixtures() {
  const phone = newPhone();
  const { job } = await addSampleJob(phone);
  const mask = { kind: 'mask', from: { x: 0.1, y: 0.1 }, to: { x: 0.4, y: 0.3 } } as const;
  await addPhoto(phone, job, {
    marks: [mask, { kind: 'freehand', points: [mask.from, mask.to] }],
    rotation: 90,
  });
  await deletePhotos(phone, [(await addPhoto(phone, job)).id]);
  await addSampleSettings(phone, job.id);
  await addLinkRow(phone, job.id);
  phone.phone.setOnline(false);
  await revokeLinks(phone, [await addLinkRow(phone, job.id)]);
  const [backup] = await backUp(phone);

  function add(name: string, uri: string, expected: object) {
    if (existsSync(fixture(name))) return;
    copyFileSync(pathOf(uri), fixture(name));
    writeFileSync(fixture(`${name}.json`), `${JSON.stringify(expected, null, 1)}\n`);
  }
  add(
    `database-v${steps.length}.db`,
    await phone.files.documents.uri(DATABASE_PATH),
    await storedRows(phone),
  );
  add(`backup-v${BACKUP_VERSION}.zip`, backup!.uri, await portableState(phone));
}

if (process.env.ADD_FIXTURES) beforeAll(addMissingFixtures);

// The first release already had two migration steps.
test.each(versionsUpTo(steps.length).slice(1))('opens a database of version %d', async (version) => {
  const name = `database-v${version}.db`;
  const phone = newPhone();
  await phone.files.documents.write(DATABASE_PATH, readFileSync(fixture(name)));
  expect(await storedRows(phone)).toMatchObject(expectedOf(name));
});

test.each(versionsUpTo(BACKUP_VERSION))('restores a backup of version %d', async (version) => {
  const name = `backup-v${version}.zip`;
  const phone = newPhone();
  await restore(phone, [{ uri: fixture(name), name }]);
  expect(await portableState(phone)).toMatchObject(expectedOf(name));
});
