import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { withJobs } from '../../../test/support/documents';
import { rotationOf } from '../../../test/support/photos';
import { readPixels } from '../../../test/support/pixels';
import { makeWorkbook, type WorkbookKind } from './makeWorkbook';

const job = {
  propertyName: 'コーポ青葉',
  createdAt: '2027-01-07',
  draftText: '長い報告。'.repeat(600),
  photos: [
    { id: 'meter', filePath: '160x120', rotation: 90 as const, caption: '=1+1 <b>&\u0001' },
    { filePath: '160x120', excluded: true, caption: 'private' },
  ],
  checks: [{ label: '給水圧力', result: 'watch' as const, reading: '=SUM(A1)', photoId: 'meter' }],
};

async function workbook(kind: WorkbookKind) {
  const { services, jobId } = await withJobs({ locale: 'ja', pro: true, jobs: [job] });
  const { path } = await makeWorkbook(services, jobId, kind);
  const entries = Object.entries(unzipSync(await services.files.cache.read(path)));
  return {
    path,
    xml: entries.flatMap(([name, bytes]) => (name.endsWith('.xml') ? strFromU8(bytes) : [])).join('\n'),
    images: entries.flatMap(([name, bytes]) => (name.startsWith('xl/media/') ? [bytes] : [])),
  };
}

test('the ledger holds its photos upright, and captions stay text', async () => {
  const { path, xml, images } = await workbook('ledger');
  expect(path).toMatch(/\/2027-01-07_コーポ青葉_工事写真台帳\.xlsx$/);
  expect(images).toHaveLength(1);
  expect(rotationOf(await readPixels(images[0]!))).toBe(90);
  expect(xml).toContain('>=1+1 &lt;b&gt;&amp;<');
  expect(xml).not.toMatch(/<f[ >]|private/);
});

test('the inspection record has its checks, and is within what Excel opens', async () => {
  const { xml } = await workbook('inspection');
  for (const text of ['給水圧力', '△', '=SUM(A1)']) expect(xml).toContain(`>${text}<`);
  expect(xml).not.toMatch(/<f[ >]/);
  expect(xml).toContain('Print_Titles');
  for (const element of ['definedNames', 'sheetPr', 'pageSetup', 'pageMargins']) {
    expect(xml.split(`<${element}`)).toHaveLength(2);
  }
  const heights = [...xml.matchAll(/ ht="([\d.]+)"/g)].map(([, height]) => Number(height));
  expect(Math.max(...heights)).toBeLessThan(409);
});

test('it needs Pro', async () => {
  const { services, jobId } = await withJobs({ jobs: [{}] });
  await expect(makeWorkbook(services, jobId, 'ledger')).rejects.toThrow('documents.errors.needsPro');
});
