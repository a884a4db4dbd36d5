import { renameSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { isDiskFull } from '@/utils/errors';
import { photoJob } from '../../../test/support/photoJobs';
import { rotationOf } from '../../../test/support/photos';
import { readPixels } from '../../../test/support/pixels';
import { testFolder, testServices } from '../../../test/support/services';
import { parseExifTime } from './captureTime';
import { heldShotsOf } from './heldShots';
import { importPicked } from './importPicked';
import { whenShotsStored } from './inbox';
import { loadJobPhotos } from './jobPhotos';
import { recipientImage } from './recipientImage';
import { thumbnailPath } from './thumbnail';
import { findUnreadablePhotos } from './unreadablePhotos';

test('a photo is stored as a JPEG of 2048 px, without its EXIF', async () => {
  const { services, add, storedFiles } = await photoJob();
  const photo = await add({}, { width: 2400, height: 1800, withPosition: true });

  const stored = await sharp(await services.files.documents.read(photo.filePath)).metadata();
  expect(stored).toMatchObject({ format: 'jpeg', width: 2048, height: 1536, size: photo.byteSize });
  expect(stored.exif).toBeUndefined();
  expect(await storedFiles()).toEqual([photo.filePath]);
});

test('every EXIF orientation comes out upright and unmirrored, in the thumbnail and for recipients', async () => {
  const { services, add } = await photoJob();
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    const photo = await add({}, { orientation });
    const copy = await recipientImage(services, photo, { longEdge: 100, quality: 0.8 });
    expect(photo).toMatchObject({ width: 160, height: 120 });
    for (const path of [await thumbnailPath(services, photo), copy.path]) {
      expect(rotationOf(await readPixels(await services.files.cache.read(path))), `${orientation}`).toBe(0);
    }
  }
});

test('a photo is still there after the app’s folder has moved', async () => {
  const { services, job, add } = await photoJob();
  const photo = await add();
  await services.close();
  const folder = join(testFolder(), 'moved');
  renameSync(services.folder, folder);

  const reopened = testServices({ folder });
  expect(await loadJobPhotos(reopened, job.id)).toEqual([photo]);
  expect(await findUnreadablePhotos(reopened, [photo])).toEqual([]);
});

test('an import that fails while the inbox is being retried still leaves nothing', async () => {
  const { services, add, photos, storedFiles } = await photoJob();
  const readNote = vi.spyOn(services.files.documents, 'readText');
  let retry;
  vi.spyOn(services.images, 'resize').mockImplementationOnce(async () => {
    retry = whenShotsStored(services);
    await vi.waitFor(() => expect(readNote).toHaveResolved(), { interval: 5, timeout: 30_000 });
    throw new Error('out of memory');
  });

  await expect(add()).rejects.toThrow('notAPicture');
  await retry;
  expect([await photos(), await storedFiles(), heldShotsOf(services).list()]).toEqual([[], [], []]);
});

describe('capture time', () => {
  test('is the picture’s own, and none is made up', async () => {
    const { add } = await photoJob();
    expect((await add({}, { takenAt: '2026:12:30 21:05:00' })).takenAt).toBe(
      Date.parse('2026-12-30T21:05+09:00'),
    );
    expect((await add()).takenAt).toBeNull();
  });

  test('follows the offset that the camera wrote', () => {
    expect(parseExifTime('2027:01:07 09:00:00', '-05:00')).toBe(Date.parse('2027-01-07T14:00Z'));
    expect(parseExifTime('2027:01:07 09:00:00', '   :  ')).toBe(Date.parse('2027-01-07T09:00+09:00'));
  });

  test.each([
    undefined,
    '',
    '0000:00:00 00:00:00',
    '    :  :     :  :  ',
    '2027:02:31 10:00:00',
    '2027:01:07 25:00:00',
  ])('is left empty for %j', (time) => expect(parseExifTime(time)).toBeNull());
});

describe('picked files', () => {
  test('keep their order, and those that aren’t pictures are named and leave nothing', async () => {
    const { services, place, picture, photos, storedFiles } = await photoJob();
    const { imported, refusedNames } = await importPicked(services, place, [
      { name: 'wide.jpg', uri: await picture({ width: 200 }) },
      { name: '見積書.jpg', uri: await services.writeTemporary(Buffer.from('not a picture'), 'jpg') },
      { name: 'empty.jpg', uri: await services.writeTemporary(Buffer.alloc(0), 'jpg') },
      { name: 'narrow.jpg', uri: await picture({ width: 100 }) },
    ]);

    expect(refusedNames).toEqual(['見積書.jpg', 'empty.jpg']);
    expect((await photos()).map(({ width }) => width)).toEqual([200, 100]);
    expect(await storedFiles()).toEqual(imported.map(({ filePath }) => filePath).sort());
  });

  test('stop at a full disk, which is not blamed on the picture', async () => {
    const { services, place, picture, storedFiles } = await photoJob();
    services.images.resize = () => Promise.reject(new Error('ENOSPC: no space left on device'));

    await expect(importPicked(services, place, [{ name: 'a.jpg', uri: await picture() }])).rejects.toSatisfy(
      isDiskFull,
    );
    expect(await storedFiles()).toEqual([]);
  });
});
