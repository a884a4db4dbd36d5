// Gets the files off a phone whose database won't open. Nothing here touches the database.
import { PHOTO_FOLDERS, RECORD_FOLDERS } from '@/constants/storage';
import { translator } from '@/locales';
import type { TaskOptions } from '@/types/task';
import { partSizeFor, splitIntoParts, totalOf, writePart, type Load } from '../archive/parts';
import type { Services } from '../services';
import { listFolders } from './usage';

type RescueParts = (Load & { path: string })[][];

export async function planRescue(services: Services): Promise<RescueParts> {
  const files = await listFolders(services.files.documents, [...RECORD_FOLDERS, ...PHOTO_FOLDERS]);
  const loads = files.map(({ path, size }) => ({ path, byteSize: size, fileCount: 1 }));
  return splitIntoParts(loads, await partSizeFor(services));
}

export async function writeRescuePart(
  services: Services,
  parts: RescueParts,
  index: number,
  task: TaskOptions = {},
) {
  const { files, phoneLanguage, now } = services;
  const entries = parts[index] ?? [];
  const title = translator(phoneLanguage())('storage.trouble.fileName');
  const part = { title, madeAt: now(), index, count: parts.length, byteSize: totalOf(entries).byteSize };
  const path = await writePart(services, part, task, async (add) => {
    for (const entry of entries) await add(entry.path, await files.documents.read(entry.path));
  });
  return { path };
}
