import { deletePhotoRows } from '@/db/photos';
import type { Photo } from '@/types/photo';
import { tryRemovingDeletedFiles } from '../removeDeletedFiles';
import type { Services } from '../services';

/** Returns the photos that were deleted. */
export async function deletePhotos(services: Services, ids: string[]): Promise<Photo[]> {
  const deleted = await services.database.write((db) => deletePhotoRows(db, ids, services.now()));
  await tryRemovingDeletedFiles(services);
  return deleted;
}
