import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { makePhotoArchive } from '@/services/backup/photoArchive';
import { makeWorkbook } from '@/services/documents/makeWorkbook';
import { planJobDocument } from '@/services/documents/planJobDocument';
import { printDocument } from '@/services/documents/printDocument';
import { createLink } from '@/services/links/createLink';
import { editPhotos } from '@/services/photos/editPhotos';
import { loadJobPhotos } from '@/services/photos/jobPhotos';
import type { PdfSize } from '@/types/preferences';
import { createMemoryShares } from '../dev/links/memory';
import { loadJobsFile } from '../dev/samples/loadJobsFile';
import { jpegsInPdf, jpegsInZip } from './support/embeddedImages';
import { drawPhotoFile, QUARTER_COLOURS } from './support/photos';
import { countColour, readPixels } from './support/pixels';
import { testServices } from './support/services';

const phone = testServices();
const shares = createMemoryShares(phone);
const services = { ...phone, shares };
let jobId: string;

beforeAll(async () => {
  const jobs = [{ photos: [{ filePath: 'name-plate.jpg', rotation: 90 as const }] }];
  const loaded = await loadJobsFile(services, { pro: true, jobs }, () =>
    drawPhotoFile(phone, { withPosition: true }),
  );
  jobId = loaded.jobIds[0]!;
});

const read = async (made: Promise<{ path: string }>) => services.files.cache.read((await made).path);
const printed = async (size: PdfSize) =>
  jpegsInPdf(await read(printDocument(services, await planJobDocument(services, jobId), size)));

async function linked() {
  const { link } = await createLink(services, jobId);
  const { received } = shares.open(link.token)!;
  const photos = [...received].flatMap(([name, bytes]) => (name.endsWith('.jpg') ? [bytes] : []));
  return [...photos, ...(await jpegsInPdf(received.get('report.pdf')!))];
}

const WAYS_OUT: [name: string, extract: () => Promise<Uint8Array[]>][] = [
  ['PDF', () => printed('standard')],
  ['PDF at original size', () => printed('original')],
  ['workbook', async () => jpegsInZip(await read(makeWorkbook(services, jobId, 'ledger', {})))],
  ['photo ZIP', async () => jpegsInZip(await read(makePhotoArchive(services, jobId, {})))],
  ['link', linked],
];

test.each(WAYS_OUT)(
  'nothing that a mask covers is in the %s, even if it went out unmasked before',
  async (_, extract) => {
    const ids = (await loadJobPhotos(services, jobId)).map(({ id }) => id);
    async function expectQuarters(visible: boolean[]) {
      const images = await extract();
      expect(images).not.toEqual([]);
      for (const image of images) {
        const pixels = await readPixels(image);
        expect(QUARTER_COLOURS.slice(0, 2).map((colour) => countColour(pixels, colour) > 0)).toEqual(visible);
        expect((await sharp(image).metadata()).exif).toBeUndefined();
      }
    }

    await editPhotos(services, ids, { marks: [] });
    await expectQuarters([true, true]);
    await editPhotos(services, ids, {
      marks: [{ kind: 'mask', from: { x: 0, y: 0 }, to: { x: 0.5, y: 0.5 } }],
    });
    await expectQuarters([false, true]);
  },
);
