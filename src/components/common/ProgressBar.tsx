import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { Button } from './Button';
import { layout } from './layout';
import { Txt } from './Txt';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel?: () => void;
}

export function ProgressBar({ label, fraction, onCancel }: ProgressBarProps) {
  const t = useT();
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.group}>
      <View style={layout.row}>
        <Txt variant="label" style={layout.fill}>
          {label}
        </Txt>
        <Txt variant="label" color={palette.muted}>
          {percent}%
        </Txt>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      {onCancel && <Button label={t('common.cancel')} variant="neutral" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  track: { height: 8, borderRadius: radius.round, backgroundColor: palette.line, overflow: 'hidden' },
  done: { height: '100%', borderRadius: radius.round, backgroundColor: palette.steel },
});
