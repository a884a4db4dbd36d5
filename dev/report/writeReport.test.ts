import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readPdf } from '../../test/support/pdf';
import { drawPhoto, rotationOf } from '../../test/support/photos';
import { testFolder, testServices } from '../../test/support/services';
import { writeReport } from './writeReport';

async function report(file: object, folder = testFolder()) {
  await writeFile(join(folder, 'jobs.json'), `\ufeff${JSON.stringify(file)}`);
  await writeReport(testServices(), join(folder, 'jobs.json'), join(folder, 'out.pdf'));
  return readPdf(await readFile(join(folder, 'out.pdf')));
}

test('photos of every EXIF orientation, named relative to the file, print upright', async () => {
  const folder = testFolder();
  const photos = [];
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    await writeFile(join(folder, `${orientation}.jpg`), await drawPhoto({ orientation, seed: orientation }));
    photos.push({ filePath: `${orientation}.jpg` });
  }
  const rotations = [];
  for (const page of (await report({ jobs: [{ photos }] }, folder)).pages) {
    const pixels = await page.pixels();
    rotations.push(...page.images.map(({ region }) => rotationOf(pixels, region)));
  }
  expect(rotations).toEqual(Array(8).fill(0));
});

test('a file in Shift_JIS is refused rather than garbled', async () => {
  const [services, yamada] = [testServices(), '\x8e\x52\x93\x63'];
  const input = join(services.folder, 'jobs.json');
  await writeFile(input, JSON.stringify({ jobs: [{ propertyName: yamada }] }), 'latin1');
  await expect(writeReport(services, input, `${input}.pdf`)).rejects.toThrow('utf-8');
});

test.each([
  [{ jobs: [] }, 'no jobs'],
  [{ jobs: [{ createdAt: 'yesterday' }] }, 'ISO'],
  [{ jobs: [{ photos: [{ filePath: 'a.jpg', section: 'roof' }] }] }, 'It has: before, after'],
  [{ jobs: [{ photos: [{ filePath: 'missing.jpg' }] }] }, 'missing.jpg'],
  [{ jobs: [{ id: 'a' }, { id: 'a' }] }, 'More than one job'],
  [{ timeZone: 'Asia/Nowhere' }, 'time zone'],
  [{ pro: true, period: { from: '2020-01-01', to: '2020-01-31' } }, 'documents.errors.noJobs'],
])('%j is refused, and nothing is written', async (file, message) => {
  const folder = testFolder();
  await expect(report(file, folder)).rejects.toThrow(message);
  expect(existsSync(join(folder, 'out.pdf'))).toBe(false);
});
