import { SHARE_PDF_NAME, type NewShare, type SharedReport } from '@tsuzuri/contract';
import { createHash } from 'node:crypto';
import sharp from 'sharp';

export interface SampleShare extends NewShare {
  contents: Record<string, Buffer>;
}

interface SampleOptions {
  photoCount?: number;
  report?: Partial<SharedReport>;
  /** Files to use in place of the drawn ones, by name. */
  contents?: Record<string, Buffer>;
}

export const plainImage = (width: number, height: number, shade = 0) =>
  sharp({ create: { width, height, channels: 3, background: { r: shade % 256, g: 120, b: 180 } } });

/** Has a PDF's first and last lines, which are all that the server reads. */
export const outlinePdf = (padding = 0) =>
  Buffer.from(`%PDF-1.4\n${' '.repeat(padding)}\nstartxref\n9\n%%EOF\n`);

/** A share as the app would send it, for checks of the server that do without the app. */
export async function sampleShare({ photoCount = 2, ...given }: SampleOptions = {}): Promise<SampleShare> {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    file: `photo-${index + 1}.jpg`,
    number: index + 1,
    label: index % 2 ? '施工後' : '施工前',
    caption: `排水管 ${index + 1}`,
    takenAt: '2027年1月7日 09:30',
  }));
  const rows = photos.flatMap((_, index) => (index % 2 ? [] : [photos.slice(index, index + 2)]));
  const drawn: Record<string, Buffer> = {
    [SHARE_PDF_NAME]: outlinePdf(),
    'seal.png': await plainImage(32, 32).png().toBuffer(),
    'signature.png': await plainImage(96, 32).png().toBuffer(),
  };
  for (const { file, number } of photos)
    drawn[file] = await plainImage(64, 48, number * 9)
      .jpeg()
      .toBuffer();
  const contents = { ...drawn, ...given.contents };

  return {
    contents,
    files: Object.entries(contents).map(([name, bytes]) => ({
      name,
      size: bytes.length,
      digest: createHash('sha256').update(bytes).digest('hex'),
    })),
    report: {
      language: 'ja',
      utcOffsetMinutes: 540,
      title: '排水管修理 報告書',
      issuer: '山田工務',
      seal: 'seal.png',
      addressee: 'さくら管理 御中',
      propertyName: 'コーポ青葉 201',
      address: '東京都新宿区西新宿二丁目',
      date: '2027年1月7日（木）',
      text: '台所の排水管を交換しました。',
      sections: [{ heading: '施工前 / 施工後', areas: [{ name: '台所', rows }] }],
      checks: [{ area: '台所', label: '水漏れ', result: '○ 良好', reading: '', note: '' }],
      signature: { file: 'signature.png', signerName: '佐藤', signedAt: '2027年1月7日 11:00' },
      signatureNote: '',
      pdfFileName: '2027-01-07_コーポ青葉.pdf',
      ...given.report,
    },
  };
}
