import { describePhoto } from '../backup/names';
import { loadJobContent } from '../documents/loadContent';
import { loadLocale } from '../preferences';
import type { Services } from '../services';

/** The missing and damaged photos that these jobs' reports would go out without. */
export async function nameUnreadablePhotos(services: Services, jobIds: string[]): Promise<string[]> {
  const locale = await loadLocale(services);
  const names: string[] = [];
  for (const jobId of jobIds) {
    const { content, unreadablePhotos } = await loadJobContent(services, jobId, locale);
    names.push(...unreadablePhotos.map((photo) => describePhoto(content.job, photo, locale)));
  }
  return names;
}
