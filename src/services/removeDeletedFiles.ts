import { markFilesRemoved, selectFilesToRemove } from '@/db/deletions';
import { idsOf } from '@/utils/lists';
import { removeCopies } from './photos/copies';
import type { Services } from './services';

/** The only way that a stored photo or signature leaves the disk. */
export async function removeDeletedFiles(services: Services) {
  const deleted = await services.database.read(selectFilesToRemove);
  if (deleted.length === 0) return;
  const paths = deleted.map(({ path }) => path);
  for (const path of paths) await services.files.documents.remove(path);
  await removeCopies(services, idsOf(deleted.filter(({ tableName }) => tableName === 'photos')));
  await services.database.write((db) => markFilesRemoved(db, paths));
}

/** A deletion stands whatever becomes of its files: start-up removes any that are left. */
export const tryRemovingDeletedFiles = (services: Services) =>
  removeDeletedFiles(services).catch(() => undefined);
