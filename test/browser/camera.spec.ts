import { expect, test } from '../support/app';
import { drawPhoto, rotationOf } from '../support/photos';
import { Thumb } from '../support/Thumb';

test('check 1: offline on a fresh install, two photos a section land in the right sections', async ({
  app,
  page,
}) => {
  const thumb = new Thumb(page, app);
  await app.open('/', { airplaneMode: true });
  const [wide, tall] = await Promise.all([
    drawPhoto({ width: 2400, height: 1800 }),
    drawPhoto({ width: 480, height: 640 }),
  ]);
  await app.aimCamera(wide, wide, tall, tall);

  await thumb.tap('New job');
  await thumb.tap('Before/after', 'radio');
  await thumb.tap('Save');
  await thumb.tap('Camera');
  await thumb.shoot(2);
  await thumb.tap(/^After/, 'radio');
  await thumb.shoot(2);
  await thumb.tap('Done');

  await expect(thumb.find(/^Before, photo/)).toHaveCount(2);
  await expect(thumb.find(/^After, photo/)).toHaveCount(2);
  const privateAndDated = {
    filePath: expect.stringMatching(/^photos\//),
    takenAt: expect.any(Number),
    lat: expect.any(Number),
  };
  const before = { section: 'before', width: 2048, height: 1536, ...privateAndDated };
  const after = { section: 'after', width: 480, height: 640, ...privateAndDated };
  expect(await thumb.photos()).toMatchObject([before, before, after, after]);

  await thumb.tap('Preview PDF');
  const [first] = (await thumb.sharePdf()).pages;
  const pixels = await first!.pixels();
  expect(first!.isA4).toBe(true);
  expect(first!.images.map(({ region }) => rotationOf(pixels, region))).toEqual([0, 0, 0, 0]);
});

test('without location a photo has no position, and rotate turns the shot just taken', async ({
  app,
  page,
}) => {
  const thumb = new Thumb(page, app);
  await app.open('/', { location: 'denied' });
  await app.aimCamera(await drawPhoto());
  await thumb.tap('Shoot first');
  await thumb.shoot(2);
  await thumb.tap('Rotate last photo 90°');

  await expect.poll(thumb.photos).toMatchObject([{ lat: null, lng: null, rotation: 0 }, { rotation: 90 }]);
});

test('a denied camera, an empty file and a full disk are each explained, and leave no photo', async ({
  app,
  page,
}) => {
  const thumb = new Thumb(page, app);
  await app.open('/', { camera: 'denied' });
  await thumb.tap('Shoot first');
  await expect(page.getByText('Camera access is turned off')).toBeVisible();
  await expect(thumb.find('Open settings')).toBeVisible();

  await app.aimCamera(new Uint8Array(), await drawPhoto());
  await app.set({ camera: 'pictures' });
  await thumb.shoot(1);
  await expect(page.getByText(/file was empty/)).toBeVisible();

  await app.set({ failing: 'disk' });
  await thumb.shoot(1);
  await expect(page.getByText(/storage is full, so this wasn’t saved/)).toBeVisible();
  expect(await thumb.photos()).toEqual([]);
});

test('the camera warns on the way in to a job that has been signed', async ({ app, page }) => {
  const thumb = new Thumb(page, app);
  await app.open();
  const { jobIds } = await app.loadJobs({
    jobs: [{ signature: { signerName: 'Sato', imagePath: 'signature' } }],
  });
  await app.navigate(`/job/${jobIds[0]}`);
  await thumb.tap('Camera');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();

  await expect(thumb.find('Preview PDF')).toBeVisible();
});

test('the walk through the befores can skip one, jump to one, and stop', async ({ app, page }) => {
  const thumb = new Thumb(page, app);
  await app.open();
  const photos = ['Hall', 'Kitchen', 'Toilet'].map((area) => ({
    area,
    section: 'before',
    filePath: 'a.jpg',
  }));
  const { jobIds } = await app.loadJobs({ jobs: [{ photos }] });
  await app.aimCamera(await drawPhoto());
  await app.navigate(`/job/${jobIds[0]}`);

  await thumb.tap('Take 3 after photos');
  await thumb.tap('Skip');
  await thumb.shoot(1);
  await thumb.tap(/^2 to go/);
  await thumb.tap('Before, photo 1, Hall', 'checkbox');
  await thumb.shoot(1);
  await thumb.tap('Skip');
  await thumb.shoot(1);

  const [hall, kitchen] = await thumb.photos();
  await expect
    .poll(async () => (await thumb.photos()).slice(3).map(({ beforePhotoId }) => beforePhotoId))
    .toEqual([kitchen!.id, hall!.id, null]);
});

test('Shoot first leaves no job behind unless something went into it', async ({ app, page }) => {
  const thumb = new Thumb(page, app);
  await app.open();
  for (const name of ['Shoot first', 'Done', 'Back']) await thumb.tap(name);
  await expect(page.getByText('No jobs yet — tap New job')).toBeVisible();

  for (const name of ['Shoot first', 'Shutter', 'Done']) await thumb.tap(name);
  await expect(thumb.find('Preview PDF')).toBeVisible();
  await thumb.tap('Back');
  await expect(thumb.find(/No property yet/).locator('img')).toBeVisible();
  await app.restart();
  await expect(thumb.find(/No property yet/)).toHaveCount(1);
});
