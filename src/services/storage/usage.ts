import { PASSING_FOLDERS, PHOTO_FOLDERS, REBUILT_FOLDERS, RECORD_FOLDERS } from '@/constants/storage';
import { countAllPhotos } from '@/db/storage';
import type { Folder } from '../ports/files';
import type { Services } from '../services';

export interface StorageUsage {
  photoCount: number;
  bytes: { photos: number; records: number; caches: number };
}

const CACHE_FOLDERS = [...PASSING_FOLDERS, ...REBUILT_FOLDERS];

export const listFolders = async (root: Folder, folders: string[]) =>
  (await Promise.all(folders.map((folder) => root.list(folder)))).flat();

const bytesIn = async (root: Folder, folders: string[]) =>
  (await listFolders(root, folders)).reduce((sum, { size }) => sum + size, 0);

export async function measureUsage({ files, database }: Services): Promise<StorageUsage> {
  return {
    photoCount: await database.read(countAllPhotos),
    bytes: {
      photos: await bytesIn(files.documents, PHOTO_FOLDERS),
      records: await bytesIn(files.documents, RECORD_FOLDERS),
      caches: await bytesIn(files.cache, CACHE_FOLDERS),
    },
  };
}

export async function clearCaches({ files }: Services) {
  for (const folder of CACHE_FOLDERS) await files.cache.remove(folder);
}
