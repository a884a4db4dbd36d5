import {
  LARGEST_PART_BYTES,
  MOST_FILES_PER_PART,
  RESERVED_BYTES,
  SMALLEST_PART_BYTES,
} from '@/constants/storage';
import type { TaskOptions } from '@/types/task';
import { formatIsoDate } from '@/utils/dates';
import { safeFileName } from '@/utils/fileName';
import { checkpoint } from '@/utils/tasks';
import { OUTBOX_FOLDER, outboxPath } from '../outbox';
import type { Services } from '../services';
import { requireRoom } from '../storage/space';
import { writeZip, type AddEntry } from './writeZip';

export interface Load {
  byteSize: number;
  fileCount: number;
}

export const totalOf = (loads: Load[]): Load => ({
  byteSize: loads.reduce((sum, load) => sum + load.byteSize, 0),
  fileCount: loads.reduce((sum, load) => sum + load.fileCount, 0),
});

/** Half of the free space at most, since the app that receives a part takes its own copy. */
export async function partSizeFor({ files }: Pick<Services, 'files'>): Promise<number> {
  const room = ((await files.freeBytes()) - RESERVED_BYTES) / 2;
  return Math.min(Math.max(room, SMALLEST_PART_BYTES), LARGEST_PART_BYTES);
}

/** Fills each part in order. There is always one, and an item too large for any gets its own. */
export function splitIntoParts<Item extends Load>(items: Item[], partBytes: number): Item[][] {
  let part: Item[] = [];
  let held = totalOf([]);
  const parts = [part];
  for (const item of items) {
    held = totalOf([held, item]);
    if (part.length > 0 && (held.byteSize > partBytes || held.fileCount > MOST_FILES_PER_PART)) {
      parts.push((part = []));
      held = item;
    }
    part.push(item);
  }
  return parts;
}

interface Part {
  title: string;
  madeAt: number;
  index: number;
  count: number;
  /** Roughly what will be added. */
  byteSize: number;
}

function partFileName({ title, madeAt, index, count }: Part): string {
  const number = String(index + 1).padStart(String(count).length, '0');
  return safeFileName([title, formatIsoDate(madeAt), count > 1 ? `${number}of${count}` : ''], '.zip');
}

/** Writes a part into the outbox in place of the one before, so the phone needs room for only one. */
export async function writePart(
  services: Services,
  part: Part,
  task: TaskOptions,
  fill: (add: AddEntry) => Promise<void>,
): Promise<string> {
  await services.files.cache.remove(OUTBOX_FOLDER);
  await requireRoom(services, part.byteSize);
  const path = outboxPath(services, partFileName(part));
  let written = 0;
  await writeZip(services, path, (add) =>
    fill(async (name, content, modifiedAt) => {
      await checkpoint(task.signal);
      await add(name, content, modifiedAt);
      written += content.length;
      task.onProgress?.(written, Math.max(written, part.byteSize));
    }),
  );
  return path;
}
