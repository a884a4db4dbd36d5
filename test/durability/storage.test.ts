import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { DATABASE_PATH } from '@/constants/databaseFile';
import { thumbnailPath } from '@/services/photos/thumbnail';
import { recover } from '@/services/startUp';
import { planRescue, writeRescuePart } from '@/services/storage/rescue';
import { measureFreeSpace } from '@/services/storage/space';
import { clearCaches, measureUsage } from '@/services/storage/usage';
import { copyOf } from './support/faults';
import { addSampleJob, newPhone } from './support/sampleWork';
import { storedFiles, storedState } from './support/storedState';

test('clearing the caches frees their space, loses nothing, and goes unnoticed', async () => {
  const phone = newPhone();
  const { before, after } = await addSampleJob(phone);
  const thumbnail = await phone.files.cache.read(await thumbnailPath(phone, before));
  const state = await storedState(phone);
  const bytes = { photos: before.byteSize + after.byteSize, caches: thumbnail.length };
  expect(await measureUsage(phone)).toMatchObject({ photoCount: 2, bytes });

  await clearCaches(phone);
  expect((await measureUsage(phone)).bytes.caches).toBe(0);
  expect(await storedState(phone)).toEqual(state);
  expect(await phone.files.cache.read(await thumbnailPath(phone, before))).toEqual(thumbnail);
});

test.each([
  [8e9, { isLow: false }],
  [300e6, { isLow: true, roomForPhotos: 250 }],
  [1e6, { isLow: true, roomForPhotos: 0 }],
])('%d free bytes are judged %o', async (free, judged) => {
  const { files } = newPhone();
  expect(await measureFreeSpace({ files: { ...files, freeBytes: async () => free } })).toMatchObject(judged);
});

describe('a database that', () => {
  const USER_VERSION_OFFSET = 60;

  async function restartedAfter(spoil: (bytes: Uint8Array) => Uint8Array) {
    const old = newPhone();
    await addSampleJob(old);
    const phone = newPhone({ folder: copyOf(old.folder) });
    const spoiled = spoil(await phone.files.documents.read(DATABASE_PATH));
    await phone.files.documents.write(DATABASE_PATH, spoiled);
    return { phone, spoiled, files: await storedFiles(old) };
  }

  test.each<[string, RegExp, (bytes: Uint8Array) => Uint8Array]>([
    ['is damaged', /not a database/, (bytes) => bytes.fill(1, 0, 200)],
    [
      'is from a newer app',
      /newerDatabase/,
      (bytes) => bytes.fill(1, USER_VERSION_OFFSET, USER_VERSION_OFFSET + 4),
    ],
  ])('%s is left as it is, and can be saved with the photos', async (_case, reason, spoil) => {
    const { phone, spoiled, files } = await restartedAfter(spoil);
    await expect(recover(phone)).rejects.toThrow(reason);
    expect(await storedFiles(phone)).toEqual(files);

    const { path } = await writeRescuePart(phone, await planRescue(phone), 0);
    const saved = unzipSync(await phone.files.cache.read(path));
    expect(Object.keys(saved)).toEqual(expect.arrayContaining(Object.keys(files)));
    expect(Buffer.compare(saved[DATABASE_PATH]!, spoiled)).toBe(0);
  });

  test('has been emptied costs no photo at start-up', async () => {
    const { phone, files } = await restartedAfter(() => new Uint8Array());
    await recover(phone);
    expect(await storedState(phone)).toMatchObject({ rows: { photos: [] }, files });
  });
});
