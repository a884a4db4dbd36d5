import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Txt } from '@/components/common/Txt';
import { palette } from '@/constants/theme';
import { useRestore } from '@/hooks/useRestore';
import { useT } from '@/hooks/useT';
import { RestoreSheet } from './RestoreSheet';

export function RestoreCard() {
  const t = useT();
  const { inspection, outcome, picking, checking, restoring, choose, restore, cancel } = useRestore();
  return (
    <Card title={t('backup.restore.title')} icon="arrow-undo-outline">
      <Txt variant="detail" color={palette.mutedInk}>
        {t('backup.restore.hint')}
      </Txt>
      {outcome === 'done' && <Notice tone="green" message={t('backup.restore.done')} />}
      {checking.error && (
        <Notice tone="red" message={t('backup.refused.unchanged', { reason: checking.error })} />
      )}
      {checking.busy ? (
        <ProgressBar
          label={t('backup.restore.checking')}
          fraction={checking.fraction}
          onCancel={checking.cancel}
        />
      ) : (
        <Button
          variant="tinted"
          icon="folder-open-outline"
          label={t('backup.restore.choose')}
          busy={picking.busy}
          onPress={choose}
        />
      )}
      {inspection && (
        <RestoreSheet
          inspection={inspection}
          progress={restoring}
          stopped={outcome === 'stopped'}
          onRestore={restore}
          onClose={cancel}
        />
      )}
    </Card>
  );
}
