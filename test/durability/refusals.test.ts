import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { translator } from '@/locales';
import type { JobFile, Manifest } from '@/services/backup/format';
import { digestOf } from '@/utils/digest';
import { AppError, describeError } from '@/utils/errors';
import { pathOf } from '../../dev/node/files';
import { backUp, restore } from './support/backups';
import { addSampleJob, newPhone } from './support/sampleWork';
import { portableState, storedState } from './support/storedState';

const old = newPhone();
let original: Buffer;

beforeAll(async () => {
  await addSampleJob(old, { propertyName: 'グランドパレス' });
  await addSampleJob(old);
  original = readFileSync(pathOf((await backUp(old))[0]!.uri));
});

const lastNamed = (entries: Unzipped, ending: string) =>
  Object.keys(entries).findLast((name) => name.endsWith(ending))!;

function repacked(change: (entries: Unzipped) => unknown) {
  const entries = unzipSync(new Uint8Array(original));
  change(entries);
  return Buffer.from(zipSync(entries));
}

function editJson<Value>(entries: Unzipped, name: string, edit: (value: Value) => unknown) {
  const value = JSON.parse(strFromU8(entries[name]!)) as Value;
  edit(value);
  return (entries[name] = strToU8(JSON.stringify(value)));
}

/** Edits the last job and puts every digest right again. */
const forged = (edit: (job: JobFile) => unknown) =>
  repacked((entries) => {
    const bytes = editJson(entries, lastNamed(entries, 'job.json'), edit);
    editJson<Manifest>(entries, 'manifest.json', (manifest) => {
      const sha256 = createHash('sha256').update(bytes).digest('hex');
      Object.assign(manifest.jobs.at(-1)!, { size: bytes.length, sha256 });
      manifest.digest = digestOf({ ...manifest, digest: undefined });
    });
  });

/** A photo of 20 MB of zeros, whose size in the ZIP's directory reads 1,000 bytes. */
function understated() {
  let name = '';
  const zip = repacked((entries) => (entries[(name = lastNamed(entries, '.jpg'))] = new Uint8Array(20e6)));
  zip.writeUInt32LE(1000, zip.lastIndexOf(name) - 46 + 24);
  return zip;
}

test.each<[string, string, () => Uint8Array]>([
  ['an empty file', 'foreign', () => new Uint8Array()],
  ['a PDF', 'foreign', () => strToU8(`%PDF-1.7${' '.repeat(99)}`)],
  ['a ZIP of photos', 'foreign', () => zipSync({ 'a.jpg': new Uint8Array(9) })],
  ['another app’s manifest', 'foreign', () => zipSync({ 'manifest.json': strToU8('{"version":1}') })],
  ['half a download', 'cut', () => original.subarray(0, original.length / 2)],
  ['a missing last byte', 'cut', () => original.subarray(0, -1)],
  ['a changed photo', 'altered', () => repacked((all) => all[lastNamed(all, '.jpg')]!.fill(7, 300, 310))],
  ['a removed photo', 'altered', () => repacked((all) => delete all[lastNamed(all, '.jpg')])],
  [
    'changed text',
    'altered',
    () =>
      repacked((all) =>
        editJson<JobFile>(all, lastNamed(all, 'job.json'), ({ job }) => (job.draftText = '')),
      ),
  ],
  [
    'a job taken off the list',
    'altered',
    () => repacked((all) => editJson<Manifest>(all, 'manifest.json', ({ jobs }) => jobs.pop())),
  ],
  ['a row of another job', 'altered', () => forged(({ issues }) => (issues[0]!.jobId = 'another'))],
  ['an id that is a path', 'altered', () => forged(({ photos }) => (photos[0]!.id = '../../documents'))],
  [
    'a newer format',
    'newer',
    () => repacked((all) => editJson<Manifest>(all, 'manifest.json', (manifest) => manifest.version++)),
  ],
  [
    'an entry above the folder',
    'unsafePath',
    () => repacked((all) => (all['a/../../b'] = new Uint8Array(1))),
  ],
  ['an absolute entry', 'unsafePath', () => repacked((all) => (all['/b'] = new Uint8Array(1)))],
  [
    'a photo kept outside photos/',
    'unsafePath',
    () => forged(({ photos, files }) => (photos[0]!.filePath = files[0]!.path = 'photos/../x.jpg')),
  ],
  ['a file of no row', 'unsafePath', () => forged(({ files }) => (files[0]!.path = 'SQLite/tsuzuri.db'))],
  [
    'an entry larger than the manifest says',
    'oversized',
    () => repacked((all) => (all[lastNamed(all, '.jpg')] = new Uint8Array(1e5))),
  ],
  ['an entry larger than the ZIP says', 'oversized', understated],
])('refuses %s as %s, by name and with nothing changed', async (_case, fault, make) => {
  const phone = newPhone();
  const before = await storedState(phone);
  const picked = { uri: await phone.writeTemporary(make(), 'zip'), name: '控え.zip' };
  const error: unknown = await restore(phone, [picked]).catch((refusal: unknown) => refusal);

  expect(error).toMatchObject({ key: `backup.refused.${fault}` });
  expect(describeError(translator('ja'), error)).toContain('控え.zip');
  expect(await storedState(phone)).toEqual(before);
});

test('a bad last part, or one of another backup, stops the good ones too', async () => {
  const phone = newPhone();
  const before = await storedState(phone);
  const [parts, others] = [await backUp(old, 1), await backUp(old, 1)];
  const cut = { uri: await phone.writeTemporary(original.subarray(0, 999), 'zip'), name: 'cut.zip' };
  await expect(restore(phone, [...parts, cut])).rejects.toThrow('backup.refused.cut');
  await expect(restore(phone, [parts[0]!, others[1]!])).rejects.toThrow('backup.refused.mixed');
  expect(await storedState(phone)).toEqual(before);
});

test('takes a backup that a Mac has unpacked and packed again', async () => {
  const phone = newPhone();
  const entries = Object.entries(unzipSync(original)).map(([name, bytes]) => [name.normalize('NFD'), bytes]);
  const zip = zipSync({
    ['バックアップ'.normalize('NFD')]: { ...Object.fromEntries(entries), '.DS_Store': new Uint8Array(9) },
    __MACOSX: { '._a': new Uint8Array(9) },
  });
  await restore(phone, [{ uri: await phone.writeTemporary(zip, 'zip'), name: 'again.zip' }]);
  expect(await portableState(phone)).toEqual(await portableState(old));
});

test('with any one byte changed, a backup is either refused or restores exactly', async () => {
  const expected = await portableState(old);
  let phone = newPhone();
  const empty = await storedState(phone);
  const change = fc.noBias(fc.tuple(fc.nat(original.length - 1), fc.integer({ min: 1, max: 255 })));
  await fc.assert(
    fc.asyncProperty(change, async ([at, bits]) => {
      const bytes = Buffer.from(original);
      bytes[at]! ^= bits;
      const picked = { uri: await phone.writeTemporary(bytes, 'zip'), name: 'a.zip' };
      const refusal = await restore(phone, [picked]).catch((error: unknown) => error);
      if (refusal) {
        expect(refusal).toBeInstanceOf(AppError);
        expect(await storedState(phone)).toEqual(empty);
      } else {
        expect(await portableState(phone)).toEqual(expected);
        phone = newPhone();
      }
    }),
    { numRuns: 60 },
  );
});
