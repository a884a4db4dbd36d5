import { useIsFocused } from 'expo-router';
import { originalUri } from '@/services/photos/copies';
import { thumbnailUri } from '@/services/photos/thumbnail';
import type { Photo } from '@/types/photo';
import { useStored } from './useStored';

export function useThumbnailUri(photo: Photo) {
  // A list under the markup screen would otherwise have the marks burned in again after every stroke.
  const enabled = useIsFocused();
  return useStored(['thumbnail', photo.id, photo.marks], [], (services) => thumbnailUri(services, photo), {
    enabled,
  });
}

/** The stored photo at full size, without its marks. */
export const useOriginalUri = (photo: Photo) =>
  useStored(['original', photo.id], [], (services) => originalUri(services, photo));
