import { expect, test } from '../support/app';
import { Thumb } from '../support/Thumb';

test('the first run ends in a trade name with its seal, and shows once', async ({ app, page }) => {
  await app.open('/', { skipFirstRun: false, airplaneMode: true });
  await new Thumb(page, app).drag(page.getByRole('heading'), [0.9, 0.5], [0.1, 0.5]);
  await expect(page.getByRole('img', { name: 'Step 2 of 3' })).toBeVisible();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('textbox', { name: 'Trade name' }).fill('山田工務');
  await expect(page.getByRole('img', { name: 'Seal of 山田工務' })).toBeVisible();
  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByText('No jobs yet — tap New job')).toBeVisible();

  await app.restart();
  await expect(page.getByRole('heading', { name: '山田工務' })).toBeVisible();
});

test('nothing is cut while a trade name is typed, and 0 or 11 characters are explained', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  const tradeName = page.getByRole('textbox', { name: 'Trade name' });
  await tradeName.pressSequentially('やまだせつびこうぎょうしょ');
  await expect(page.getByText('Use at most 10 characters.')).toBeVisible();
  await expect(tradeName).toHaveValue('やまだせつびこうぎょうしょ');
  await tradeName.clear();
  await expect(page.getByText('Enter a trade name of 1 to 10 characters.')).toBeVisible();

  await tradeName.fill('山田設備工業所');
  await expect(page.getByRole('img', { name: 'Seal of 山田設備工業所' }).first()).toBeVisible();
  await page.getByRole('textbox', { name: 'Company info' }).pressSequentially('Setagaya 1-2-3, Tokyo');
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();

  await app.restart();
  await expect(page.getByRole('textbox', { name: '屋号' })).toHaveValue('山田設備工業所');
  await expect(page.getByRole('textbox', { name: '所在地・連絡先' })).toHaveValue('Setagaya 1-2-3, Tokyo');
});

test('clients need Pro, apply their defaults to a job, and leave it as it is when deleted', async ({
  app,
  page,
}) => {
  const tap = (name) => page.getByRole('button', { name, exact: true }).click();
  await app.open('/clients');
  await expect(page.getByText('Clients come with Pro')).toBeVisible();
  await app.setPro();

  await tap('Add client');
  await tap('Save');
  await expect(page.getByText('Enter the client’s name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('さくら不動産');
  await page.getByRole('textbox', { name: 'Addressee' }).fill('さくら管理部');
  await page.getByRole('radio', { name: '御中' }).click();
  await page.getByRole('radio', { name: 'Photo ledger' }).click();
  await page.getByRole('radio', { name: 'Repair' }).click();
  await page.getByRole('switch', { name: 'Cover page' }).click();
  await tap('Close');
  await tap('Keep editing');
  await tap('Save');

  await tap('New job');
  await page.getByRole('radio', { name: 'さくら不動産' }).click();
  await tap('Save');
  await expect(page.getByRole('button', { name: 'Preview PDF' })).toBeVisible();
  const jobId = page.url().split('/').pop();

  await app.open('/clients');
  await page.getByRole('button', { name: 'さくら不動産' }).click();
  await tap('Delete client');
  await tap('Delete');
  await expect(page.getByText('No clients yet')).toBeVisible();
  expect((await app.readJob(jobId)).job).toMatchObject({
    addressee: 'さくら管理部 御中',
    layout: 'ledger',
    templateId: 'repair',
    coverEnabled: true,
  });
});
