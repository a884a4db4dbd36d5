import { expect, test, vi } from 'vitest';
import { jobs } from '@/db/schema';
import { photoJob } from '../../../test/support/photoJobs';
import { testServices } from '../../../test/support/services';
import { deleteJob } from '../jobs/deleteJob';
import { updateJob } from '../jobs/updateJob';
import type { Services } from '../services';
import { capturePhoto } from './capturePhoto';
import { deletePhotos } from './deletePhotos';
import { heldShotsOf } from './heldShots';
import { afterInbox, whenShotsStored } from './inbox';

const DISK_FULL = new Error('ENOSPC: no space left on device');

/** Keeps every resize waiting until the returned function is called. */
function holdResizer({ images }: Services) {
  const resize = images.resize;
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  images.resize = (...args) => released.then(() => resize(...args));
  return release;
}

test('a burst of 20 is taken before any is resized, and all are stored in the order shot', async () => {
  const { services, place, picture, photos, storedFiles } = await photoJob();
  const widths = Array.from({ length: 20 }, (_, index) => 400 - index * 10);
  const release = holdResizer(services);

  await Promise.all(widths.map((width) => capturePhoto(services, { ...place, uri: picture({ width }) })));
  expect(await photos()).toEqual([]);

  release();
  await whenShotsStored(services);
  expect((await photos()).map(({ width }) => width)).toEqual(widths);
  expect(await storedFiles()).toHaveLength(20);
});

test('a stop after the shutter loses nothing: start-up stores the shots, once, with their details', async () => {
  const { services, place, picture, photos } = await photoJob();
  holdResizer(services);
  const details = { area: '浴室', lat: 35.68, lng: 139.76, takenAt: 1234 };
  const before = await capturePhoto(services, { ...place, ...details, uri: picture() });
  const after = await capturePhoto(services, {
    ...place,
    section: 'after',
    beforePhotoId: before.id,
    uri: picture(),
  });

  const restarted = testServices({ folder: services.folder });
  await Promise.all([whenShotsStored(restarted), whenShotsStored(restarted)]);
  expect(heldShotsOf(restarted).list()).toEqual([]);
  expect(await photos()).toMatchObject([
    { id: before.id, section: 'before', ...details },
    { id: after.id, section: 'after', beforePhotoId: before.id, area: '浴室' },
  ]);
  expect(await restarted.files.documents.list('inbox')).toEqual([]);
});

test('a shot’s thumbnail and print copy are made in the background', async () => {
  const { services, place, picture } = await photoJob();
  await (
    await capturePhoto(services, { ...place, uri: picture() })
  ).stored;
  await afterInbox(services, async () => {});

  expect(await services.files.cache.list('thumbnails')).toHaveLength(1);
  expect(await services.files.cache.list('copies')).toHaveLength(1);
});

test('an empty file or a failing camera is named, leaves nothing, and doesn’t stop the next shot', async () => {
  const { services, place, picture, photos, storedFiles } = await photoJob();
  const shots = await Promise.allSettled([
    capturePhoto(services, { ...place, uri: services.writeTemporary(Buffer.alloc(0), 'jpg') }),
    capturePhoto(services, { ...place, uri: Promise.reject(new Error('busy')) }),
    capturePhoto(services, { ...place, uri: picture() }),
  ]);
  await whenShotsStored(services);

  expect(shots).toMatchObject([
    { reason: { key: 'photos.errors.emptyFile' } },
    { reason: { message: 'busy' } },
    { status: 'fulfilled' },
  ]);
  expect(await storedFiles()).toEqual((await photos()).map(({ filePath }) => filePath));
});

test('a shot that a full disk holds back is stored once there is room', async () => {
  const { services, place, picture, photos } = await photoJob();
  const resize = vi.spyOn(services.images, 'resize').mockRejectedValue(DISK_FULL);
  await expect((await capturePhoto(services, { ...place, uri: picture() })).stored).rejects.toThrow();
  await whenShotsStored(services);
  expect(heldShotsOf(services).list()).toHaveLength(1);
  expect(await photos()).toEqual([]);

  resize.mockRestore();
  await whenShotsStored(services);
  expect(await photos()).toHaveLength(1);
  expect(heldShotsOf(services).list()).toEqual([]);
});

test('an after that was held back doesn’t take the place of its retake', async () => {
  const { services, place, picture, add, photos } = await photoJob();
  const before = await add();
  const shoot = async (takenAt: number) =>
    (
      await capturePhoto(services, {
        ...place,
        section: 'after',
        beforePhotoId: before.id,
        takenAt,
        uri: picture(),
      })
    ).stored;
  vi.spyOn(services.images, 'resize').mockRejectedValueOnce(DISK_FULL);
  await expect(shoot(1)).rejects.toThrow();
  await shoot(2);

  await whenShotsStored(services);
  expect((await photos()).slice(1)).toMatchObject([
    { takenAt: 2, beforePhotoId: before.id },
    { takenAt: 1, beforePhotoId: null },
  ]);
});

test('a deleted photo doesn’t come back from an inbox that couldn’t be cleared', async () => {
  const { services, place, picture, photos, storedFiles } = await photoJob();
  vi.spyOn(services.files.documents, 'remove').mockRejectedValueOnce(new Error('busy'));
  const { id, stored } = await capturePhoto(services, { ...place, uri: picture() });
  await stored;
  await deletePhotos(services, [id]);

  await whenShotsStored(services);
  expect([await photos(), await storedFiles()]).toEqual([[], []]);
});

test('a waiting shot goes with its deleted job', async () => {
  const { services, job, place, picture, storedFiles } = await photoJob();
  const release = holdResizer(services);
  const { stored } = await capturePhoto(services, { ...place, uri: picture() });
  await deleteJob(services, job.id);
  release();

  expect(await stored).toBeNull();
  expect(await storedFiles()).toEqual([]);
});

test('a waiting shot is kept when its job is merely missing from the database', async () => {
  const { services, place, picture, storedFiles } = await photoJob();
  holdResizer(services);
  const { id } = await capturePhoto(services, { ...place, uri: picture() });
  await services.database.write((db) => db.delete(jobs));

  const restarted = testServices({ folder: services.folder });
  await whenShotsStored(restarted);
  expect(heldShotsOf(restarted).list()).toMatchObject([{ id, error: { key: 'storage.held.noJob' } }]);
  expect(await storedFiles()).toContain(`inbox/${id}.jpg`);
});

test.each(['before', 'after'])('a waiting %s keeps its phase when the template changes', async (section) => {
  const { services, job, place, picture } = await photoJob();
  const release = holdResizer(services);
  const { stored } = await capturePhoto(services, { ...place, section, uri: picture() });
  await updateJob(services, job.id, { templateId: 'repair' });
  release();

  expect(await stored).toMatchObject({ section: `${section}-repair` });
});
