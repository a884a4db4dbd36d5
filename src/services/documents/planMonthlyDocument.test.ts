import dayjs from 'dayjs';
import { expect, test } from 'vitest';
import { LAYOUTS } from '@/report/layouts';
import { linesOn, printed, somePhotos, textOf, withJobs } from '../../../test/support/documents';
import { findMonthlyJobs, mixedRecipients } from './monthlyRules';
import { planMonthlyDocument } from './planMonthlyDocument';

const period = (from: string, to: string) => ({
  from: dayjs(from).hour(12).valueOf(),
  to: dayjs(to).hour(9).valueOf(),
});
const january = period('2027-01-01', '2027-01-31');
const createdAt = '2027-01-15';
const company = { coverEnabled: true, issueSummaryEnabled: true };

test('both end days count, in the phone’s zone', async () => {
  const instants = [
    '2026-12-31T23:59:59',
    '2027-01-31T23:59:59',
    '2027-01-01T00:00:00',
    '2027-02-01T00:30:00',
  ];
  const { services, jobIds } = await withJobs({
    jobs: instants.map((instant) => ({ createdAt: `${instant}+09:00` })),
  });
  const found = async (days: typeof january) => (await findMonthlyJobs(services, days)).map(({ id }) => id);
  expect(await found(january)).toEqual([jobIds[2], jobIds[1]]);
  expect(await found(period('2027-02-01', '2027-02-01'))).toEqual([jobIds[3]]);
});

test('what one PDF can’t hold is refused by name', async () => {
  const { services, jobIds } = await withJobs({ pro: true, jobs: Array(51).fill({ createdAt }) });
  const refusal = (request: object) =>
    planMonthlyDocument(services, { ...january, jobIds: jobIds.slice(0, 2), ...request }).catch(
      (error) => error.key,
    );
  expect(await refusal(period('2027-01-01', '2027-02-01'))).toBe('documents.errors.periodTooLong');
  expect(await refusal(period('2027-01-02', '2027-01-01'))).toBe('documents.errors.endBeforeStart');
  expect(await refusal({ jobIds })).toBe('documents.errors.tooManyJobs');
  expect(await refusal({ jobIds: [] })).toBe('documents.errors.noJobs');
  expect(await refusal({ jobIds: [jobIds[0], 'deleted'] })).toBe('documents.errors.jobsChanged');
});

test('it needs Pro', async () => {
  const { services, jobIds } = await withJobs({ jobs: [{ createdAt }] });
  await expect(planMonthlyDocument(services, { ...january, jobIds })).rejects.toThrow(
    'documents.errors.needsPro',
  );
});

test('the index of 50 jobs gives the page where each begins', async () => {
  const jobs = Array.from({ length: 50 }, (_, index) => ({
    createdAt,
    title: `Job ${index}.`,
    layout: LAYOUTS[index % LAYOUTS.length],
    photos: somePhotos(index % 13 === 0 ? 8 : 0),
    issues: Array(index % 3).fill({ description: 'Crack' }),
  }));
  const { services, jobIds } = await withJobs({ pro: true, company, jobs });
  const plan = await planMonthlyDocument(services, { ...january, jobIds });
  const { pages } = await printed(services, plan);

  const entries = [...`${pages[1]!.text}\n${pages[2]!.text}`.matchAll(/(Job \d+\.) (\d+) (\d+)/g)];
  expect(entries.map(([, title, issues, page]) => [title, Number(issues), Number(page)])).toEqual(
    jobs.map(({ title, issues }) => [
      title,
      issues.length,
      pages.findIndex(({ text }, index) => index > 2 && text.includes(title)) + 1,
    ]),
  );
  expect(pages).toHaveLength(plan.pageCount);
  pages.slice(1).forEach(({ text }, index) => expect(text).toContain(`${index + 2} / ${pages.length}`));
});

test('an issue carried through several visits counts once', async () => {
  const jobs = [
    { id: 'december', createdAt: '2026-12-15', issues: [{ description: 'Old crack' }] },
    { id: 'first', previousJobId: 'december', createdAt, issues: [{ description: 'New crack' }] },
    { previousJobId: 'first', createdAt: '2027-01-29' },
  ];
  const { services, jobIds } = await withJobs({ pro: true, company, jobs });
  const plan = await planMonthlyDocument(services, { ...january, jobIds: jobIds.slice(1) });
  expect(
    textOf(plan)
      .match(/\w+ crack/g)!
      .sort(),
  ).toEqual(['New crack', 'Old crack']);
});

test.each([
  ['one addressee, written two ways', [{ addressee: 'ｻｸﾗ管理御中' }, { addressee: 'サクラ管理 御中' }], []],
  [
    'one property, addressed once',
    [{ addressee: 'サクラ管理 御中', propertyName: '桜台' }, { propertyName: '桜台' }],
    [],
  ],
  ['two addressees', [{ addressee: '青葉 御中' }, { addressee: '若葉 御中' }], ['青葉 御中', '若葉 御中']],
  [
    'two clients',
    [
      { clientId: 'east', addressee: '青葉 御中' },
      { clientId: 'west', addressee: '青葉 御中' },
    ],
    ['East', 'West'],
  ],
  [
    'a client and an unaddressed property',
    [{ clientId: 'east' }, { propertyName: '青葉' }],
    ['East', '青葉'],
  ],
  ['a client and a stranger', [{ clientId: 'east' }, { addressee: '若葉 御中' }], ['East', '若葉 御中']],
])('the cover is addressed only to a single recipient: %s', async (_, recipients, names) => {
  const clients = [
    { id: 'east', name: 'East' },
    { id: 'west', name: 'West' },
  ];
  const jobs = recipients.map((recipient) => ({ ...recipient, createdAt }));
  const { services, jobIds } = await withJobs({ pro: true, company, clients, jobs });
  const [cover] = (await planMonthlyDocument(services, { ...january, jobIds })).pages;

  expect(await mixedRecipients(services, await findMonthlyJobs(services, january))).toEqual(names);
  expect(linesOn(cover!).join().includes('御中')).toBe(names.length === 0);
});
