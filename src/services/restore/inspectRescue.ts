// The ZIPs that were saved while the database wouldn't open. Only their photos can be read without it.
import { DATABASE_PATH } from '@/constants/databaseFile';
import { PHOTO_FOLDERS } from '@/constants/storage';
import { selectDeletedAmong } from '@/db/deletions';
import { selectPhoto } from '@/db/photos';
import type { TaskOptions } from '@/types/task';
import { checkpoint } from '@/utils/tasks';
import { hasWholeFile } from '../photos/copies';
import { isWaiting } from '../photos/inboxFiles';
import type { PickedFile } from '../ports/system';
import type { Services } from '../services';
import { requireRoom } from '../storage/space';
import { withArchive } from './withArchive';

const PHOTO_ENTRY = new RegExp(
  `(?:^|/)(?:${PHOTO_FOLDERS.join('|')})/(?:rescued-)?([\\da-f-]{36})\\.jpg$`,
  'i',
);

export interface RescuedPhoto {
  /** Not its former id, so that a backup that is restored later never mistakes it for its own row. */
  id: string;
  formerId: string;
  file: PickedFile;
  entry: string;
  byteSize: number;
}

export const isRescue = (services: Services, file: PickedFile) =>
  withArchive(services, file, ({ entries }) =>
    entries.some(({ name }) => name.endsWith(DATABASE_PATH) || PHOTO_ENTRY.test(name)),
  );

async function listPhotos(services: Services, files: PickedFile[]) {
  const photos = new Map<string, RescuedPhoto>();
  for (const file of files) {
    for (const { name, size } of await withArchive(services, file, (zip) => zip.entries)) {
      const formerId = PHOTO_ENTRY.exec(name)?.[1];
      if (!formerId || size === 0) continue;
      photos.set(formerId, { id: `rescued-${formerId}`, formerId, file, entry: name, byteSize: size });
    }
  }
  return [...photos.values()];
}

async function isOnPhone(services: Services, { id, formerId }: RescuedPhoto) {
  const find = (photoId: string) => services.database.read((db) => selectPhoto(db, photoId));
  const former = await find(formerId);
  if (former && (await hasWholeFile(services, former))) return true;
  return !!(await find(id)) || isWaiting(services, id);
}

/** The photos that the phone lacks, apart from those that the user has deleted. It changes nothing. */
export async function inspectRescue(services: Services, files: PickedFile[], task: TaskOptions = {}) {
  const photos = await listPhotos(services, files);
  const missing: RescuedPhoto[] = [];
  const deleted: RescuedPhoto[] = [];
  for (const [index, photo] of photos.entries()) {
    await checkpoint(task.signal);
    task.onProgress?.(index, photos.length);
    if (await isOnPhone(services, photo)) continue;
    const ids = [photo.id, photo.formerId];
    const deletedIds = await services.database.read((db) => selectDeletedAmong(db, 'photos', ids));
    (deletedIds.size > 0 ? deleted : missing).push(photo);
  }
  const addedBytes = missing.reduce((sum, photo) => sum + photo.byteSize, 0);
  await requireRoom(services, addedBytes);
  return { missing, deleted };
}
