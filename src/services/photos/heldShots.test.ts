import { readFile } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { photoJob } from '../../../test/support/photoJobs';
import { testServices } from '../../../test/support/services';
import { deleteJob } from '../jobs/deleteJob';
import { recover } from '../startUp';
import { capturePhoto } from './capturePhoto';
import { heldShotsOf } from './heldShots';
import { discardShot } from './inbox';
import { retryShots, saveShotFile } from './settleHeldShots';

async function withHeldShot() {
  const setting = await photoJob();
  const { services, place } = setting;
  const uri = services.writeTemporary('half a picture', 'jpg');
  const { id, stored } = await capturePhoto(services, { ...place, takenAt: 1234, uri });
  await expect(stored).rejects.toThrow('notAPicture');
  const mend = async () => services.files.documents.adopt(await setting.picture(), `inbox/${id}.jpg`);
  return { ...setting, id, mend, held: heldShotsOf(services) };
}

async function heldAfterRestart({ folder }: { folder: string }) {
  const restarted = testServices({ folder });
  await recover(restarted);
  return heldShotsOf(restarted).list();
}

test('a shot that can’t be decoded is held with its job, time and reason, also after a restart', async () => {
  const { services, job, id, held } = await withHeldShot();
  const shot = { id, jobId: job.id, takenAt: 1234, error: { key: 'photos.errors.notAPicture' } };
  expect(held.list()).toMatchObject([shot]);
  expect(await heldAfterRestart(services)).toMatchObject([shot]);
});

test('a picture whose note is spoiled is held too', async () => {
  const { services, id, mend } = await withHeldShot();
  await mend();
  await services.files.documents.write(`inbox/${id}.json`, '');
  expect(await heldAfterRestart(services)).toMatchObject([{ id, error: { key: 'storage.held.noJob' } }]);
});

test('a retry says why it failed, or adds the photo and tells the screen', async () => {
  const { services, id, held, mend, photos } = await withHeldShot();
  await expect(retryShots(services, [id])).rejects.toThrow('notAPicture');

  const counts: number[] = [];
  held.onChange(() => counts.push(held.list().length));
  await mend();
  await retryShots(services, [id]);
  expect(await photos()).toMatchObject([{ id, takenAt: 1234 }]);
  expect(counts).toEqual([0]);
});

test('saving hands over the camera’s own bytes, and keeps them', async () => {
  const { services, id } = await withHeldShot();
  const shareFile = vi.spyOn(services.shareSheet, 'shareFile').mockResolvedValue('completed');
  await saveShotFile(services, id);

  const { uri, name } = shareFile.mock.lastCall![0];
  expect(uri.endsWith(`/${name}`)).toBe(true);
  expect(await readFile(new URL(uri), 'utf8')).toBe('half a picture');
  expect(await heldAfterRestart(services)).toHaveLength(1);
});

test.each(['it', 'its job'])('deleting %s leaves nothing', async (what) => {
  const { services, job, id, held, storedFiles } = await withHeldShot();
  await (what === 'it' ? discardShot(services, id) : deleteJob(services, job.id));
  expect([held.list(), await storedFiles()]).toEqual([[], []]);
});

test('discarding a shot that has been added meanwhile leaves the photo whole', async () => {
  const { services, id, mend, storedFiles } = await withHeldShot();
  await mend();
  await retryShots(services, [id]);
  await discardShot(services, id);
  expect(await storedFiles()).toEqual([`photos/${id}.jpg`]);
});
