import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { layout } from '@/components/common/layout';
import { Txt } from '@/components/common/Txt';
import { palette, radius } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import type { StorageUsage } from '@/services/storage/usage';
import { formatBytes } from '@/utils/bytes';

const SHARES = [
  { kind: 'photos', backgroundColor: palette.steel },
  { kind: 'records', backgroundColor: palette.greenInk },
  { kind: 'caches', backgroundColor: palette.faint },
] as const;

export function UsageCard({ usage: { bytes, photoCount } }: { usage: StorageUsage }) {
  const t = useT();
  return (
    <Card title={t('storage.used')} icon="server-outline">
      <Txt variant="display">{formatBytes(bytes.photos + bytes.records + bytes.caches)}</Txt>
      <View aria-hidden style={styles.bar}>
        {SHARES.filter(({ kind }) => bytes[kind] > 0).map(({ kind, backgroundColor }) => (
          <View key={kind} style={[styles.share, { backgroundColor, flexGrow: bytes[kind] }]} />
        ))}
      </View>
      {SHARES.map(({ kind, backgroundColor }) => (
        <View key={kind} accessible style={layout.row}>
          <View style={[styles.key, { backgroundColor }]} />
          <Txt style={layout.fill}>{t(`storage.${kind}`, { count: photoCount })}</Txt>
          <Txt variant="label">{formatBytes(bytes[kind])}</Txt>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 16,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: palette.well,
  },
  share: { minWidth: 4 },
  key: { width: 12, height: 12, borderRadius: radius.round },
});
