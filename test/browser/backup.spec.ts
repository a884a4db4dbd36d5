import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import type { JobsFile } from '../../dev/samples/jobsFile';
import { expect, test } from '../support/app';
import type { AppDriver } from '../support/AppDriver';
import { chooseBackup } from '../support/chooseBackup';
import { readPdf } from '../support/pdf';

const WORK: JobsFile = {
  company: { tradeName: '山田工務' },
  jobs: [
    {
      templateId: 'before-after',
      propertyName: '髙﨑様邸',
      draftText: '浴室の水栓を交換しました。',
      photos: [
        { section: 'before', filePath: 'a.jpg', caption: '水漏れ' },
        { section: 'after', filePath: 'b.jpg', rotation: 90 },
      ],
      issues: [{ description: '目地のひび', priority: 'high' }],
    },
  ],
};

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function sharedPdfText(page: Page, app: AppDriver, jobId: string) {
  await app.navigate(`/job/${jobId}/preview`);
  await press(page, 'Share');
  return (await readPdf((await app.takeShared()).bytes)).text;
}

test('backup and restore', async ({ page, app }) => {
  await app.open('/', { airplaneMode: true });
  const jobId = (await app.loadJobs(WORK)).jobIds[0]!;
  const text = await sharedPdfText(page, app, jobId);

  await app.open('/settings', { shareAnswer: 'dismissed' });
  await page.getByRole('button', { name: 'Backup and restore' }).click();
  await press(page, 'Save a backup');
  await expect(page.getByText('It hasn’t been saved.')).toBeVisible();
  await expect(page.getByText('Last backup:')).toHaveCount(0);

  await app.set({ shareAnswer: 'unknown' });
  await press(page, 'Save a backup');
  await press(page, 'Yes, it’s saved');
  await expect(page.getByText('Last backup:').last()).toBeVisible();
  const [backup, record] = [await app.takeShared(), await app.readJob(jobId)];

  await app.reinstall();
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await app.navigate('/backup');
  await chooseBackup(page, 'Choose a backup', { name: 'half.zip', bytes: backup.bytes.subarray(0, 5000) });
  await expect(page.getByRole('alert')).toContainText('“half.zip” is cut short');
  await chooseBackup(page, 'Choose a backup', backup);
  await expect(page.getByText('Adds or updates 1 job, 2 photos')).toBeVisible();
  await press(page, 'Restore');
  await expect(page.getByText('Backup restored.')).toBeVisible();

  expect(await app.readJob(jobId)).toEqual(record);
  expect(await sharedPdfText(page, app, jobId)).toBe(text);
});

test('a database that won’t open is explained, and its photos can be saved and restored', async ({
  page,
  app,
}) => {
  await app.open();
  await app.loadJobs(WORK);
  await app.open('/', { failing: 'opening' });
  await expect(page.getByText('Your data can’t be opened')).toBeVisible();
  await press(page, 'Save my files');
  const rescue = await app.takeShared();
  const names = Object.keys(unzipSync(rescue.bytes));
  expect(names.filter((name) => name.startsWith('photos/'))).toHaveLength(2);

  await app.set({ failing: 'nothing' });
  await press(page, 'Try again');
  await expect(page.getByText('髙﨑様邸')).toBeVisible();

  await app.reinstall();
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await app.navigate('/backup');
  await chooseBackup(page, 'Choose a backup', rescue);
  await expect(page.getByText('Adds or updates 2 photos')).toBeVisible();
  await press(page, 'Restore');
  await expect(page.getByText('Backup restored.')).toBeVisible();
  await app.navigate('/storage');
  await expect(page.getByText('Photos (2)')).toBeVisible();
});

test('a shot that can’t be read is shown on its job and in Storage until it is deleted', async ({
  page,
  app,
}) => {
  await app.open();
  const { jobIds } = await app.loadJobs({ jobs: [{}] });
  await app.aimCamera(Buffer.from('no picture'));
  await app.navigate(`/job/${jobIds[0]}/camera`);
  await press(page, 'Shutter');
  await expect(page.getByText('That photo couldn’t be read.')).toBeVisible();

  await app.open(`/job/${jobIds[0]}`);
  await press(page, 'See photos on hold');
  await press(page, 'Save the file');
  expect((await app.takeShared()).bytes.toString()).toBe('no picture');
  await press(page, 'Close');

  await app.navigate('/storage');
  await expect(page.getByText('Photos (0)')).toBeVisible();
  await press(page, 'See photos on hold');
  await press(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('1 photo couldn’t be added.')).toHaveCount(0);
});

test('the camera warns of a nearly full phone, and Storage clears the caches', async ({ page, app }) => {
  await app.open('/', { freeBytes: 90e6 });
  const { jobIds } = await app.loadJobs(WORK);
  await app.navigate(`/job/${jobIds[0]}/camera`);
  await expect(page.getByText('room for about 40 more photos')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.tsuzuri.services.files.cache.list('thumbnails')))
    .not.toEqual([]);
  await app.navigate('/storage');
  await press(page, 'Clear caches');
  await expect(page.getByText('Caches cleared.')).toBeVisible();
  await expect(page.getByText('Photos (2)')).toBeVisible();
});
