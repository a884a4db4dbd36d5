import { useRouter } from 'expo-router';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useFreeSpace } from '@/hooks/useFreeSpace';
import { useLastBackupLabel } from '@/hooks/useLastBackupLabel';
import { useT } from '@/hooks/useT';
import { formatBytes } from '@/utils/bytes';

export function DataCard() {
  const t = useT();
  const router = useRouter();
  const lastBackup = useLastBackupLabel();
  const { data: space } = useFreeSpace();
  return (
    <Card title={t('backup.data')} icon="folder-outline">
      <ListRow
        icon="shield-checkmark-outline"
        title={t('backup.title')}
        detail={lastBackup}
        onPress={() => router.push('/backup')}
      />
      <ListRow
        icon="server-outline"
        tone={space?.isLow ? 'amber' : 'steel'}
        title={t('storage.title')}
        detail={space && t('storage.free', { size: formatBytes(space.freeBytes) })}
        onPress={() => router.push('/storage')}
      />
    </Card>
  );
}
