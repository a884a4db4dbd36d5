import type { Page } from '@playwright/test';
import { expect, test } from '../support/app';
import { readPdf } from '../support/pdf';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const result = (page: Page, check: string, name: string) =>
  page.getByRole('radiogroup', { name: check }).getByRole('radio', { name });

test('a check marked × becomes an issue, and the rest are marked in one tap', async ({ app, page }) => {
  await app.open('/', { airplaneMode: true });
  const checks = ['Pump', 'Tank'].map((label) => ({ area: 'Roof', label }));
  const [jobId] = (await app.loadJobs({ jobs: [{ templateId: 'inspection', checks }] })).jobIds;
  await app.navigate(`/job/${jobId}/checks`);

  await button(page, 'Add check').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Name the item to check.')).toBeVisible();
  await field(page, 'Item').fill('Drain');
  await page.getByRole('radio', { name: 'Roof', exact: true }).click();
  await button(page, 'Save').click();
  await button(page, 'Reorder').click();
  await button(page, 'Move Drain up').click();
  await button(page, 'Done').click();

  await result(page, 'Roof Pump', 'Repair').click();
  await expect(result(page, 'Roof Pump', 'Repair')).toBeChecked();
  await button(page, 'Pump').click();
  await field(page, 'Reading').fill('0.05 MPa');
  await button(page, 'Save').click();
  await expect(button(page, 'Pump 0.05 MPa')).toBeVisible();
  await button(page, 'Open an issue').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Listed under Issues')).toBeVisible();
  await button(page, 'Mark the rest ○').click();
  await expect(page.getByText('3 of 3 checked')).toBeVisible();

  const record = await app.readJob(jobId!);
  expect(record.checks.map((check) => `${check.label} ${check.result}`)).toEqual([
    'Pump repair',
    'Drain good',
    'Tank good',
  ]);
  expect(record.issues).toMatchObject([{ description: 'Roof Pump\n0.05 MPa', priority: 'high' }]);
});

test('an earlier visit’s issue is listed once, and can be resolved on the next', async ({ app, page }) => {
  await app.open('/issues', { airplaneMode: true });
  await expect(page.getByText('No open issues')).toBeVisible();
  const { jobIds } = await app.loadJobs({
    jobs: [
      { id: 'first', createdAt: '2024-01-10', issues: [{ description: 'Dead bulb' }] },
      { previousJobId: 'first', createdAt: '2024-02-10' },
    ],
  });
  const toggle = page.getByRole('checkbox', { name: 'Resolved: Dead bulb' });
  await toggle.click();
  await expect(toggle).toBeHidden();
  await button(page, 'Undo').click();

  await page.getByRole('button', { name: 'Dead bulb' }).click();
  await field(page, 'Description').fill(' ');
  await button(page, 'Save').click();
  await expect(page.getByText('Describe the issue.')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Leave without saving').click();

  await app.navigate(`/job/${jobIds[1]}`);
  await expect(page.getByText('From earlier visits')).toBeVisible();
  await toggle.click();
  await expect(toggle).toBeChecked();
  expect((await app.readJob(jobIds[0]!)).issues).toMatchObject([{ status: 'resolved' }]);
});

test('a signature needs a name and ink, outlives new text, and is put out of date by a check', async ({
  app,
  page,
}) => {
  await app.open('/', { airplaneMode: true, shareAnswer: 'dismissed' });
  const { jobIds } = await app.loadJobs({
    jobs: [{ propertyName: 'Aoba Court', checks: [{ label: 'Pump' }] }],
  });
  await app.navigate(`/job/${jobIds[0]}`);
  async function printed() {
    await button(page, 'Preview PDF').click();
    await button(page, 'Share').click();
    const { text } = await readPdf((await app.takeShared()).bytes);
    await button(page, 'Back').click();
    return text;
  }
  await page.getByRole('switch', { name: 'Customer absent' }).click();
  expect(await printed()).toContain('Customer absent');

  await button(page, 'Get signature').click();
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await app.sign(pad);
  await button(page, 'Clear').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Enter the signer’s name.')).toBeVisible();
  await expect(page.getByText('Please sign in the box.')).toBeVisible();
  await field(page, 'Signer name').fill('髙﨑 花子');
  await app.sign(pad);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await field(page, 'Notes').fill('Written that evening.');
  await expect(page.getByText('Text updated')).toBeVisible();
  const signed = await printed();
  expect(signed).toMatch(/髙﨑 花子.*Text updated/s);
  expect(signed).not.toMatch(/changed after signing|Customer absent/);

  await button(page, 'Mark the rest ○').click();
  await button(page, 'Cancel').click();
  expect((await app.readJob(jobIds[0]!)).checks).toMatchObject([{ result: 'unchecked' }]);
  await button(page, 'Mark the rest ○').click();
  await button(page, 'Change anyway').click();
  await expect(page.getByText('The report was changed after signing')).toBeVisible();
  expect(await printed()).toContain('changed after signing');
});

test('an issue is photographed without leaving its form', async ({ app, page }) => {
  await app.open('/', { airplaneMode: true });
  const [jobId] = (await app.loadJobs({ jobs: [{ templateId: 'inspection' }] })).jobIds;
  await app.navigate(`/job/${jobId}`);

  await button(page, 'Add issue').click();
  await field(page, 'Description').fill('Cracked tile');
  await button(page, 'Take a photo').click();
  await button(page, 'Shutter').click();
  await expect(page.getByRole('radio', { name: 'Defects, photo 1' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByText('1 open', { exact: true })).toBeVisible();

  const { photos, issues } = await app.readJob(jobId!);
  expect(photos).toMatchObject([{ section: 'defects' }]);
  expect(issues).toMatchObject([{ description: 'Cracked tile', photoId: photos[0]!.id }]);
});
