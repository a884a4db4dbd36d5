import { loadPreferences, savePreferences } from '@/services/preferences';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { readPdf } from '../../test/support/pdf';
import { drawPhoto, drawPhotoFile, rotationOf } from '../../test/support/photos';
import { colourAt, readPixels } from '../../test/support/pixels';
import { testServices } from '../../test/support/services';
import { pathOf } from './files';

const JPEG = { format: 'jpeg', quality: 0.8 } as const;
const pixelsOf = async ({ uri }: { uri: string }) => readPixels(await readFile(pathOf(uri)));

test('a restart finds the rows and files that were saved', async () => {
  const first = testServices();
  await savePreferences(first, { language: 'ja' });
  await first.files.documents.write('photos/報告 #1.txt', 'abc');

  const second = testServices({ folder: first.folder });
  expect((await loadPreferences(second)).language).toBe('ja');
  expect(await second.files.documents.list('photos')).toEqual([{ path: 'photos/報告 #1.txt', size: 3 }]);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])('resizing turns EXIF orientation %i upright', async (orientation) => {
  const services = testServices();
  const uri = await drawPhotoFile(services, { orientation });
  const upright = await services.images.resize(uri, 320, JPEG);
  expect(upright).toMatchObject({ width: 320, height: 240 });
  expect(rotationOf(await pixelsOf(upright))).toBe(0);
  expect(rotationOf(await pixelsOf(await services.images.resize(uri, 320, JPEG, 90)))).toBe(90);
});

test('a drawing is stretched over its photo', async () => {
  const services = testServices();
  const svg = '<svg viewBox="0 0 1 1"><rect width="0.5" height="1" fill="black"/></svg>';
  const drawing = { svg, width: 400, height: 100, backgroundUri: await drawPhotoFile(services) };
  const pixels = await pixelsOf(await services.images.draw(drawing, { format: 'png' }));
  expect(colourAt(pixels, 0.01, 0.2)).toEqual([0, 0, 0]);
  expect(colourAt(pixels, 0.6, 0.2)).not.toEqual([0, 0, 0]);
});

test('the printer makes A4 pages whose text and photos can be read back', async () => {
  const photo = (await drawPhoto()).toString('base64');
  const html = `<p>Bathroom</p><img style="rotate: 180deg" src="data:image/jpeg;base64,${photo}">`;
  const { pages, text, images } = await readPdf(
    await readFile(pathOf(await testServices().printer.print(html))),
  );
  expect(pages.map((page) => page.isA4)).toEqual([true]);
  expect(text).toContain('Bathroom');
  expect(rotationOf(await pages[0]!.pixels(), images[0]!.region)).toBe(180);
});
