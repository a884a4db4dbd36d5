import pLimit from 'p-limit';
import type { Photo } from '@/types/photo';
import { perApp } from '../perApp';
import type { Services } from '../services';
import { deliver, receive, whileStoring } from './inbox';
import type { PhotoDetails } from './storePhoto';
import { warmCopies } from './warmCopies';

/** `uri` is the camera's temporary file, which it may still be writing. */
type Shot = PhotoDetails & { uri: string | Promise<string> };

interface Capture {
  id: string;
  /** Null if the job was deleted meanwhile. If it rejects, the picture is held in the inbox for another try. */
  stored: Promise<Photo | null>;
}

const shutterOrder = perApp(() => pLimit(1));

/** Resolves as soon as the shot is safe in the inbox. Resizing and the row follow, off the shutter's path. */
export function capturePhoto(services: Services, { uri, ...details }: Shot): Promise<Capture> {
  const takenAt = details.takenAt ?? services.now();
  // Settled at once, since the camera may fail while earlier shots are still ahead in the queue.
  const exposure = Promise.allSettled([uri]);

  async function secure(): Promise<Capture> {
    const [picture] = await exposure;
    if (picture.status === 'rejected') throw picture.reason;
    const arrival = await receive(services, { ...details, takenAt, uri: picture.value });
    const stored = whileStoring(services, deliver(services, arrival, 'hold'));
    stored.then(
      (photo) => photo && warmCopies(services, photo),
      () => undefined,
    );
    return { id: arrival.id, stored };
  }
  return whileStoring(services, shutterOrder(services)(secure));
}
