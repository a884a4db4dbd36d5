import { zipSync } from 'fflate';
import { jobFileName } from '@/report/jobContent';
import { printCopySpec } from '@/report/printCopy';
import { inspectionSheet } from '@/report/workbook/inspectionSheet';
import { ledgerSheet } from '@/report/workbook/ledgerSheet';
import type { Photo } from '@/types/photo';
import type { TaskOptions } from '@/types/task';
import { checkpoint } from '@/utils/tasks';
import { outboxPath } from '../outbox';
import { recipientImage } from '../photos/recipientImage';
import { requirePro } from '../pro';
import type { Services } from '../services';
import { loadDocumentSettings } from './documentSettings';
import { loadJobContent } from './loadContent';
import { workbookFiles } from './workbookFiles';

const sheets = { ledger: ledgerSheet, inspection: inspectionSheet };
export type WorkbookKind = keyof typeof sheets;

async function uprightJpeg(services: Services, photo: Photo) {
  const { path } = await recipientImage(services, photo, { ...printCopySpec(photo), rotated: true });
  return services.files.cache.read(path);
}

/** Writes an .xlsx file to the outbox. */
export async function makeWorkbook(
  services: Services,
  jobId: string,
  kind: WorkbookKind,
  { signal, onProgress }: TaskOptions = {},
): Promise<{ path: string }> {
  await requirePro(services);
  const { context } = await loadDocumentSettings(services);
  const { content } = await loadJobContent(services, jobId, context.locale);
  const sheet = sheets[kind](context, content);
  await checkpoint(signal);
  const files = await workbookFiles(sheet);

  const entries: Record<string, Uint8Array> = {};
  for (const [index, { name, content: held }] of files.entries()) {
    await checkpoint(signal);
    entries[name] = 'filePath' in held ? await uprightJpeg(services, held) : held;
    onProgress?.(index + 1, files.length);
  }

  const path = outboxPath(services, jobFileName(content.job, sheet.name, '.xlsx'));
  // Not streamed: that leaves the sizes out of each entry's header, which some spreadsheet readers refuse.
  await services.files.cache.write(path, zipSync(entries, { level: 0 }));
  return { path };
}
