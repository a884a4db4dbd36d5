import type { Photo } from '@/types/photo';
import { isAppError } from '@/utils/errors';
import type { Services } from '../services';
import { hasFailedToDecode, hasWholeFile, removeCopies } from './copies';
import { thumbnailPath } from './thumbnail';

async function isReadable(services: Services, photo: Photo): Promise<boolean> {
  if (!(await hasWholeFile(services, photo))) return false;
  if (!hasFailedToDecode(services, photo)) return true;

  // The phone may only have been short of memory, so the photo gets another try.
  await removeCopies(services, [photo.id]);
  return thumbnailPath(services, photo).then(
    () => true,
    (error: unknown) => !isAppError(error, 'photos.errors.unreadable'),
  );
}

/** The missing and the damaged. It decodes only those that have failed before, so it is quick for any job. */
export async function findUnreadablePhotos(services: Services, photos: Photo[]): Promise<Photo[]> {
  const readable = await Promise.all(photos.map((photo) => isReadable(services, photo)));
  return photos.filter((_, index) => !readable[index]);
}
