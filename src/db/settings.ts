import type { Company } from '@/types/business';
import type { CachedEntitlement } from '@/types/entitlement';
import type { Preferences } from '@/types/preferences';
import type { Db } from './database';
import { company, entitlement, preferences } from './schema';

/** The first migration makes each of these rows, and nothing deletes them. */
function onlyRow<Row extends { id: number }>([row]: Row[]): Omit<Row, 'id'> {
  if (!row) throw new Error('A settings row is missing');
  const { id: _id, ...settings } = row;
  return settings;
}

export const selectCompany = async (db: Db): Promise<Company> => onlyRow(await db.select().from(company));

export const selectPreferences = async (db: Db): Promise<Preferences> =>
  onlyRow(await db.select().from(preferences));

export const selectEntitlement = async (db: Db): Promise<CachedEntitlement> =>
  onlyRow(await db.select().from(entitlement));

export const updateCompany = (db: Db, changes: Partial<Company>, now: number) =>
  db.update(company).set({ ...changes, updatedAt: now });

export const updatePreferences = (db: Db, changes: Partial<Preferences>, now: number) =>
  db.update(preferences).set({ ...changes, updatedAt: now });

export const updateEntitlement = (db: Db, changes: Partial<CachedEntitlement>, now: number) =>
  db.update(entitlement).set({ ...changes, updatedAt: now });
