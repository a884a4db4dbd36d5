import { PICKED_BACKUPS_FOLDER, RESCUED_PHOTOS_PER_JOB } from '@/constants/storage';
import { forgetDeletions } from '@/db/deletions';
import { translator } from '@/locales';
import type { TaskOptions } from '@/types/task';
import { inGroupsOf } from '@/utils/lists';
import { checkpoint } from '@/utils/tasks';
import { createJob } from '../jobs/createJob';
import { deliver, receive } from '../photos/inbox';
import { isBadPicture } from '../photos/storePhoto';
import { loadLocale } from '../preferences';
import type { Services } from '../services';
import { usualTemplateId } from '../templates/listTemplates';
import type { RescuedPhoto } from './inspectRescue';
import { withArchive } from './withArchive';

async function createRescueJob(services: Services) {
  const propertyName = translator((await loadLocale(services)).language)('backup.rescue.jobName');
  const { id, sections } = await createJob(services, {
    templateId: await usualTemplateId(services),
    propertyName,
  });
  return { jobId: id, section: sections[0]?.key ?? '' };
}

type Place = Awaited<ReturnType<typeof createRescueJob>>;

/** One that can't be decoded is held, which tells the user of it. */
async function addPhoto(services: Services, place: Place, id: string, bytes: Uint8Array) {
  const { cache } = services.files;
  const path = `${PICKED_BACKUPS_FOLDER}/${id}.jpg`;
  await cache.write(path, bytes);
  await services.database.write((db) => forgetDeletions(db, 'photos', [id]));
  const arrival = await receive(services, { ...place, id, uri: await cache.uri(path) });
  await deliver(services, arrival, 'hold').catch((error: unknown) => {
    if (!isBadPicture(error)) throw error;
  });
}

/** Puts the photos into new jobs, since nothing tells which they were in. */
export async function restoreRescue(services: Services, photos: RescuedPhoto[], task: TaskOptions = {}) {
  let done = 0;
  for (const file of new Set(photos.map((photo) => photo.file))) {
    const inFile = photos.filter((photo) => photo.file === file);
    await withArchive(services, file, async (zip) => {
      for (const group of inGroupsOf(RESCUED_PHOTOS_PER_JOB, inFile)) {
        const place = await createRescueJob(services);
        for (const { id, entry } of group) {
          await addPhoto(services, place, id, await zip.read(entry));
          task.onProgress?.((done += 1), photos.length);
          await checkpoint(task.signal);
        }
      }
    });
  }
}
