import type { z } from 'zod';
import type { Folder } from '../ports/files';

/** A small JSON file that the app left for itself. Null if there is none, or a power cut has spoiled it. */
export async function readNote<Note>(folder: Folder, path: string, schema: z.ZodType<Note>) {
  if ((await folder.size(path)) === null) return null;
  const text = await folder.readText(path);
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
