import { BACKUP_RESUMABLE_FOR_MS } from '@/constants/storage';
import { savePreferences } from '../preferences';
import type { Services } from '../services';
import { readNote } from '../storage/readNote';
import { backupPlanSchema, planBackup, type BackupPlan } from './planBackup';

// Ten parts take a while to upload, and the system may close the app meanwhile.
const PROGRESS_FILE = 'backup-progress.json';

export const forgetBackupProgress = ({ files }: Services) => files.documents.remove(PROGRESS_FILE);

/** The backup that is under way, or else a new one. */
export async function currentBackup(services: Services): Promise<BackupPlan> {
  const begun = await readNote(services.files.documents, PROGRESS_FILE, backupPlanSchema);
  if (begun && services.now() - begun.createdAt < BACKUP_RESUMABLE_FOR_MS) return begun;
  return planBackup(services);
}

/** Call it once the next part has left the phone. The backup counts, as of its start, when the last has. */
export async function notePartSaved(services: Services, plan: BackupPlan): Promise<{ finished: boolean }> {
  const savedParts = plan.savedParts + 1;
  if (savedParts < plan.parts.length) {
    await services.files.documents.write(PROGRESS_FILE, JSON.stringify({ ...plan, savedParts }));
    return { finished: false };
  }
  await forgetBackupProgress(services);
  await savePreferences(services, { lastBackupAt: plan.createdAt });
  return { finished: true };
}
