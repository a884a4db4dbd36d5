import { basename } from 'node:path';
import { notePartSaved } from '@/services/backup/backupProgress';
import { planBackup } from '@/services/backup/planBackup';
import { writeBackupPart } from '@/services/backup/writeBackupPart';
import type { PickedFile } from '@/services/ports/system';
import { planRestore } from '@/services/restore/planRestore';
import type { Services } from '@/services/services';
import type { NodeServices } from '../../../dev/node/services';

/** Saves every part outside the app's own folders, as a user would. */
export async function backUp(services: NodeServices, partBytes?: number): Promise<PickedFile[]> {
  const plan = await planBackup(services, partBytes);
  const saved: PickedFile[] = [];
  for (const index of plan.parts.keys()) {
    const { path } = await writeBackupPart(services, plan, index);
    const uri = await services.writeTemporary(await services.files.cache.read(path), 'zip');
    saved.push({ uri, name: basename(path) });
    await notePartSaved(services, { ...plan, savedParts: index });
  }
  return saved;
}

export async function restore(services: Services, files: PickedFile[], bringBackDeleted = false) {
  await (await planRestore(services, files)).run({ bringBackDeleted });
}
