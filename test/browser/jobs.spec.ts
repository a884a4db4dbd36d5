import { expect, test } from '../support/app';
import { Thumb } from '../support/Thumb';

test('check 3', async ({ app, page }) => {
  const thumb = new Thumb(page, app);
  await app.open('/', { location: 'denied' });
  await expect(page.getByText('No jobs yet — tap New job')).toBeVisible();
  await thumb.tap('New job');

  const address = thumb.find('Address', 'textbox');
  const notice = page.getByText('Location access is denied. You can type the address.');
  await expect(notice).toBeVisible();
  await thumb.tap('Use current location');
  await expect(notice).toBeVisible();
  await expect(address).toHaveValue('');

  await address.fill('港区芝公園4-2-8');
  await thumb.tap('Save');
  await expect(page.getByText('港区芝公園4-2-8')).toBeVisible();
  expect((await app.readJob(thumb.jobId())).job).toMatchObject({
    address: '港区芝公園4-2-8',
    lat: null,
    lng: null,
  });
});

test('a job is located, titled, written up, edited and deleted', async ({ app, page }) => {
  const thumb = new Thumb(page, app);
  const title = thumb.find('Title', 'textbox');
  await app.open('/', { airplaneMode: true });
  await thumb.tap('New job');
  await thumb.tap('Use current location');
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await app.set({ airplaneMode: false });
  await thumb.tap('Use current location');
  await expect(thumb.find('Address', 'textbox')).toHaveValue(/^東京都/);

  await thumb.tap('Repair', 'radio');
  await thumb.tap(/^Date:/);
  await app.pickDay('2026-12-24');
  await expect(title).toHaveValue('Repair report 24 Dec 2026');
  await thumb.tap('Back');
  await thumb.tap('Keep editing');
  await thumb.tap('Save');

  await thumb.find('Notes', 'textbox').pressSequentially('Leak under the sink.');
  await thumb.tap('We replaced the faulty part.');
  await thumb.tap('Add property details');
  await thumb.find('Property name', 'textbox').fill('Sakura Heights 201');
  await title.fill('Kitchen leak');
  await thumb.tap('Cleaning', 'radio');
  await expect(title).toHaveValue('Kitchen leak');
  await thumb.tap('Save');
  await expect(page.getByRole('heading', { name: 'Before cleaning' })).toBeVisible();

  await app.open('/');
  await thumb.tap(/Sakura Heights 201 Kitchen leak 24 Dec 2026 Draft/);
  await expect(thumb.find('Notes', 'textbox')).toHaveValue(
    'Leak under the sink.\nWe replaced the faulty part.',
  );
  await thumb.tap('More actions');
  await thumb.tap('Delete job');
  await thumb.tap('Delete');
  await expect(page.getByText('No jobs yet — tap New job')).toBeVisible();
});

test('the list finds what people type, filters, and scrolls to the oldest job', async ({ app, page }) => {
  const thumb = new Thumb(page, app);
  const cards = page.getByRole('button', { name: / report / });
  await app.open();
  await app.loadJobs({
    jobs: [
      { propertyName: 'ヤマダハイツ 201', status: 'sent', createdAt: '2026-01-01' },
      ...Array.from({ length: 35 }, (_, index) => ({
        propertyName: `Block ${index}`,
        createdAt: '2026-06-01',
      })),
    ],
  });
  const oldest = thumb.find(/ヤマダハイツ 201/);
  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  const search = thumb.find('Search by title or property', 'textbox');
  await search.fill('ﾔﾏﾀﾞ ２０１');
  await expect(cards).toHaveText([/ヤマダハイツ/]);
  await expect(oldest).toBeInViewport();
  await search.fill('%');
  await thumb.tap('Show all jobs');
  await thumb.tap('Sent', 'radio');
  await expect(cards).toHaveText([/ヤマダハイツ/]);
});

test('choosing a client applies its addressee, template, layout and cover', async ({ app, page }) => {
  const thumb = new Thumb(page, app);
  const addressee = thumb.find('Addressee', 'textbox');
  await app.open();
  await app.loadJobs({
    pro: true,
    clients: [
      {
        name: 'Sakura',
        addressee: 'さくら管理 御中',
        defaultTemplateId: 'cleaning',
        defaultLayout: 'ledger',
        coverEnabled: true,
      },
      { name: 'Walk-ins' },
    ],
  });
  await thumb.tap('New job');
  await thumb.tap('Sakura', 'radio');
  await expect(addressee).toHaveValue('さくら管理');
  await thumb.tap('Walk-ins', 'radio');
  await expect(addressee).toHaveValue('');
  await thumb.tap('Sakura', 'radio');
  await thumb.tap('Save');

  await expect(page.getByText('さくら管理 御中')).toBeVisible();
  expect((await app.readJob(thumb.jobId())).job).toMatchObject({
    templateId: 'cleaning',
    layout: 'ledger',
    coverEnabled: true,
  });
});

test('notes that can’t be saved say why, and aren’t left without a question', async ({ app, page }) => {
  const thumb = new Thumb(page, app);
  await app.open();
  await app.loadJobs({ jobs: [{ propertyName: 'Sakura Heights' }] });
  await thumb.tap(/Sakura Heights/);
  await page.evaluate(() => {
    window.tsuzuri.services.database.write = () => Promise.reject(new Error('database or disk is full'));
  });

  await thumb.find('Notes', 'textbox').fill('Valve replaced');
  await expect(page.getByRole('alert')).toHaveText(/storage is full/);
  await thumb.tap('Back');
  await thumb.tap('Keep editing');
  await expect(thumb.find('Notes', 'textbox')).toHaveValue('Valve replaced');
});
