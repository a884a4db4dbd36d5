import { BackupCard } from '@/components/backup/BackupCard';
import { RestoreCard } from '@/components/backup/RestoreCard';
import { Screen } from '@/components/common/Screen';
import { HeldShots } from '@/components/storage/HeldShots';
import { useT } from '@/hooks/useT';

export default function BackupScreen() {
  const t = useT();
  return (
    <Screen title={t('backup.title')}>
      <HeldShots />
      <BackupCard />
      <RestoreCard />
    </Screen>
  );
}
