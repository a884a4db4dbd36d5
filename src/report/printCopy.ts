import { GRID_SLOT, MM_PER_INCH, STANDARD_SHARPNESS } from '@/constants/documents';
import type { Sharpness, Size } from '@/types/document';
import type { Photo } from '@/types/photo';

type PhotoSize = Pick<Photo, 'width' | 'height' | 'rotation'>;

/** Swaps the sides for a quarter turn. */
export const turned = ({ width, height }: Size, rotation: number): Size =>
  rotation % 180 === 0 ? { width, height } : { width: height, height: width };

/** The largest that the rotated photo can be in a slot, uncropped and unstretched. */
export function fitPhoto(photo: PhotoSize, slot: Size): Size {
  const { width, height } = turned(photo, photo.rotation);
  const scale = Math.min(slot.width / width, slot.height / height);
  return { width: width * scale, height: height * scale };
}

/** The copy that a slot needs. */
export function printCopySpec(
  photo: PhotoSize,
  slot: Size = GRID_SLOT,
  { dpi, quality }: Sharpness = STANDARD_SHARPNESS,
) {
  const { width, height } = fitPhoto(photo, slot);
  const pixels = Math.round((Math.max(width, height) / MM_PER_INCH) * dpi);
  return { longEdge: Math.min(pixels, Math.max(photo.width, photo.height)), quality };
}
