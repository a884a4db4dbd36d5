import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { selectJobList, type JobFilter } from '@/db/jobList';
import type { Locale } from '@/types/preferences';
import { foldText } from '@/utils/foldText';
import { drawPhotoFile } from '../../../test/support/photos';
import { testServices } from '../../../test/support/services';
import { saveIssue } from '../issues/saveIssue';
import { importPhoto } from '../photos/importPhoto';
import type { Services } from '../services';
import { createJob } from './createJob';
import { listJobs, suggestProperties } from './listJobs';
import { markSent } from './markSent';
import { updateJob } from './updateJob';

const english: Locale = { language: 'en', calendar: 'western' };
const japanese: Locale = { language: 'ja', calendar: 'western' };
const day = (date: string) => Date.parse(`${date}T09:00+09:00`);

const list = (services: Services, filter: Partial<JobFilter> = {}, locale = english) =>
  listJobs(services, { search: '', status: null, limit: 100, ...filter }, locale);
const names = async (...query: Parameters<typeof list>) =>
  (await list(...query)).map((job) => job.propertyName);

describe('search', () => {
  const services = testServices();
  beforeAll(async () => {
    const createdAt = day('2026-03-04');
    await createJob(services, { templateId: 'repair', createdAt, propertyName: 'ヤマダハイツ ２０１' });
    await createJob(services, { templateId: 'cleaning', createdAt, propertyName: 'Maison K_2' });
    await createJob(services, {
      templateId: 'repair',
      createdAt,
      propertyName: '髙﨑様邸',
      title: '100% Done!',
    });
  });

  test.each([
    ['ﾔﾏﾀﾞ', ['ヤマダハイツ ２０１']],
    ['やまだ', ['ヤマダハイツ ２０１']],
    [' 201　ヤマダ ', ['ヤマダハイツ ２０１']],
    ['はいつ201', ['ヤマダハイツ ２０１']],
    ['repair 201', ['ヤマダハイツ ２０１']],
    ['MAISON', ['Maison K_2']],
    ['_', ['Maison K_2']],
    ['%', ['髙﨑様邸']],
    ['done!', ['髙﨑様邸']],
    ['高崎', ['髙﨑様邸']],
    ['邸100', []],
    ['m%n', []],
    ["'\\", []],
  ])('for “%s”', async (search, found) => expect(await names(services, { search })).toEqual(found));

  test('looks in an unedited title only as it is shown', async () => {
    expect(await names(services, { search: '清掃' }, japanese)).toEqual(['Maison K_2']);
    expect(await names(services, { search: 'cleaning' }, japanese)).toEqual([]);
    expect(await names(services, { search: '令和8年' }, japanese)).toEqual([]);
    expect(await names(services, { search: '令和8年' }, { ...japanese, calendar: 'japanese' })).toHaveLength(
      2,
    );
  });

  test('takes a pasted page', async () => {
    expect(await names(services, { search: 'some words '.repeat(2000) })).toEqual([]);
  });

  test('reads jobs in date order from one index, and never scans photos or issues', async () => {
    const plan = await services.database.read((db) => {
      const query = selectJobList(db, { search: 'やまだ', status: 'sent', limit: 16 }, english);
      return db.values(sql`explain query plan ${query.getSQL()}`);
    });
    const steps = plan.map((row) => String(row.at(-1)));
    expect(steps.filter((step) => /SCAN|TEMP/.test(step))).toEqual(['SCAN jobs USING INDEX jobsByDate']);
    expect(steps.join()).toMatch(/issuesByJob/);
  });
});

test('search finds a renamed job exactly when its folded name has the folded word', async () => {
  const services = testServices();
  const { id } = await createJob(services, { templateId: 'repair', title: '題' });
  const text = (maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...'aAｱあ%_!\\\'"[*𠮷'), minLength: 1, maxLength });
  await fc.assert(
    fc.asyncProperty(text(10), text(2), async (propertyName, search) => {
      await updateJob(services, id, { propertyName });
      const expected = foldText(propertyName).includes(foldText(search)) ? [propertyName] : [];
      expect(await names(services, { search })).toEqual(expected);
    }),
  );
});

test('lists newest first, with status, open issues and the first photo', async () => {
  const services = testServices();
  const newer = await createJob(services, {
    templateId: 'repair',
    propertyName: 'B',
    createdAt: day('2027-01-02'),
  });
  const older = await createJob(services, {
    templateId: 'before-after',
    propertyName: 'A',
    createdAt: day('2027-01-01'),
  });
  const shoot = async () =>
    importPhoto(services, {
      jobId: older.id,
      section: 'before',
      uri: await drawPhotoFile(services, { width: 64, height: 48 }),
    });
  const firstPhoto = await shoot();
  await shoot();
  await saveIssue(services, { jobId: older.id, description: 'Leak' });
  await saveIssue(services, { jobId: older.id, description: 'Crack', status: 'resolved' });
  await markSent(services, [older.id]);

  expect(await list(services)).toMatchObject([
    { id: newer.id, status: 'draft', openIssues: 0, firstPhoto: null },
    { id: older.id, status: 'sent', openIssues: 1, firstPhoto },
  ]);
  expect(await names(services, { status: 'sent' })).toEqual(['A']);
  expect(await names(services, { limit: 1 })).toEqual(['B']);
});

test('a property completes from its latest visit, and namesakes elsewhere stay apart', async () => {
  const services = testServices();
  const visit = (date: string, address: string, addressee: string) =>
    createJob(services, {
      templateId: 'repair',
      propertyName: 'ヤマダ様邸',
      address,
      addressee,
      createdAt: day(date),
    });
  await visit('2026-12-01', '港区1', '新管理 御中');
  await visit('2026-11-01', '港区1', '旧管理 御中');
  await visit('2026-10-01', '北区2', '');

  expect(await suggestProperties(services, 'やま')).toMatchObject([
    { address: '港区1', addressee: '新管理 御中' },
    { address: '北区2' },
  ]);
  expect(await suggestProperties(services, 'repair')).toEqual([]);
});
