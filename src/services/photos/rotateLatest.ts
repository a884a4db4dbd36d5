import type { Services } from '../services';
import { rotatePhoto } from './editPhotos';
import { whenShotsStored } from './inbox';
import { loadJobPhotos } from './jobPhotos';

/** Pressed right after the shutter, it means the shot that is still being stored. */
export async function rotateLatest(services: Services, jobId: string) {
  await whenShotsStored(services);
  const latest = (await loadJobPhotos(services, jobId)).at(-1);
  if (latest) await rotatePhoto(services, latest.id);
}
