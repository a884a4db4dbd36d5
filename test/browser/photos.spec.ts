import type { Locator, Page } from '@playwright/test';
import { THUMBNAIL } from '@/constants/photos';
import { expect, test } from '../support/app';
import type { AppDriver } from '../support/AppDriver';
import { drawPhoto, rotationOf } from '../support/photos';
import { readPixels } from '../support/pixels';
import { Thumb } from '../support/Thumb';

async function openJobOf(app: AppDriver, page: Page, sections: string[]) {
  await app.open();
  const photos = sections.map((section, index) => ({ section, filePath: `${index}.jpg` }));
  const { jobIds } = await app.loadJobs({ jobs: [{ photos }] });
  await app.navigate(`/job/${jobIds[0]}`);
  return new Thumb(page, app);
}

const turnOf = (picture: Locator) => async () => rotationOf(await readPixels(await picture.screenshot()));

test('check 2: a photo rotated twice is upside down in the preview and the PDF', async ({ app, page }) => {
  const thumb = await openJobOf(app, page, ['before']);
  await thumb.tap('Before, photo 1');
  await thumb.tap('Rotate');
  await thumb.tap('Rotate');
  await expect.poll(turnOf(thumb.find('Before, photo 1', 'img'))).toBe(180);

  await thumb.tap('Back');
  await expect.poll(turnOf(thumb.find('Before, photo 1').locator('img').last())).toBe(180);
  await thumb.tap('Preview PDF');
  await expect.poll(turnOf(page.frameLocator('iframe').locator('img[src^="data:image/jpeg"]'))).toBe(180);

  const [first] = (await thumb.sharePdf()).pages;
  expect(rotationOf(await first!.pixels(), first!.images[0]!.region)).toBe(180);
});

test('Photo Detail swipes, zooms, captions, moves, pairs and deletes', async ({ app, page }) => {
  const thumb = await openJobOf(app, page, ['before', 'before', 'before']);
  const [first, second, third] = (await thumb.photos()).map(({ id }) => id);
  await thumb.tap('Before, photo 1');
  await expect(page.getByText('No capture time')).toBeVisible();
  await thumb.find('Caption', 'textbox').fill('Leak');

  await thumb.drag(thumb.find(/^Before, photo 1/, 'img'), [0.8, 0.2], [0.2, 0.2]);
  await expect(thumb.find('Photo 2 of 3', 'heading')).toBeVisible();
  await expect(thumb.find('Caption', 'textbox')).toHaveValue('');
  await page.mouse.dblclick(195, 200, { delay: 30 });
  await expect
    .poll(async () => (await thumb.find('Before, photo 2', 'img').boundingBox())?.width)
    .toBeGreaterThan(900);

  await thumb.tap('After', 'radio');
  await expect(thumb.find('Photo 3 of 3', 'heading')).toBeVisible();
  await thumb.tap('Before, photo 1, Leak', 'radio');
  await expect
    .poll(thumb.photos)
    .toMatchObject([
      { caption: 'Leak' },
      { id: third },
      { id: second, section: 'after', beforePhotoId: first },
    ]);

  await thumb.tap('Delete');
  await page
    .getByRole('alertdialog', { name: 'Delete this photo?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(thumb.find('Photo 2 of 2', 'heading')).toBeVisible();
  expect(await thumb.photos()).toMatchObject([{ id: first }, { id: third }]);
});

test('masking or leaving out a photo offers to revoke a link that still shows it', async ({ app, page }) => {
  const thumb = await openJobOf(app, page, ['before']);
  const offer = page.getByRole('alertdialog');
  await thumb.tap('Share link');
  await thumb.tap('Create link');
  await expect(thumb.find('Revoke')).toBeVisible();
  await thumb.tap('Back');

  await thumb.tap('Before, photo 1');
  await thumb.tap('Markup');
  await thumb.tap('Mask', 'radio');
  await thumb.drag(thumb.find('Photo to draw on', 'img'), [0.1, 0.1], [0.5, 0.5]);
  await thumb.tap('Done');
  await offer.getByRole('button', { name: /^Keep/ }).click();

  await thumb.tap('Leave out of the report', 'switch');
  await expect(offer.getByRole('button', { name: 'Revoke' })).toBeVisible();
});

test('a photo whose file is gone shows as such, in the list and on its own screen', async ({ app, page }) => {
  const thumb = await openJobOf(app, page, ['before']);
  await expect(thumb.find('Before, photo 1').locator('img').last()).toBeVisible();
  await page.evaluate(() => window.tsuzuri.services.files.documents.remove('photos'));
  await app.restart();

  await expect(page.getByText('Missing or damaged', { exact: true })).toBeVisible();
  await thumb.tap(/^Before, photo 1/);
  await expect(page.getByText('This photo is missing or damaged')).toBeVisible();
});

test('a long section unfolds, and holds only the thumbnails near the screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  const photos = Array.from({ length: 60 }, () => ({ section: 'before', filePath: 'strip.jpg' }));
  const { jobIds } = await app.loadJobs(
    { jobs: [{ photos }] },
    { 'strip.jpg': await drawPhoto({ width: 600, height: 40 }) },
  );
  await app.navigate(`/job/${jobIds[0]}`);
  const thumb = new Thumb(page, app);
  await thumb.tap('Show all 60 photos');

  const tenth = thumb.find('Before, photo 10').locator('img').last();
  await expect(tenth).toHaveJSProperty('naturalWidth', THUMBNAIL.longEdge);
  expect(await thumb.find(/^Before, photo/).count()).toBeLessThan(photos.length);
});
