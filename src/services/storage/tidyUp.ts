import { PASSING_FOLDERS } from '@/constants/storage';
import { removeDeletedFiles } from '../removeDeletedFiles';
import { inRestoreTurn, takeBackPlacedFiles } from '../restore/journal';
import type { Services } from '../services';

/**
 * Finishes at start-up what the last run left undone. A stored file that merely has no row stays:
 * a database that was lost or replaced would say that of every photo.
 */
export async function tidyUp(services: Services) {
  // First, since the rest writes to the database and the disk may be full.
  for (const folder of PASSING_FOLDERS) await services.files.cache.remove(folder);
  await inRestoreTurn(services)(takeBackPlacedFiles, services);
  await removeDeletedFiles(services);
}
