import { markFilesRemoved, selectFilesToRemove } from '@/db/deletions';
import type { Services } from './services';

/** The only way that a photo's file is removed. Runs after a deletion, and at start-up in case that was cut off. */
export async function removeDeletedFiles({ database, files }: Services) {
  const paths = await database.read(selectFilesToRemove);
  if (paths.length === 0) return;
  for (const path of paths) await files.documents.remove(path);
  await database.write((db) => markFilesRemoved(db, paths));
}
