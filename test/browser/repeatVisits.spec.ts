import dayjs from 'dayjs';
import { expect, test } from '../support/app';
import { Thumb } from '../support/Thumb';

const lastMonth = {
  templateId: 'inspection',
  propertyName: 'さくらハイツ',
  address: '港区芝公園4-2-8',
  addressee: 'みどり管理 御中',
  createdAt: dayjs().subtract(1, 'month').toISOString(),
  status: 'sent',
  draftText: 'Last month’s notes',
  checks: [
    { area: 'Stairs', label: 'Lighting', result: 'repair', note: 'Two lamps out' },
    { area: 'Plant', label: 'Pump pressure', result: 'watch', reading: '0.18 MPa' },
  ],
  issues: [{ description: 'Replace the stair lamps' }, { description: 'Gutter is blocked' }],
};

test('monthly round', async ({ app, page }) => {
  const thumb = new Thumb(page, app);
  await app.open('/', { airplaneMode: true });
  const otherBuildings = Array.from({ length: 39 }, (_, index) => ({ propertyName: `第${index + 1}ビル` }));
  await app.loadJobs({ company: { tradeName: '山田設備' }, jobs: [lastMonth, ...otherBuildings] });

  await thumb.tap('Search by title or property', 'textbox');
  await page.keyboard.insertText('サクラ');
  await thumb.tap(/さくらハイツ/);
  await thumb.tap('Repeat this visit');
  await thumb.tap('Mark the rest ○');
  const results = async () => (await app.readJob(thumb.jobId())).checks.map(({ result }) => result);
  await expect.poll(results).toEqual(['good', 'good']);
  expect(thumb.taps).toBeLessThanOrEqual(6);

  await thumb.tap('Resolved: Replace the stair lamps', 'checkbox');
  await thumb.tap('Preview PDF');
  const { text } = await thumb.sharePdf();
  for (const kept of ['さくらハイツ', '港区芝公園4-2-8', 'みどり管理', 'Lighting', 'Pump pressure', '○'])
    expect(text).toContain(kept);
  for (const stale of ['Last month', 'Two lamps out', '0.18 MPa']) expect(text).not.toContain(stale);

  await thumb.tap('Back');
  await thumb.tap('Back');
  await expect(thumb.find(/さくらハイツ/)).toHaveCount(2);
  await expect(page.getByText(/open issue/)).toHaveText('1 open issue');
  await thumb.tap('Issues', 'tab');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Resolved: Gutter is blocked');
});

test('a job’s sections become a template, and its property completes the next job', async ({ app, page }) => {
  const thumb = new Thumb(page, app);
  await app.open('/', { airplaneMode: true });
  await app.loadJobs({ jobs: [lastMonth] });
  await thumb.tap(/さくらハイツ/);

  await thumb.tap('More actions');
  await thumb.tap(/^Edit sections/);
  await thumb.tap('Remove section 2');
  await thumb.tap('Add section');
  await thumb.tap('Save');
  await expect(page.getByText('Enter a name for this section.')).toBeVisible();
  await thumb.find('Name of section 3', 'textbox').fill('Roof');
  await thumb.tap('Move section 3 up');
  await thumb.find('Name of section 1', 'textbox').fill('Front');
  await thumb.tap('Save');

  await thumb.tap('More actions');
  await thumb.tap(/^Save as template/);
  await thumb.find('Template name', 'textbox').fill('Round');
  await thumb.tap('Save');
  await expect(thumb.find('Preview PDF')).toBeVisible();
  await thumb.tap('Back');

  await thumb.tap('New job');
  await thumb.tap('Round', 'radio');
  await thumb.find('Property name', 'textbox').fill('ｻｸﾗ');
  await page.getByRole('group', { name: 'Earlier properties' }).getByRole('button').click();
  await thumb.tap('Save');
  await expect(thumb.find('Preview PDF')).toBeVisible();

  const { propertyName, address, addressee } = lastMonth;
  expect(await app.readJob(thumb.jobId())).toMatchObject({
    job: {
      templateName: 'Round',
      propertyName,
      address,
      addressee,
      sections: [{ label: 'Front' }, { label: 'Roof' }, { key: 'defects', label: null }],
    },
    checks: lastMonth.checks.map(({ label }) => ({ label, result: 'unchecked' })),
  });
});
