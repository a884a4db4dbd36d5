import { BackupCard } from '@/components/backup/BackupCard';
import { RestoreCard } from '@/components/backup/RestoreCard';
import { Screen } from '@/components/common/Screen';
import { useT } from '@/hooks/useT';

export default function BackupScreen() {
  const t = useT();
  return (
    <Screen title={t('backup.title')}>
      <BackupCard />
      <RestoreCard />
    </Screen>
  );
}
