import type { DocumentPlan } from '@/types/document';
import { checkpoint } from '@/utils/tasks';
import type { Folder } from '../ports/files';

/** How much the library does before it lets the screen draw. An object can be a whole photo. */
const OBJECTS_PER_TICK = 20;

export async function joinPdfs(
  folder: Folder,
  paths: string[],
  { title, language }: DocumentPlan,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  // Loaded here because few documents need it, and it would slow every start.
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const joined = await PDFDocument.create({ updateMetadata: false });
  joined.setTitle(title);
  joined.setLanguage(language);
  for (const path of paths) {
    const part = await PDFDocument.load(await folder.read(path), { parseSpeed: OBJECTS_PER_TICK });
    await checkpoint(signal);
    for (const page of await joined.copyPages(part, part.getPageIndices())) joined.addPage(page);
    await checkpoint(signal);
  }
  return joined.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}
