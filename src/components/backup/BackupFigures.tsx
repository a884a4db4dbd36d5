import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Txt } from '@/components/common/Txt';
import { palette, radius, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { totalOf } from '@/services/archive/parts';
import type { BackupPlan } from '@/services/backup/planBackup';
import { formatBytes } from '@/utils/bytes';

export function BackupFigures({ plan }: { plan: BackupPlan }) {
  const t = useT();
  const figures = [
    { label: t('backup.save.jobs'), value: plan.jobCount.toLocaleString('en') },
    { label: t('backup.save.photos'), value: plan.photoCount.toLocaleString('en') },
    { label: t('backup.save.size'), value: formatBytes(totalOf(plan.parts.flat()).byteSize) },
  ];
  return (
    <View style={layout.wrap}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.tile}>
          <Txt variant="tag" color={palette.mutedInk}>
            {label}
          </Txt>
          <Txt variant="heading">{value}</Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.well,
  },
});
