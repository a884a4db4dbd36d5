import { expect, test, vi } from 'vitest';
import { ROTATIONS, type Mark, type Photo } from '@/types/photo';
import { photoJob } from '../../../test/support/photoJobs';
import { QUARTER_COLOURS, rotationOf } from '../../../test/support/photos';
import { countColour, readPixels } from '../../../test/support/pixels';
import type { Services } from '../services';
import { recipientImage } from './recipientImage';
import { findUnreadablePhotos } from './unreadablePhotos';

const SPEC = { longEdge: 120, quality: 0.8 };
const PINK = QUARTER_COLOURS[0]!;
const OVER_PINK: Mark = { kind: 'mask', from: { x: 0.5, y: 0.5 }, to: { x: 0, y: 0 } };

async function pixelsOf(services: Services, photo: Photo, rotated = false) {
  const { path } = await recipientImage(services, photo, { ...SPEC, rotated });
  const pixels = await readPixels(await services.files.cache.read(path));
  expect(Math.max(pixels.width, pixels.height)).toBe(SPEC.longEdge);
  return pixels;
}

test.each(ROTATIONS)(
  'a turn of %i° is baked in only when asked for, and a mask turns with it',
  async (rotation) => {
    const { services, add } = await photoJob();
    const photo = await add({ rotation });

    expect(rotationOf(await pixelsOf(services, photo))).toBe(0);
    expect(rotationOf(await pixelsOf(services, photo, true))).toBe(rotation);
    expect(countColour(await pixelsOf(services, { ...photo, marks: [OVER_PINK] }, true), PINK)).toBe(0);
  },
);

test('masking leaves the original whole, so that the mask can be taken off again', async () => {
  const { services, add } = await photoJob();
  const photo = await add({ marks: [OVER_PINK] });

  expect(countColour(await pixelsOf(services, photo), PINK)).toBe(0);
  expect(rotationOf(await pixelsOf(services, { ...photo, marks: [] }))).toBe(0);
});

test('a mask that can’t be drawn gives no copy at all', async () => {
  const { services, add } = await photoJob();
  const photo = await add({ marks: [OVER_PINK] });
  vi.spyOn(services.images, 'draw').mockRejectedValue(new Error('out of memory'));

  await expect(recipientImage(services, photo, SPEC)).rejects.toThrow();
  expect(await services.files.cache.list('copies')).toEqual([]);
});

test('a copy is made once, and again after the system has emptied the cache', async () => {
  const { services, add } = await photoJob();
  const photo = await add();
  const resize = vi.spyOn(services.images, 'resize');

  await Promise.all([pixelsOf(services, photo), pixelsOf(services, photo)]);
  await pixelsOf(services, { ...photo, rotation: 180, caption: 'changed' });
  expect(resize).toHaveBeenCalledTimes(1);

  await services.files.cache.remove('copies');
  expect(rotationOf(await pixelsOf(services, photo))).toBe(0);
});

test('missing, cut and scrambled files are found, and a passing failure is forgiven', async () => {
  const { services, add } = await photoJob();
  const { documents } = services.files;
  const [whole, missing, cut, scrambled] = [await add(), await add(), await add(), await add()];
  await documents.remove(missing.filePath);
  await documents.write(cut.filePath, (await documents.read(cut.filePath)).subarray(0, 500));
  await documents.write(scrambled.filePath, new Uint8Array(scrambled.byteSize));
  vi.spyOn(services.images, 'resize').mockRejectedValueOnce(new Error('out of memory'));

  const all = [whole, missing, cut, scrambled];
  for (const photo of all)
    await expect(recipientImage(services, photo, SPEC)).rejects.toThrow('photos.errors.unreadable');
  expect(await findUnreadablePhotos(services, all)).toEqual([missing, cut, scrambled]);
});

test('a photo that was forgiven isn’t tried again, and keeps its copies', async () => {
  const { services, add } = await photoJob();
  const photo = await add();
  const resize = vi.spyOn(services.images, 'resize').mockRejectedValueOnce(new Error('out of memory'));
  await expect(pixelsOf(services, photo)).rejects.toThrow('photos.errors.unreadable');
  await pixelsOf(services, photo);

  resize.mockClear();
  expect(await findUnreadablePhotos(services, [photo])).toEqual([]);
  await pixelsOf(services, photo);
  expect(resize).not.toHaveBeenCalled();
});
