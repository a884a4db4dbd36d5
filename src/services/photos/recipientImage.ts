import type { Photo } from '@/types/photo';
import type { Services } from '../services';
import { cachedCopy } from './copies';

interface RecipientImageSpec {
  longEdge: number;
  quality: number;
  /** Turns the pixels, for a reader that can't apply the user's rotation itself. */
  rotated?: boolean;
}

/** The one source of every photo that leaves the phone for a recipient: marks burned in, and no EXIF. */
export async function recipientImage(
  services: Services,
  photo: Photo,
  spec: RecipientImageSpec,
): Promise<{ path: string }> {
  const longEdge = Math.min(spec.longEdge, Math.max(photo.width, photo.height));
  const rotation = spec.rotated ? photo.rotation : 0;
  return { path: await cachedCopy(services, 'copies', photo, { longEdge, quality: spec.quality, rotation }) };
}
