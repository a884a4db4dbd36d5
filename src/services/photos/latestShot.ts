import type { Photo } from '@/types/photo';
import type { Services } from '../services';
import { rotatePhoto } from './editPhotos';
import { whenShotsStored } from './inbox';
import { loadJobPhotos } from './jobPhotos';

/** By capture time, since moving and reordering change a photo's place. */
export const latestShot = (photos: Photo[]) =>
  photos.reduce<Photo | undefined>(
    (latest, photo) => ((photo.takenAt ?? 0) >= (latest?.takenAt ?? 0) ? photo : latest),
    undefined,
  );

/** Pressed right after the shutter, it means the shot that is still being stored. */
export async function rotateLatestShot(services: Services, jobId: string) {
  await whenShotsStored(services);
  const latest = latestShot(await loadJobPhotos(services, jobId));
  if (latest) await rotatePhoto(services, latest.id);
}
