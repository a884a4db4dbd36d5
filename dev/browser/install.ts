import { savePreferences } from '@/services/preferences';
import type { Services } from '@/services/services';
import { deleteBrowserDatabase } from './database';
import { switches } from './switches';
import { keychain } from './system';

const WIPE_KEY = 'wipeAtStart';

/** The wipe waits for the next start, when nothing has the database open. The store account stays. */
export const scheduleWipe = () => localStorage.setItem(WIPE_KEY, 'yes');

export async function prepareInstall(services: Services) {
  if (localStorage.getItem(WIPE_KEY)) {
    await deleteBrowserDatabase();
    await services.files.documents.remove('');
    await services.files.cache.remove('');
    keychain.clear();
    localStorage.removeItem(WIPE_KEY);
  }
  const { skipFirstRun, failing } = switches();
  if (skipFirstRun && failing !== 'opening') await savePreferences(services, { firstRunDone: true });
}
