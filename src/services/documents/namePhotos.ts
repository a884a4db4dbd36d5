import type { Job } from '@/types/job';
import type { Photo } from '@/types/photo';
import type { Locale } from '@/types/preferences';
import { describePhoto } from '../backup/names';
import { loadLocale } from '../preferences';
import type { Services } from '../services';
import { loadJobContent } from './loadContent';

/** A photo that both a job and an issue show is named once. */
export const namePhotos = (photos: { job: Job; photo: Photo }[], locale: Locale) => [
  ...new Map(photos.map(({ job, photo }) => [photo.id, describePhoto(job, photo, locale)])).values(),
];

/** The photos that a job would go out without, for a screen that has no plan to ask. */
export async function nameUnreadablePhotos(services: Services, jobId: string): Promise<string[]> {
  const locale = await loadLocale(services);
  return namePhotos((await loadJobContent(services, jobId, locale)).unreadable, locale);
}
