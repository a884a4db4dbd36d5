import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';

export function StepDots({ step, total }: { step: number; total: number }) {
  const t = useT();
  return (
    <View accessible role="img" aria-label={t('firstRun.step', { step, total })} style={styles.dots}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.dot, index + 1 === step && styles.current]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, marginBottom: space.md },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: palette.line },
  current: { width: 24, backgroundColor: palette.steel },
});
