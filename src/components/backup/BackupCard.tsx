import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardSkeleton } from '@/components/common/CardSkeleton';
import { ErrorState } from '@/components/common/ErrorState';
import { Icon } from '@/components/common/Icon';
import { layout } from '@/components/common/layout';
import { NameList } from '@/components/common/NameList';
import { Notice } from '@/components/common/Notice';
import { Txt } from '@/components/common/Txt';
import { RescueFiles } from '@/components/storage/RescueFiles';
import { palette } from '@/constants/theme';
import { useBackup } from '@/hooks/useBackup';
import { useLastBackupLabel } from '@/hooks/useLastBackupLabel';
import { useT } from '@/hooks/useT';
import { BackupFigures } from './BackupFigures';
import { PartSaver } from './PartSaver';

export function BackupCard() {
  const t = useT();
  const lastBackup = useLastBackupLabel();
  const { plan, unreadable, sourceFor, startOver } = useBackup();
  const current = plan.data;
  // A database can open and still be damaged further in. The files can be saved without it.
  if (plan.error) {
    return (
      <Card>
        <ErrorState error={plan.error} onRetry={plan.refetch} />
        <RescueFiles />
      </Card>
    );
  }
  if (!current) return <CardSkeleton count={1} />;
  return (
    <Card title={t('backup.save.title')} icon="shield-checkmark-outline">
      <Txt variant="detail" color={palette.mutedInk}>
        {t('backup.save.hint')}
      </Txt>
      <BackupFigures plan={current} />
      <View style={layout.row}>
        <Icon name="time-outline" size={20} color={palette.mutedInk} />
        <Txt variant="label" style={layout.fill}>
          {lastBackup}
        </Txt>
      </View>
      {unreadable.length > 0 && (
        <Notice tone="amber" message={t('backup.save.unreadable', { count: unreadable.length })}>
          <NameList names={unreadable} />
        </Notice>
      )}
      <PartSaver
        key={current.backupId}
        label={t('backup.save.start')}
        saved={current.savedParts}
        total={current.parts.length}
        source={sourceFor(current)}
      />
      {current.savedParts > 0 && (
        <Button variant="plain" label={t('backup.save.startOver')} onPress={() => startOver()} />
      )}
      <Txt variant="detail" color={palette.muted}>
        {t('backup.save.private')}
      </Txt>
    </Card>
  );
}
