import { PICKED_BACKUPS_FOLDER } from '@/constants/storage';
import type { PickedFile } from '../ports/system';
import type { Services } from '../services';

export const discardPickedBackups = ({ files }: Services) => files.cache.remove(PICKED_BACKUPS_FOLDER);

/** Moves the picker's copies, which can be gigabytes, to where start-up and Storage will find them. */
export async function pickBackups(services: Services): Promise<PickedFile[]> {
  const { cache } = services.files;
  await discardPickedBackups(services);
  const kept: PickedFile[] = [];
  for (const { uri, name } of await services.picker.pickArchives()) {
    const path = `${PICKED_BACKUPS_FOLDER}/${services.newId()}.zip`;
    await cache.adopt(uri, path);
    kept.push({ uri: await cache.uri(path), name });
  }
  return kept;
}
