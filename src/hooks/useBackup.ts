import { useState } from 'react';
import { toast } from 'sonner-native';
import { currentBackup, forgetBackupProgress, notePartSaved } from '@/services/backup/backupProgress';
import type { BackupPlan } from '@/services/backup/planBackup';
import { writeBackupPart } from '@/services/backup/writeBackupPart';
import { useAction } from './useAction';
import { useMeasured } from './useMeasured';
import type { PartSource } from './usePartSaving';
import { useT } from './useT';

// It follows no table, or a restore would plan it again after each job.
export const useBackupPlan = () => useMeasured('backupPlan', [], currentBackup);

export function useBackup() {
  const t = useT();
  const plan = useBackupPlan();
  const [unreadableByPart, setUnreadableByPart] = useState<Record<number, string[]>>({});

  const startOver = useAction(async (services) => {
    await forgetBackupProgress(services);
    await plan.refetch();
  });

  const sourceFor = (current: BackupPlan): PartSource => ({
    async writeNext(services, task) {
      const part = await writeBackupPart(services, current, current.savedParts, task);
      setUnreadableByPart((known) => ({ ...known, [current.savedParts]: part.unreadable }));
      return part;
    },
    async onSaved(services) {
      const { finished } = await notePartSaved(services, current);
      if (finished) toast.success(t('backup.save.done'));
      await plan.refetch();
    },
  });
  return { plan, unreadable: Object.values(unreadableByPart).flat(), sourceFor, startOver: startOver.run };
}
