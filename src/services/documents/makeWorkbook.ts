import type { Image } from 'write-excel-file/universal-single-thread';
import { translator } from '@/locales';
import { jobFileName } from '@/report/jobContent';
import { printCopySpec } from '@/report/printCopy';
import { inspectionSheet } from '@/report/workbook/inspectionSheet';
import { ledgerSheet } from '@/report/workbook/ledgerSheet';
import { printSetup } from '@/report/workbook/printSetup';
import { DEFAULT_FONT } from '@/report/workbook/sheetParts';
import type { TaskOptions } from '@/types/task';
import { checkpoint } from '@/utils/tasks';
import { outboxPath } from '../outbox';
import { recipientImage } from '../photos/recipientImage';
import { loadLocale } from '../preferences';
import type { Services } from '../services';
import { documentOptions, requirePro } from './documentOptions';
import { loadJobContent } from './loadContent';

const sheets = { ledger: ledgerSheet, inspection: inspectionSheet };
export type WorkbookKind = keyof typeof sheets;

/** Writes an .xlsx file to the outbox. */
export async function makeWorkbook(
  services: Services,
  jobId: string,
  kind: WorkbookKind,
  { signal, onProgress }: TaskOptions = {},
): Promise<{ path: string }> {
  await requirePro(services);
  const { cache } = services.files;
  const locale = await loadLocale(services);
  const t = translator(locale.language);
  const { content } = await loadJobContent(services, jobId, locale);
  const { issuer } = await documentOptions(services, content.job);
  const sheet = sheets[kind]({ t, locale, issuer }, content);

  const images: Image[] = [];
  for (const { photo, ...placement } of sheet.photos) {
    await checkpoint(signal);
    const copy = await recipientImage(services, photo, { ...printCopySpec(photo), rotated: true });
    const bytes = new Uint8Array(await cache.read(copy.path));
    images.push({ ...placement, content: bytes.buffer, contentType: 'image/jpeg' });
    onProgress?.(images.length, sheet.photos.length + 1);
  }

  // Loaded here because few people need it, and it would slow every start.
  const { default: writeXlsxFile } = await import('write-excel-file/universal-single-thread');
  const file = await writeXlsxFile(
    sheet.rows,
    { sheet: sheet.name, columns: sheet.columns, images, showGridLines: false },
    { ...DEFAULT_FONT, features: [printSetup(sheet)] },
  ).toArrayBuffer();
  await checkpoint(signal);

  const path = outboxPath(services, jobFileName(content.job, sheet.name, '.xlsx'));
  await cache.write(path, new Uint8Array(file));
  return { path };
}
