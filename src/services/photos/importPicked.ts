import type { Photo } from '@/types/photo';
import type { TaskOptions } from '@/types/task';
import type { PickedFile } from '../ports/system';
import type { Services } from '../services';
import { importPhoto } from './importPhoto';
import { whileStoring } from './inbox';
import { isBadPicture } from './storePhoto';
import { warmCopies } from './warmCopies';

async function importEach(
  services: Services,
  place: Pick<Photo, 'jobId' | 'section'>,
  picked: PickedFile[],
  { onProgress }: Pick<TaskOptions, 'onProgress'> = {},
) {
  const imported: Photo[] = [];
  const refusedNames: string[] = [];
  for (const [index, { uri, name }] of picked.entries()) {
    onProgress?.(index, picked.length);
    try {
      imported.push(await importPhoto(services, { ...place, uri }));
    } catch (error) {
      if (!isBadPicture(error)) throw error;
      refusedNames.push(name);
    }
  }
  for (const photo of imported) void warmCopies(services, photo);
  return { imported, refusedNames };
}

/** Imports in the order picked. A bad file is named and passed over; a full disk stops the rest. */
export const importPicked: typeof importEach = (services, ...rest) =>
  whileStoring(services, importEach(services, ...rest));
