import { THUMBNAIL } from '@/constants/photos';
import type { Photo } from '@/types/photo';
import type { Services } from '../services';
import { cachedCopy, requireWholeFile } from './copies';

/** With marks, and without the user's rotation, which views apply. */
export const thumbnailPath = (services: Services, photo: Photo) =>
  cachedCopy(services, 'thumbnails', photo, { ...THUMBNAIL, rotation: 0 });

/** A cached thumbnail can outlive its photo, and must not hide the loss. */
export async function thumbnailUri(services: Services, photo: Photo) {
  await requireWholeFile(services, photo);
  return services.files.cache.uri(await thumbnailPath(services, photo));
}
