import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { MAIL_TARGET_BYTES, MAX_PRINT_HTML_BYTES } from '@/constants/documents';
import { LAYOUTS } from '@/report/layouts';
import { ROTATIONS } from '@/types/photo';
import { linesOn, photosOn, printed, somePhotos, withJobs } from '../../../test/support/documents';
import { readPdf } from '../../../test/support/pdf';
import { rotationOf } from '../../../test/support/photos';
import { OUTBOX_FOLDER } from '../outbox';
import { importPhoto } from '../photos/importPhoto';
import { warmCopies } from '../photos/warmCopies';
import { planJobDocument } from './planJobDocument';
import { previewPageHtml } from './previewPageHtml';
import { printDocument } from './printDocument';

const unspaced = (text: string) => text.replace(/\s/g, '');

async function planned(...input: Parameters<typeof withJobs>) {
  const { services, jobId } = await withJobs(...input);
  return { services, plan: await planJobDocument(services, jobId) };
}

test.each(LAYOUTS)('the %s prints its planned pages, letter for letter', async (layout) => {
  const job = {
    layout,
    title: '<b>髙﨑様邸</b> & "報告"',
    propertyName: '㈱コーポⅡ ①号棟',
    draftText: `φ20、100MΩ、12㎡。</p><script>$&{{count}}\n${'山田工務の点検は、異常なく終わりました。'.repeat(90)}`,
    photos: somePhotos(7),
  };
  const company = { tradeName: '髙﨑𠮷田工務店', coverEnabled: true };
  const { services, plan } = await planned({ locale: 'ja', pro: true, company, jobs: [job] });
  const pdf = await printed(services, plan);

  expect(pdf.pages.map(({ text }) => unspaced(text))).toEqual(
    plan.pages.map((page) => unspaced(linesOn(page).join(''))),
  );
  expect(pdf.pages.every(({ isA4 }) => isA4)).toBe(true);
  expect(pdf.images.filter(({ width }) => width === 160)).toHaveLength(7);
});

test('photos print turned as the user chose, at 200 dpi or as stored', async () => {
  const photos = ROTATIONS.map((rotation) => ({ filePath: '800x600', rotation }));
  const { services, plan } = await planned({ jobs: [{ photos }] });
  const [page] = (await printed(services, plan)).pages;
  const pixels = await page!.pixels();

  expect(page!.images.map(({ region }) => rotationOf(pixels, region))).toEqual(ROTATIONS);
  expect(page!.images.map(({ width }) => width)).toEqual([669, 502, 669, 502]);
  expect((await printed(services, plan, 'original')).images.map(({ width }) => width)).toEqual([
    800, 800, 800, 800,
  ]);
});

test('heavy photos print in parts, and shrink to fit mail in one print', async () => {
  const { services, jobId } = await withJobs({ jobs: [{}] });
  const raw = { width: 720, height: 540, channels: 3 } as const;
  for (let seed = 0; seed < 30; seed += 1) {
    const noise = createHash('shake128', { outputLength: raw.width * raw.height * 3 })
      .update(`${seed}`)
      .digest();
    const uri = await services.writeTemporary(await sharp(noise, { raw }).jpeg().toBuffer());
    await importPhoto(services, { jobId, section: 'before', uri });
  }
  const htmlSizes: number[] = [];
  const { print } = services.printer;
  services.printer.print = (html) => (htmlSizes.push(Buffer.byteLength(html)), print(html));
  const plan = await planJobDocument(services, jobId);

  const progress: number[] = [];
  const { path } = await printDocument(services, plan, 'original', {
    onProgress: (done, total) => progress.push(done / total),
  });
  const pdf = await readPdf(await services.files.cache.read(path));
  expect(htmlSizes.length).toBeGreaterThan(1);
  expect(Math.max(...htmlSizes.splice(0))).toBeLessThanOrEqual(MAX_PRINT_HTML_BYTES);
  expect(pdf.images).toHaveLength(30);
  pdf.pages.forEach(({ text }, index) => expect(text).toContain(`${index + 1} / ${plan.pageCount}`));
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
  expect(await services.files.cache.list(OUTBOX_FOLDER)).toHaveLength(1);

  const forMail = await printDocument(services, plan, 'mail');
  expect(forMail.byteSize).toBeLessThanOrEqual(MAIL_TARGET_BYTES);
  expect(forMail.overMailTarget).toBe(false);
  expect(htmlSizes).toHaveLength(1);
});

test('a file that can’t fit mail says so', async () => {
  const { services, plan } = await planned({ jobs: [{ photos: somePhotos(1) }] });
  services.printer.print = () => services.writeTemporary(new Uint8Array(MAIL_TARGET_BYTES + 1));
  expect((await printDocument(services, plan, 'mail')).overMailTarget).toBe(true);
  expect((await printDocument(services, plan, 'standard')).overMailTarget).toBe(false);
});

test('a cancelled or failed print leaves no file', async () => {
  const { services, plan } = await planned({ jobs: [{}] });
  const controller = new AbortController();
  services.printer.print = () => (controller.abort(), services.writeTemporary('%PDF'));
  await expect(printDocument(services, plan, 'standard', { signal: controller.signal })).rejects.toThrow(
    'common.errors.cancelled',
  );

  for (const print of [() => Promise.reject(new Error('timed out')), () => services.writeTemporary('')]) {
    services.printer.print = print;
    await expect(printDocument(services, plan, 'standard')).rejects.toThrow('documents.errors.printFailed');
  }
  expect(await services.files.cache.list(OUTBOX_FOLDER)).toEqual([]);
});

test('a cache emptied in mid-print fails it rather than leave a slot blank, and the next print is whole', async () => {
  const { services, plan } = await planned({ jobs: [{ photos: somePhotos(1) }] });
  const { cache } = services.files;
  const { adopt } = cache;
  cache.adopt = (uri, path) => adopt(uri, path).then(() => cache.remove('copies'));
  await expect(printDocument(services, plan, 'standard')).rejects.toThrow('documents.errors.printFailed');
  cache.adopt = adopt;
  expect((await printed(services, plan)).images).toHaveLength(1);
});

test('the copy made at capture is the one that the job’s layout needs', async () => {
  const jobs = [{ layout: 'ledger' as const, photos: somePhotos(1, '1000x750') }];
  const { services, plan } = await planned({ pro: true, jobs });
  await warmCopies(services, photosOn(plan.pages[0]!)[0]!.photo);
  const warmed = await services.files.cache.list('copies');
  await previewPageHtml(services, plan, 0);
  expect(await services.files.cache.list('copies')).toEqual(warmed);
});

test('the preview of a page prepares only that page’s photos', async () => {
  const { services, plan } = await planned({
    pro: true,
    jobs: [{ layout: 'ledger', photos: somePhotos(7) }],
  });
  const html = await previewPageHtml(services, plan, 1);
  expect(html.match(/data:image\/jpeg/g)).toHaveLength(3);
  expect(html).toContain('2 / 3');
  expect(await services.files.cache.list('copies')).toHaveLength(3);
});
