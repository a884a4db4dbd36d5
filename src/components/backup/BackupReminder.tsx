import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { cardSurface } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { radius, space } from '@/constants/theme';
import { useStored } from '@/hooks/useStored';
import { useT } from '@/hooks/useT';
import { isBackupOverdue } from '@/services/backup/reminder';

export function BackupReminder() {
  const t = useT();
  const router = useRouter();
  const { data: overdue } = useStored(['backupOverdue'], ['preferences', 'jobs'], isBackupOverdue);
  if (!overdue) return null;
  return (
    <View style={[cardSurface, styles.strip]}>
      <ListRow
        icon="shield-half"
        tone="amber"
        title={t('backup.reminder.title')}
        detail={t('backup.reminder.detail')}
        onPress={() => router.push('/backup')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: radius.lg, paddingHorizontal: space.md, paddingVertical: space.sm },
});
