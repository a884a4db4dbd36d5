import type { TaskOptions } from '@/types/task';
import { AppError } from '@/utils/errors';
import type { PickedFile } from '../ports/system';
import type { Services } from '../services';
import { inspectBackup, type Inspection } from './inspectBackup';
import { inspectRescue, isRescue } from './inspectRescue';
import { restoreBackup, type RestoreOptions } from './restoreBackup';
import { restoreRescue } from './restoreRescue';

export interface RestorePlan extends Omit<Inspection, 'parts' | 'addedBytes' | 'createdAt'> {
  /** Null for files that were rescued from a database that wouldn't open. */
  createdAt: number | null;
  run(options: RestoreOptions): Promise<void>;
}

async function planForRescue(
  services: Services,
  files: PickedFile[],
  task: TaskOptions,
): Promise<RestorePlan> {
  const { missing, deleted } = await inspectRescue(services, files, task);
  return {
    createdAt: null,
    partCount: files.length,
    otherParts: [],
    adds: { jobs: 0, photos: missing.length, others: 0 },
    deleted: { jobs: 0, photos: deleted.length, others: 0 },
    deletedJobs: [],
    run: (options) =>
      restoreRescue(services, options.bringBackDeleted ? [...missing, ...deleted] : missing, options),
  };
}

/** Checks the chosen files, which are a backup or a rescue, and tells what restoring them would do. */
export async function planRestore(
  services: Services,
  files: PickedFile[],
  task: TaskOptions = {},
): Promise<RestorePlan> {
  const rescued: PickedFile[] = [];
  for (const file of files) if (await isRescue(services, file)) rescued.push(file);
  if (rescued.length === files.length) return planForRescue(services, files, task);
  if (rescued[0]) throw new AppError('backup.refused.mixed', { file: rescued[0].name });

  const inspection = await inspectBackup(services, files, task);
  return { ...inspection, run: (options) => restoreBackup(services, inspection, options) };
}
