import { expect, test } from '../support/app';
import { readPdf } from '../support/pdf';

test('the monthly PDF holds the ticked jobs of a period', async ({ app, page }) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  async function pick(label: 'Start' | 'End', day: Parameters<typeof app.pickDay>[0]) {
    await button(new RegExp(`^${label} date`)).click();
    await app.pickDay(day);
  }
  await app.open('/monthly');
  await expect(page.getByText('It comes with Pro.')).toBeVisible();
  await app.setPro();
  await expect(page.getByText('No jobs in this period')).toBeVisible();
  const { jobIds } = await app.loadJobs({
    clients: ['Sakura', 'Momiji'].map((name) => ({ id: name, name })),
    jobs: [
      { propertyName: 'January House', createdAt: '2024-01-31T23:30:00+09:00' },
      { propertyName: 'First House', createdAt: '2024-02-01T00:30:00+09:00', clientId: 'Sakura' },
      { propertyName: 'Unticked House', createdAt: '2024-02-10', clientId: 'Sakura' },
      { propertyName: 'Last House', createdAt: '2024-02-29T23:30:00+09:00', clientId: 'Momiji' },
    ],
  });

  await pick('End', '2024-02-29');
  await expect(page.getByText('The end date is before the start date.')).toBeVisible();
  await pick('Start', '2024-01-29');
  await expect(page.getByText('This period is 32 days long.')).toBeVisible();
  await expect(button('Create PDF')).toBeHidden();
  await pick('Start', '2024-02-01');
  await page.getByRole('radio', { name: 'Sakura' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('radio', { name: 'All clients' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await button('Clear all').click();
  await expect(button('Create PDF')).toBeDisabled();
  await button('Select all').click();
  await page.getByRole('checkbox', { name: 'Unticked House' }).click();

  await button('Create PDF').click();
  await expect(page.getByRole('status').filter({ hasText: 'different recipients' })).toContainText(
    /Sakura.+Momiji/,
  );
  await button('Share').click();
  const { text } = await readPdf((await app.takeShared()).bytes);
  expect(text).toMatch(/First House.*Last House/s);
  expect(text).not.toMatch(/January House|Unticked House/);
  const statuses = () => Promise.all(jobIds.map(async (id) => (await app.readJob(id)).job.status));
  await expect.poll(statuses).toEqual(['draft', 'sent', 'draft', 'sent']);
});
