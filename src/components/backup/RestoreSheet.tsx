import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { NameList } from '@/components/common/NameList';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import type { Translate } from '@/locales';
import { describeJob } from '@/services/backup/names';
import type { Tally } from '@/services/restore/inspectBackup';
import type { RestorePlan } from '@/services/restore/planRestore';
import { formatDateTime } from '@/utils/dates';

interface RestoreSheetProps {
  inspection: RestorePlan;
  progress: { busy: boolean; fraction: number; error: string | null; cancel(): void };
  stopped: boolean;
  onRestore(bringBackDeleted: boolean): unknown;
  onClose(): void;
}

const describeTally = (t: Translate, tally: Tally) =>
  (['jobs', 'photos', 'others'] as const)
    .filter((kind) => tally[kind] > 0)
    .map((kind) => t(`backup.${kind}`, { count: tally[kind] }))
    .join(t('backup.separator'));

/** What a checked backup would change, and the question of what was deleted since. */
export function RestoreSheet({ inspection, progress, stopped, onRestore, onClose }: RestoreSheetProps) {
  const t = useT();
  const locale = useLocale();
  const [bringBackDeleted, setBringBackDeleted] = useState(false);
  const { createdAt, partCount, otherParts, deletedJobs } = inspection;
  const adds = describeTally(t, inspection.adds);
  const deleted = describeTally(t, inspection.deleted);

  return (
    <Sheet
      title={t('backup.restore.title')}
      onClose={progress.busy ? progress.cancel : onClose}
      footer={
        progress.busy ? (
          <ProgressBar
            label={t('backup.restore.working')}
            fraction={progress.fraction}
            onCancel={progress.cancel}
          />
        ) : (
          <Button label={t('backup.restore.start')} onPress={() => onRestore(bringBackDeleted)} />
        )
      }
    >
      <ListRow
        icon="archive-outline"
        title={
          createdAt === null
            ? t('backup.rescue.title')
            : t('backup.restore.madeAt', { date: formatDateTime(createdAt, locale) })
        }
        detail={adds ? t('backup.restore.adds', { items: adds }) : t('backup.restore.addsNothing')}
      />
      {createdAt === null && <Notice tone="amber" message={t('backup.rescue.hint')} />}
      {otherParts.length > 0 && (
        <Notice
          icon="layers"
          message={t('backup.restore.otherParts', {
            total: partCount,
            numbers: otherParts.join(t('backup.separator')),
          })}
        />
      )}
      {!!deleted && !progress.busy && (
        <>
          <SwitchRow
            label={t('backup.restore.bringBack')}
            detail={deleted}
            value={bringBackDeleted}
            onChange={setBringBackDeleted}
          />
          <NameList names={deletedJobs.map((job) => describeJob(job, locale))} />
        </>
      )}
      {stopped && !progress.busy && (
        <>
          {progress.error && <Notice tone="red" message={progress.error} />}
          <Notice tone="amber" message={t('backup.restore.stopped')} />
        </>
      )}
    </Sheet>
  );
}
