import { STORED_PHOTO } from '@/constants/photos';
import { translator } from '@/locales';
import { jobFileName } from '@/report/jobContent';
import type { TaskOptions } from '@/types/task';
import { AppError } from '@/utils/errors';
import { checkpoint } from '@/utils/tasks';
import { writeZip } from '../archive/writeZip';
import { loadJobContent } from '../documents/loadContent';
import { outboxPath } from '../outbox';
import { whenShotsStored } from '../photos/inbox';
import { recipientImage } from '../photos/recipientImage';
import { loadLocale } from '../preferences';
import type { Services } from '../services';
import { photoFileName } from './names';

/** The photos that a job's report shows, under the same numbers, for a recipient. Returns a path in the outbox. */
export async function makePhotoArchive(services: Services, jobId: string, task: TaskOptions = {}) {
  await whenShotsStored(services);
  const locale = await loadLocale(services);
  const { job, photos } = (await loadJobContent(services, jobId, locale)).content;
  if (photos.length === 0) throw new AppError('backup.noPhotos');

  const title = translator(locale.language)('backup.photosFileName');
  const path = outboxPath(services, jobFileName(job, title, '.zip'));
  await writeZip(services, path, async (add) => {
    for (const shown of photos) {
      await checkpoint(task.signal);
      const image = await recipientImage(services, shown.photo, { ...STORED_PHOTO, rotated: true });
      await add(photoFileName(shown), await services.files.cache.read(image.path), shown.photo.takenAt);
      task.onProgress?.(shown.number, photos.length);
    }
  });
  return { path };
}
