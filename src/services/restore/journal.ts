import pLimit from 'p-limit';
import { z } from 'zod';
import { selectPathsInUse } from '@/db/storage';
import { perApp } from '../perApp';
import type { Services } from '../services';
import { readNote } from '../storage/readNote';

// A restore puts a job's files in place before its rows. This note lists the new ones until the rows are in.
const NOTE = 'restoring.json';

export const notePlacedFiles = ({ files }: Services, paths: string[]) =>
  files.documents.write(NOTE, JSON.stringify(paths));

/** There is one note, so whoever writes or acts on it waits for their turn. */
export const inRestoreTurn = perApp(() => pLimit(1));

/** Takes back the files of a job whose restore was cut off. Each is a copy of one that the backup still holds. */
export async function takeBackPlacedFiles({ files: { documents }, database }: Services) {
  const paths = await readNote(documents, NOTE, z.array(z.string()));
  if (!paths) return;
  const inUse = await database.read(selectPathsInUse);
  for (const path of paths) if (!inUse.has(path)) await documents.remove(path);
  await documents.remove(NOTE);
}
