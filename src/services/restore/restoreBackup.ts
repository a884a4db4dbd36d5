import type { TaskOptions } from '@/types/task';
import { checkpoint } from '@/utils/tasks';
import { removeDeletedFiles } from '../removeDeletedFiles';
import type { Services } from '../services';
import type { Inspection } from './inspectBackup';
import { inRestoreTurn, takeBackPlacedFiles } from './journal';
import { withBackup } from './openBackup';
import type { Restoring } from './placeFiles';
import { restoreJob } from './restoreJob';
import { restoreSettings } from './restoreSettings';

export interface RestoreOptions extends TaskOptions {
  bringBackDeleted: boolean;
}

async function restorePart(restoring: Restoring, onJobDone: () => void) {
  const { services, backup, signal } = restoring;
  const settings = await backup.readSettings();
  const replaced = await services.database.write((db) => restoreSettings(restoring, db, settings));
  for (const path of replaced) await services.files.documents.remove(path);

  for (const entry of backup.manifest.jobs) {
    await checkpoint(signal);
    const saved = await backup.readJob(entry);
    await services.database.write((db) => restoreJob(restoring, db, saved));
    onJobDone();
  }
}

/** Merges a checked backup in, a job at a time. Running it again, also after a cut, gives the same result. */
export function restoreBackup(services: Services, inspection: Inspection, options: RestoreOptions) {
  const total = inspection.parts.reduce((sum, { manifest }) => sum + manifest.jobs.length, 0);
  let done = 0;
  const onJobDone = () => options.onProgress?.((done += 1), total);

  return inRestoreTurn(services)(async () => {
    await takeBackPlacedFiles(services);
    // A file that is still waiting to be removed would otherwise be taken for one that is in place.
    await removeDeletedFiles(services);
    try {
      for (const { file } of inspection.parts) {
        await withBackup(services, file, (backup) =>
          restorePart({ ...options, services, backup }, onJobDone),
        );
      }
    } finally {
      await takeBackPlacedFiles(services);
    }
    await removeDeletedFiles(services);
  });
}
