import { recordDeletions } from '@/db/deletions';
import { deletePhotoRows, selectPhotosById } from '@/db/photos';
import type { Photo } from '@/types/photo';
import { removeDeletedFiles } from '../removeDeletedFiles';
import type { Services } from '../services';
import { removeCopies } from './copies';

/** Returns the photos that were deleted. */
export async function deletePhotos(services: Services, ids: string[]): Promise<Photo[]> {
  const deleted = await services.database.write(async (db) => {
    const photos = await selectPhotosById(db, ids);
    await deletePhotoRows(db, ids, services.now());
    await recordDeletions(db, 'photos', photos, services.now());
    return photos;
  });
  // The deletion stands whatever becomes of the files: start-up removes any that are left.
  await Promise.allSettled([removeDeletedFiles(services), removeCopies(services, ids)]);
  return deleted;
}
