import type { Photo } from '@/types/photo';
import type { Services } from '../services';
import { deliver, receive, type NewPicture } from './inbox';
import { warmCopies } from './warmCopies';

export interface Capture {
  id: string;
  /** Null if the job was deleted meanwhile. If it rejects, the picture waits in the inbox for another try. */
  stored: Promise<Photo | null>;
}

/** Resolves as soon as the shot is safe in the inbox. Resizing and the row follow, off the shutter's path. */
export async function capturePhoto(services: Services, shot: NewPicture): Promise<Capture> {
  const arrival = await receive(services, { ...shot, takenAt: shot.takenAt ?? services.now() });
  const stored = deliver(services, arrival);
  stored.then(
    (photo) => photo && warmCopies(services, photo),
    () => undefined,
  );
  return { id: arrival.id, stored };
}
