import type { Photo } from '@/types/photo';
import { AppError } from '@/utils/errors';
import type { Services } from '../services';
import { readCaptureTime } from './captureTime';
import { deliver, receive, type NewPicture } from './inbox';

/** Adds a picture to a job, taking over its temporary file. A failure leaves nothing: the original is elsewhere. */
export async function importPhoto(services: Services, picture: NewPicture): Promise<Photo> {
  const takenAt =
    picture.takenAt === undefined ? await readCaptureTime(services, picture.uri) : picture.takenAt;
  const photo = await deliver(services, await receive(services, { ...picture, takenAt }), 'withdraw');
  if (!photo) throw new AppError('common.errors.jobGone');
  return photo;
}
