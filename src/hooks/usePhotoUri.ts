import { originalUri } from '@/services/photos/copies';
import { thumbnailPath } from '@/services/photos/thumbnail';
import type { Photo } from '@/types/photo';
import { useStored } from './useStored';

export const useThumbnailUri = (photo: Photo) =>
  useStored(['thumbnail', photo.id, photo.marks], [], async (services) =>
    services.files.cache.uri(await thumbnailPath(services, photo)),
  );

/** The stored photo at full size, without its marks. */
export const useOriginalUri = (photo: Photo) =>
  useStored(['original', photo.id], [], (services) => originalUri(services, photo));
