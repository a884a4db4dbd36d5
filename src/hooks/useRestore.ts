import { useState } from 'react';
import { sendPendingRevokes } from '@/services/links/revoke';
import type { PickedFile } from '@/services/ports/system';
import { discardPickedBackups, pickBackups } from '@/services/restore/pickBackups';
import { planRestore, type RestorePlan } from '@/services/restore/planRestore';
import { useAction } from './useAction';
import { useBackupPlan } from './useBackup';
import { useTask } from './useTask';

/** Choose, check, confirm, restore. Nothing on the phone changes before the last step. */
export function useRestore() {
  const backupPlan = useBackupPlan();
  const [inspection, setInspection] = useState<RestorePlan>();
  const [outcome, setOutcome] = useState<'done' | 'stopped'>();

  const picking = useAction(pickBackups);
  const discarding = useAction(discardPickedBackups);
  const revoking = useAction(sendPendingRevokes);
  const checking = useTask((services, task, files: PickedFile[]) => planRestore(services, files, task));
  const restoring = useTask(async (_services, task, checked: RestorePlan, bringBackDeleted: boolean) => {
    await checked.run({ ...task, bringBackDeleted });
    return true;
  });

  async function choose() {
    const files = await picking.run();
    if (!files?.length) return;
    setOutcome(undefined);
    setInspection(await checking.run(files));
  }

  async function close(result?: 'done') {
    setInspection(undefined);
    setOutcome(result);
    await discarding.run();
  }

  async function restore(bringBackDeleted: boolean) {
    if (inspection && (await restoring.run(inspection, bringBackDeleted))) await close('done');
    else setOutcome('stopped');
    await backupPlan.refetch();
    await revoking.run();
  }
  return { inspection, outcome, picking, checking, restoring, choose, restore, cancel: () => close() };
}
