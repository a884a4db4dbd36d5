import { selectPhoto } from '@/db/photos';
import type { Photo } from '@/types/photo';
import { AppError } from '@/utils/errors';
import type { Services } from '../services';
import { readCaptureTime } from './captureTime';
import { deliver, receive, withdraw, type NewPicture } from './inbox';

async function giveUp(services: Services, id: string) {
  if (!(await services.database.read((db) => selectPhoto(db, id)))) await withdraw(services, id);
}

/** Adds a picture to a job, taking over its temporary file. A failure leaves nothing: the original is elsewhere. */
export async function importPhoto(services: Services, picture: NewPicture): Promise<Photo> {
  const takenAt =
    picture.takenAt === undefined ? await readCaptureTime(services, picture.uri) : picture.takenAt;
  const arrival = await receive(services, { ...picture, takenAt });
  const photo = await deliver(services, arrival).catch(async (error: unknown) => {
    // Should this fail too, start-up finishes the import.
    await giveUp(services, arrival.id).catch(() => undefined);
    throw error;
  });
  if (!photo) throw new AppError('common.errors.jobGone');
  return photo;
}
