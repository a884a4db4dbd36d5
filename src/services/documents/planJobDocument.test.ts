import { describe, expect, test } from 'vitest';
import type { DocumentPlan } from '@/types/document';
import { linesOn, photosOn, somePhotos, textOf, withJobs } from '../../../test/support/documents';
import { updateJob } from '../jobs/updateJob';
import { planJobDocument } from './planJobDocument';

async function planOf(file: Parameters<typeof withJobs>[0], jobIndex = 0) {
  const { services, jobIds } = await withJobs(file);
  return planJobDocument(services, jobIds[jobIndex]!);
}

const pictures = ({ pages }: DocumentPlan) =>
  pages.flat().flatMap((shape) => (shape.kind === 'picture' ? shape.label : []));
const lastPage = ({ pages }: DocumentPlan) => pages.at(-1)!;

const company = {
  tradeName: '山田工務',
  companyInfo: 'TEL 03-1234-5678',
  logoPath: '80x60',
  coverEnabled: true,
  issueSummaryEnabled: true,
};

describe('Pro', () => {
  const jobs = [{ layout: 'ledger' as const, issues: [{ description: 'Loose tile' }] }];

  test('without it, every saved choice gives the plain work report', async () => {
    const plan = await planOf({ company, jobs });
    expect(plan.pageCount).toBe(1);
    expect(pictures(plan)).toEqual(['Seal']);
    expect(textOf(plan)).toContain('End of report');
    expect(textOf(plan)).not.toMatch(/Photo ledger|Loose tile|TEL/);
  });

  test('with it come the cover, the header and the summary', async () => {
    const plan = await planOf({ pro: true, company, jobs });
    const [cover, ledger, summary] = plan.pages.map(linesOn);
    expect(cover).not.toContain('1 / 3');
    expect(ledger).toEqual(expect.arrayContaining(['Photo ledger', 'TEL 03-1234-5678', '2 / 3']));
    expect(summary).toContain('Loose tile');
    expect(pictures(plan)).toContain('Logo');
  });

  test.each([true, false])('a client’s cover choice of %s outranks the company’s', async (coverEnabled) => {
    const plan = await planOf({
      pro: true,
      company: { coverEnabled: !coverEnabled },
      clients: [{ id: 'client', name: 'Sakura', coverEnabled }],
      jobs: [{ clientId: 'client' }],
    });
    expect(plan.pageCount).toBe(coverEnabled ? 2 : 1);
  });
});

describe('layouts', () => {
  test.each([
    ['ledger', 3, [3]],
    ['ledger', 4, [3, 1]],
    ['ledger', 6, [3, 3]],
    ['album', 13, [6, 6, 1]],
  ] as const)('a %s of %i photos holds %j', async (layout, count, perPage) => {
    const job = {
      layout,
      coverEnabled: false,
      propertyName: 'コーポ青葉',
      address: '東京都',
      addressee: '青葉 様',
    };
    const { pages } = await planOf({ pro: true, company, jobs: [{ ...job, photos: somePhotos(count) }] });
    expect(pages.map((page) => photosOn(page).length)).toEqual(perPage);
  });

  test.each(['report', 'inspection', 'album'] as const)('a pair shares a row in the %s', async (layout) => {
    const photos = [
      { filePath: '160x120', section: 'before', caption: 'alone' },
      { filePath: '160x120', section: 'after', caption: 'clean', beforePhotoId: 'dirty' },
      { filePath: '160x120', section: 'before', caption: 'dirty', id: 'dirty', area: 'Bath' },
    ];
    const { pages } = await planOf({ pro: true, jobs: [{ layout, photos }] });
    const [before, after] = photosOn(pages[0]!);
    expect([before!.photo.caption, after!.photo.caption]).toEqual(['dirty', 'clean']);
    expect(after!.y).toBe(before!.y);
    expect(after!.x).toBeGreaterThan(before!.x);
  });

  test('single photos of different areas share a row, each under its own name', async () => {
    const photos = ['Bath', 'Hall'].map((area) => ({ filePath: '160x120', area }));
    const [page] = (await planOf({ jobs: [{ photos }] })).pages;
    expect(new Set(photosOn(page!).map(({ y }) => y)).size).toBe(1);
    expect(linesOn(page!)).toEqual(expect.arrayContaining(['No. 1　Bath', 'No. 2　Hall']));
  });

  test('the heading doesn’t repeat the date, and the footer has the whole title and the property', async () => {
    const [page] = (await planOf({ jobs: [{ propertyName: 'Aoba Court', createdAt: '2027-01-07' }] })).pages;
    expect(linesOn(page!).filter((line) => line.startsWith('Before/after'))).toEqual([
      'Before/after report',
      'Before/after report 7 Jan 2027　Aoba Court',
    ]);
  });

  test('the inspection table repeats its head row', async () => {
    const checks = Array.from({ length: 40 }, (_, index) => ({ label: `Item ${index}` }));
    const { pages } = await planOf({ pro: true, jobs: [{ layout: 'inspection', checks }] });
    expect(pages.map((page) => linesOn(page).includes('Reading'))).toEqual([true, true]);
  });

  test('empty fields and blank checks are left out', async () => {
    const plan = await planOf({ jobs: [{ templateId: 'inspection' }] });
    expect(textOf(plan)).not.toMatch(/Property|Address|Work done|Checks|Customer/);
  });

  test('the file name is readable, and the era is a setting', async () => {
    const job = {
      title: '報告書 1/7 髙﨑様邸#201',
      propertyName: 'コーポⅡ',
      createdAt: '2027-01-07T00:30:00+09:00',
    };
    const plan = await planOf({ locale: 'ja', calendar: 'japanese', jobs: [job] });
    expect(plan.fileName).toBe('2027-01-07_コーポⅡ_報告書 1-7 髙﨑様邸-201.pdf');
    expect(textOf(plan)).toContain('令和9年1月7日');
  });
});

describe('the issue summary', () => {
  test('lists open issues by priority, then age, with those of earlier visits', async () => {
    const issue = (description: string, priority: 'high' | 'medium' | 'low', createdAt = '2027-02-01') => ({
      description,
      priority,
      createdAt,
    });
    const issues = [
      issue('#low', 'low'),
      issue('#high', 'high'),
      issue('#medium', 'medium'),
      { ...issue('#resolved', 'high'), status: 'resolved' as const },
    ];
    const jobs = [
      { id: 'january', createdAt: '2027-01-01', issues: [issue('#older medium', 'medium', '2027-01-01')] },
      { previousJobId: 'january', createdAt: '2027-02-01', issues },
    ];
    const lines = linesOn(lastPage(await planOf({ pro: true, company, jobs }, 1)));
    expect(lines.filter((line) => line.startsWith('#'))).toEqual([
      '#high',
      '#older medium',
      '#medium',
      '#low',
    ]);
  });

  test('never shows a photo that is left out', async () => {
    const photos = [{ id: 'private', filePath: '160x120', excluded: true }];
    const plan = await planOf({
      pro: true,
      company,
      jobs: [{ photos, issues: [{ description: 'Crack', photoId: 'private' }] }],
    });
    expect(linesOn(lastPage(plan))).toContain('Crack');
    expect(plan.pages.flatMap(photosOn)).toEqual([]);
  });
});

describe('the signature', () => {
  const signed = { photos: somePhotos(2), signature: { signerName: 'Sato', imagePath: '80x40' } };

  test('tells a change of wording from a change of what was signed', async () => {
    const { services, jobId } = await withJobs({ jobs: [signed] });
    const remarks = async () =>
      textOf(await planJobDocument(services, jobId)).match(/Sato|Text updated|changed after signing/g);
    expect(await remarks()).toEqual(['Sato']);
    await updateJob(services, jobId, { draftText: 'Polished' });
    expect(await remarks()).toEqual(['Sato', 'Text updated']);
    await updateJob(services, jobId, { propertyName: 'Elsewhere' });
    expect(await remarks()).toContain('changed after signing');
  });

  test('gives way to a note when the customer was absent', async () => {
    expect(textOf(await planOf({ jobs: [{ customerAbsent: true }] }))).toContain('Customer absent');
  });
});

test('a missing photo is named once and left out', async () => {
  const jobs = [{ photos: somePhotos(2), issues: [{ description: 'Crack', photoId: 'photo1' }] }];
  const { services, jobId } = await withJobs({ pro: true, company, jobs });
  const [lost, kept] = (await planJobDocument(services, jobId)).pages.flatMap(photosOn);
  await services.files.documents.remove(lost!.photo.filePath);

  const plan = await planJobDocument(services, jobId);
  expect(plan.unreadablePhotos).toEqual([expect.stringContaining('Before')]);
  expect(plan.pages.flatMap(photosOn).map(({ photo }) => photo)).toEqual([kept!.photo]);
});
