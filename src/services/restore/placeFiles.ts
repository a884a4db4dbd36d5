import { checkpoint } from '@/utils/tasks';
import type { StoredFile } from '../backup/format';
import type { Services } from '../services';
import { notePlacedFiles } from './journal';
import type { Backup } from './openBackup';

/** What each step of one restore works with. */
export interface Restoring {
  services: Services;
  backup: Backup;
  bringBackDeleted: boolean;
  signal?: AbortSignal;
}

/** Writes the files that the phone lacks. Of those that it has, only damaged ones give way, and only to whole ones. */
export async function placeFiles(restoring: Restoring, files: StoredFile[], damagedPaths: string[] = []) {
  const { services, backup, signal } = restoring;
  const { documents } = services.files;
  const absent: StoredFile[] = [];
  const repairs: StoredFile[] = [];
  for (const file of files) {
    const size = await documents.size(file.path);
    if (size === null) absent.push(file);
    else if (!file.damaged && (size < file.size || damagedPaths.includes(file.path))) repairs.push(file);
  }
  const newPaths = absent.map(({ path }) => path);
  if (newPaths.length > 0) await notePlacedFiles(services, newPaths);
  for (const file of [...absent, ...repairs]) {
    await checkpoint(signal);
    await documents.write(file.path, await backup.readFile(file));
  }
}
