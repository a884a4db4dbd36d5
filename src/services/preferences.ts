import { selectPreferences, updatePreferences } from '@/db/settings';
import type { Locale, Preferences } from '@/types/preferences';
import type { Services } from './services';

export const loadPreferences = ({ database }: Services) => database.read(selectPreferences);

export async function savePreferences({ database, now }: Services, changes: Partial<Preferences>) {
  await database.write((db) => updatePreferences(db, changes, now()));
}

export async function loadLocale(services: Services): Promise<Locale> {
  const { language, calendar } = await loadPreferences(services);
  return { language: language ?? services.phoneLanguage(), calendar };
}
