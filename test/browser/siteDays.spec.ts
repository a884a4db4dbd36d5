import { expect, test } from '../support/app';
import { jpegsInPdf } from '../support/embeddedImages';
import type { Pdf } from '../support/pdf';
import { drawPhoto, QUARTER_COLOURS } from '../support/photos';
import { countColour, readPixels, type Colour } from '../support/pixels';
import { Thumb } from '../support/Thumb';

const BLUE = QUARTER_COLOURS[3]!;
const MARK_RED: Colour = [255, 31, 68];

/** Befores are drawn wide and afters square, which tells them apart in a PDF. */
const drawShots = (pairs: number) =>
  Promise.all(
    Array.from({ length: pairs * 2 }, (_, seed) =>
      drawPhoto({ seed, width: seed < pairs ? 320 : 240, height: 240 }),
    ),
  );

const countPairsSideBySide = ({ pages }: Pdf) =>
  pages.flatMap(({ images }) =>
    images.filter((after, index) => {
      const before = images[index - 1];
      if (!before || before.width <= before.height || after.width !== after.height) return false;
      return before.region.x < after.region.x && Math.abs(before.region.y - after.region.y) < 0.01;
    }),
  ).length;

test('repair call', async ({ app, page }) => {
  const thumb = new Thumb(page, app);
  await app.open('/', { airplaneMode: true });
  await app.aimCamera(...(await drawShots(2)));

  await test.step('shoots first, and sends two pairs', async () => {
    await thumb.tap('Shoot first');
    await thumb.shoot(1);
    await expect(thumb.find('Before, 1 photo', 'radio')).toBeChecked();
    expect(thumb.taps).toBeLessThanOrEqual(3);

    await thumb.shoot(1);
    await thumb.tap(/^After/, 'radio');
    await thumb.shoot(2);
    await thumb.tap('Done');
    await thumb.tap('Preview PDF');
    expect(countPairsSideBySide(await thumb.sharePdf())).toBe(2);
    expect(thumb.taps).toBeLessThanOrEqual(12);
    await thumb.tap('Back');
  });

  await test.step('imports the tenant’s picture, turns it and marks it up', async () => {
    const choosing = page.waitForEvent('filechooser');
    await thumb.tap('Import pictures to Before');
    const buffer = await drawPhoto({ takenAt: '2026:12:30 21:05:00' });
    await (await choosing).setFiles({ name: 'tenant.jpg', mimeType: 'image/jpeg', buffer });
    await thumb.tap('Before, photo 3');
    await thumb.find('Caption', 'textbox').fill('Sent by the tenant');
    await thumb.tap('Rotate');

    await thumb.tap('Markup');
    const canvas = thumb.find('Photo to draw on', 'img');
    await thumb.drag(canvas, [0.55, 0.6], [0.95, 0.9]);
    await thumb.tap('Arrow', 'radio');
    await thumb.drag(canvas, [0.1, 0.9], [0.5, 0.75]);
    await thumb.tap('Undo');
    await thumb.tap('Mask', 'radio');
    // Toasts lie over the corner where the next drag begins.
    await expect(page.getByText(/^Importing|picture imported/)).toHaveCount(0);
    // After the quarter turn, the blue quarter is the one at the top left.
    await thumb.drag(canvas, [-0.02, -0.01], [0.52, 0.52]);
    await thumb.tap('Done');
    await thumb.tap('Back');
    expect((await thumb.photos()).at(-1)!.marks).toMatchObject([{ kind: 'circle' }, { kind: 'mask' }]);
  });

  await thumb.tap('Customer absent', 'switch');
  await thumb.tap('Preview PDF');
  const { bytes, text } = await thumb.sharePdf();
  for (const words of ['Sent by the tenant', '30 Dec 2026 21:05', 'Customer absent'])
    expect(text).toContain(words);
  const images = await Promise.all((await jpegsInPdf(bytes)).map(readPixels));
  const masked = images.filter((image) => countColour(image, BLUE) === 0);
  expect([images.length, masked.length]).toEqual([5, 1]);
  expect(countColour(masked[0]!, MARK_RED, { x: 0.5, y: 0, width: 0.5, height: 0.5 })).toBeGreaterThan(200);
});

test('move-out clean', async ({ app, page }) => {
  const thumb = new Thumb(page, app);
  const rooms = Array.from({ length: 10 }, (_, index) => `Room ${'ABCDEFGHIJ'[index]}`);
  await app.open('/', { airplaneMode: true });
  await app.aimCamera(...(await drawShots(30)));
  await thumb.tap('New job');
  await thumb.tap('Cleaning', 'radio');
  await thumb.tap('Save');

  await test.step('shoots three befores in each of ten rooms', async () => {
    await thumb.tap('Camera');
    for (const room of rooms) {
      await thumb.tap(/^Area/);
      await thumb.find('Another area', 'textbox').fill(room);
      await page.keyboard.press('Enter');
      await thumb.shoot(3);
    }
    await thumb.tap('Done');
  });

  await test.step('takes thirty afters in thirty taps', async () => {
    await thumb.tap('Preview PDF');
    await thumb.tap(/30 before photos have no after/);
    await expect(thumb.find('Ghost 40%')).toBeVisible();
    await thumb.shoot(30);
    await expect(page.getByText('Every before has its after')).toBeVisible();
    await expect(thumb.find('After cleaning, 30 photos', 'radio')).toBeChecked();

    const photos = await thumb.photos();
    expect(photos.slice(0, 30).map(({ area }) => area)).toEqual(rooms.flatMap((room) => [room, room, room]));
    expect(photos.slice(30)).toMatchObject(
      photos.slice(0, 30).map(({ id, area }) => ({ beforePhotoId: id, area })),
    );
    await thumb.tap('Done');
    await thumb.tap('Back');
  });

  await test.step('captions without leaving the keyboard', async () => {
    await thumb.tap('Captions');
    await expect(thumb.find('Caption', 'textbox')).toBeFocused();
    await page.keyboard.type('Grease\nMould\nScale');
    await thumb.tap('Back');
  });

  await test.step('reorders, captions and leaves out many at once', async () => {
    const choose = async (...numbers: number[]) => {
      for (const number of numbers)
        await thumb.tap(new RegExp(`^Before cleaning, photo ${number},`), 'checkbox');
    };
    await thumb.tap('Organise');
    await choose(4, 5);
    await thumb.tap('Caption');
    await thumb.find('Caption', 'textbox').fill('Soot');
    await thumb.tap('Save');
    await expect(thumb.find(/Soot/, 'checkbox')).toHaveCount(2);

    await choose(6);
    await thumb.tap('Leave out');
    await expect(thumb.find(/Left out/, 'checkbox')).not.toBeChecked();
    await choose(2, 3);
    await thumb.tap('Earlier');
    await thumb.tap('Back');
  });

  await thumb.tap('Preview PDF');
  const pdf = await thumb.sharePdf();
  expect([pdf.images.length, countPairsSideBySide(pdf)]).toEqual([59, 29]);
  expect(pdf.text.match(/Grease|Mould|Scale|Soot/g)).toEqual(['Mould', 'Scale', 'Grease', 'Soot', 'Soot']);
  expect([...new Set(pdf.text.match(/Room [A-J]/g))]).toEqual(rooms);
  expect(pdf.pages.every(({ isA4 }) => isA4)).toBe(true);
});
