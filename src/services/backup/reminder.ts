import { BACKUP_REMINDER_AFTER_MS } from '@/constants/storage';
import { hasWorkWritten } from '@/db/backup';
import { loadPreferences } from '../preferences';
import type { Services } from '../services';

/** True once some work that no backup holds is a month old. */
export async function isBackupOverdue(services: Services): Promise<boolean> {
  const savedUntil = (await loadPreferences(services)).lastBackupAt ?? 0;
  const monthAgo = services.now() - BACKUP_REMINDER_AFTER_MS;
  return savedUntil < monthAgo && services.database.read((db) => hasWorkWritten(db, savedUntil, monthAgo));
}
