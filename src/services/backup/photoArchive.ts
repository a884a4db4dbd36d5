import { STORED_PHOTO } from '@/constants/photos';
import { translator } from '@/locales';
import { arrangePhotos } from '@/report/photoRows';
import type { TaskOptions } from '@/types/task';
import { AppError } from '@/utils/errors';
import { safeFileName } from '@/utils/fileName';
import { checkpoint } from '@/utils/tasks';
import { writeZip } from '../archive/writeZip';
import { loadJobRecord } from '../jobRecord';
import { outboxPath } from '../outbox';
import { whenShotsStored } from '../photos/inbox';
import { recipientImage } from '../photos/recipientImage';
import { findUnreadablePhotos } from '../photos/unreadablePhotos';
import { loadLocale } from '../preferences';
import type { Services } from '../services';
import { datedJobName, photoFileName } from './entryNames';

/**
 * A job's photos as the report shows and numbers them, for a recipient. Returns a path in the outbox.
 * Like the report, it goes without those known to be unreadable, which the screen names beforehand.
 */
export async function makePhotoArchive(services: Services, jobId: string, task: TaskOptions = {}) {
  await whenShotsStored(services);
  const { job, photos } = await loadJobRecord(services, jobId);
  const locale = await loadLocale(services);
  const unreadable = await findUnreadablePhotos(services, photos);
  const numbered = arrangePhotos(
    job,
    photos.filter((photo) => !unreadable.includes(photo)),
  ).photos;
  if (numbered.length === 0) throw new AppError('backup.noPhotos');

  const title = translator(locale.language)('backup.photosFileName');
  const path = outboxPath(services, safeFileName([datedJobName(job, locale), title], '.zip'));
  await writeZip(services, path, async (add) => {
    for (const [index, { number, photo }] of numbered.entries()) {
      await checkpoint(task.signal);
      const image = await recipientImage(services, photo, { ...STORED_PHOTO, rotated: true });
      await add(
        photoFileName(job, photo, number, locale),
        await services.files.cache.read(image.path),
        photo.takenAt,
      );
      task.onProgress?.(index + 1, numbered.length);
    }
  });
  return { path };
}
