import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import type { JobsFile } from '../../dev/samples/jobsFile';
import { expect, test } from '../support/app';
import type { AppDriver } from '../support/AppDriver';
import { readPdf } from '../support/pdf';
import { countColour, readPixels, type Colour } from '../support/pixels';

const VERMILION: Colour = [215, 57, 30];
const HEADER_RIGHT = { x: 0.5, y: 0, width: 0.5, height: 0.25 };
const job = { propertyName: 'Aoba Court', draftText: 'Replaced the trap.', photos: [{ filePath: 'a.jpg' }] };

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function openPreview(app: AppDriver, jobsFile: JobsFile) {
  const [jobId] = (await app.loadJobs(jobsFile)).jobIds;
  await app.navigate(`/job/${jobId}/preview`);
  return jobId!;
}

async function sharePdf(app: AppDriver, page: Page) {
  await button(page, 'Share').click();
  return readPdf((await app.takeShared()).bytes);
}

test('check 4: the trade name’s seal appears in Settings and in the PDF header', async ({ app, page }) => {
  await app.open('/settings', { airplaneMode: true });
  await page.getByRole('textbox', { name: 'Trade name' }).fill('山田工務');
  const seal = page.getByRole('img', { name: 'Seal of 山田工務' }).last();
  await expect
    .poll(async () => countColour(await readPixels(await seal.screenshot()), VERMILION))
    .toBeGreaterThan(300);

  await openPreview(app, { jobs: [job] });
  const [first] = (await sharePdf(app, page)).pages;
  const pixels = await first!.pixels();
  expect(first!.isA4).toBe(true);
  expect(first!.text).toContain('山田工務');
  expect(countColour(pixels, VERMILION, HEADER_RIGHT)).toBeGreaterThan(150);
});

test('check 8: closing the share sheet leaves a draft, and only sending marks it sent', async ({
  app,
  page,
}) => {
  await app.open('/', { airplaneMode: true, shareAnswer: 'dismissed' });
  const jobId = await openPreview(app, { jobs: [job] });
  const status = async () => (await app.readJob(jobId)).job.status;
  expect((await sharePdf(app, page)).text).toContain('Replaced the trap.');
  expect(await status()).toBe('draft');

  await app.set({ shareAnswer: 'unknown' });
  await button(page, 'Share').click();
  await expect(page.getByRole('alertdialog', { name: 'Did you send it?' })).toBeVisible();
  await button(page, 'Not yet').click();
  expect(await status()).toBe('draft');

  await app.set({ shareAnswer: 'completed' });
  await button(page, 'Share').click();
  await expect.poll(status).toBe('sent');
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Aoba Court' })).toContainText('Sent');
});

test('check 9: the cover setting takes effect only once Pro is bought', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('switch', { name: 'Cover page' }).click();
  await expect(page.getByRole('switch', { name: 'Cover page' })).toBeChecked();
  await openPreview(app, { jobs: [job] });
  const free = await sharePdf(app, page);
  expect(free.pages).toHaveLength(1);
  expect(free.text).toContain('Replaced the trap.');

  await page.getByRole('radio', { name: 'Photo ledger' }).click();
  await page.getByRole('button', { name: 'Unlock Pro for' }).click();
  await expect(page.getByText('Pro is unlocked.')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  const [cover, report] = (await sharePdf(app, page)).pages;
  expect(cover!.text).toContain('Aoba Court');
  expect(cover!.text).not.toContain('Replaced the trap.');
  expect(report!.text).toContain('Replaced the trap.');
});

test('check 10: the issue summary lists the open issues, high to low', async ({ app, page }) => {
  await app.open();
  await app.setPro();
  const { jobIds } = await app.loadJobs({ company: { issueSummaryEnabled: true }, jobs: [job] });
  await app.navigate(`/job/${jobIds[0]}`);
  const priorities = {
    'Loose hinge': 'Low',
    'Gas smell': 'High',
    'Slow drain': 'Medium',
    'Dead bulb': 'High',
  };
  for (const [description, priority] of Object.entries(priorities)) {
    await button(page, 'Add issue').click();
    await page.getByRole('textbox', { name: 'Description' }).fill(description);
    await page.getByRole('radio', { name: priority }).click();
    await button(page, 'Save').click();
  }
  await page.getByRole('checkbox', { name: 'Resolved: Dead bulb' }).click();
  await button(page, 'Preview PDF').click();

  const pdf = await sharePdf(app, page);
  const summary = pdf.pages.find(({ text }) => text.includes('Issue summary'));
  expect(summary?.text).toMatch(/Gas smell.*Slow drain.*Loose hinge/s);
  expect(pdf.text).not.toContain('Dead bulb');
});

test('the preview says what is missing, and recovers from a failed print', async ({ app, page }) => {
  await app.open('/', { failing: 'printer' });
  await openPreview(app, {
    jobs: [{ ...job, layout: 'album', title: '報告書 1/7 髙﨑様邸#201', createdAt: '2027-01-07' }],
  });
  await expect(page.getByRole('radio', { name: 'Work report' })).toBeChecked();
  await expect(button(page, '1 before photo has no after')).toBeVisible();

  await expect(button(page, 'Try again')).toBeVisible();
  await app.set({ failing: 'nothing' });
  await button(page, 'Try again').click();
  await expect(page.getByRole('button', { name: /Standard \d+ KB/ })).toBeVisible();

  await button(page, 'No trade name yet, so no seal').click();
  await page.getByRole('textbox', { name: 'Trade name' }).fill('山田工務');
  await button(page, 'Done').click();
  await expect(button(page, 'No trade name yet, so no seal')).toBeHidden();
  await button(page, 'Share').click();
  const { name, bytes } = await app.takeShared();
  expect(name).toBe('2027-01-07_Aoba Court_報告書 1-7 髙﨑様邸-201.pdf');
  expect((await readPdf(bytes)).text).toContain('山田工務');
});

test('a Pro user picks a layout and a size, and sends photos and a workbook', async ({ app, page }) => {
  await app.open();
  await app.setPro();
  const jobId = await openPreview(app, { jobs: [job] });
  await button(page, 'Send as Excel or photos').click();
  await page.getByRole('button', { name: 'Photos (ZIP)' }).click();
  expect(Object.keys(unzipSync((await app.takeShared()).bytes)).join()).toContain('.jpg');
  expect((await app.readJob(jobId)).job.status).toBe('draft');
  await page.getByRole('button', { name: 'Photo ledger (Excel)' }).click();
  expect(Object.keys(unzipSync((await app.takeShared()).bytes))).toContain('xl/workbook.xml');
  await button(page, 'Close').click();

  await page.getByRole('button', { name: 'Standard' }).click();
  await page.getByRole('radio', { name: 'Fit for mail' }).click();
  await page.getByRole('radio', { name: 'Photo ledger' }).click();
  await expect(page.getByRole('radio', { name: 'Photo ledger' })).toBeChecked();
  await expect(page.getByRole('button', { name: /Fit for mail \d+ KB/ })).toBeVisible();
  expect((await sharePdf(app, page)).text).toContain('Photo ledger');
});

test('Share prints again if the cache was emptied, and a file too large for mail says so', async ({
  app,
  page,
}) => {
  await app.open('/', { airplaneMode: true, shareAnswer: 'dismissed' });
  await openPreview(app, { jobs: [job] });
  await expect(page.getByRole('button', { name: /Standard \d+ KB/ })).toBeVisible();
  await page.evaluate(async () => {
    for (const folder of ['outbox', 'copies']) await window.tsuzuri.services.files.cache.remove(folder);
  });
  expect((await sharePdf(app, page)).images).toHaveLength(1);

  await page.evaluate(() => {
    window.tsuzuri.services.printer.print = async () => URL.createObjectURL(new Blob([new Uint8Array(4e6)]));
  });
  await app.setPreferences({ pdfSize: 'mail' });
  await expect(page.getByText('It can’t get under 3 MB')).toBeVisible();
  await button(page, 'Share').click();
  expect((await app.takeShared()).bytes.length).toBe(4e6);
});

test('the preview names a photo that was lost since it was last open', async ({ app, page }) => {
  await app.open('/', { airplaneMode: true });
  const jobId = await openPreview(app, { jobs: [job] });
  await expect(page.getByRole('button', { name: /Standard \d+ KB/ })).toBeVisible();
  await button(page, 'Back').click();
  const { filePath } = (await app.readJob(jobId)).photos[0]!;
  await page.evaluate((path) => window.tsuzuri.services.files.documents.remove(path), filePath);
  await app.navigate(`/job/${jobId}/preview`);
  await expect(page.getByText('1 photo can’t be read and is left out')).toBeVisible();
  await expect(page.getByText(/Aoba Court · .* · Before/)).toBeVisible();
});
