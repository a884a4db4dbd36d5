import { Skeleton } from 'moti/skeleton';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { palette, radius, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { cardSurface } from './Card';

const SHIMMER = [palette.well, palette.line, palette.well];

function Bone({ width, height }: { width: DimensionValue; height: number }) {
  return <Skeleton colorMode="light" colors={SHIMMER} radius={radius.sm} width={width} height={height} />;
}

interface CardSkeletonProps {
  count?: number;
  pictureSize?: number;
  /** In place of a list that scrolls by itself, and so brings its own margins. */
  padded?: boolean;
}

/** Cards with a picture or an icon of `pictureSize`, and three lines beside it. */
export function CardSkeleton({ count = 3, pictureSize = 48, padded }: CardSkeletonProps) {
  const t = useT();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={[styles.list, padded && styles.padded]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[cardSurface, styles.card]}>
          <Bone width={pictureSize} height={pictureSize} />
          <View style={styles.lines}>
            <Bone width="85%" height={18} />
            <Bone width="60%" height={14} />
            <Bone width="40%" height={14} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  padded: { padding: space.md },
  card: { flexDirection: 'row', gap: 12, padding: space.md },
  lines: { flex: 1, gap: 10 },
});
