import { THUMBNAIL } from '@/constants/photos';
import type { Photo } from '@/types/photo';
import type { Services } from '../services';
import { cachedCopy } from './copies';

/** With marks, and without the user's rotation, which views apply. */
export const thumbnailPath = (services: Services, photo: Photo) =>
  cachedCopy(services, 'thumbnails', photo, { ...THUMBNAIL, rotation: 0 });
