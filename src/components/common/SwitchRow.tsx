import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, shadows } from '@/constants/theme';
import { tick } from './haptics';
import { ListRow } from './ListRow';
import { Tappable } from './Tappable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  badge?: ReactNode;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the switch, since the system's own is too small for a gloved thumb. */
export function SwitchRow({ label, detail, badge, value, onChange }: SwitchRowProps) {
  const flip = () => {
    tick();
    onChange(!value);
  };
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.knob} />
    </View>
  );
  return (
    <Tappable role="switch" aria-checked={value} aria-label={label} accessibilityHint={detail} onPress={flip}>
      <ListRow title={label} detail={detail} badge={badge} trailing={track} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radius.round, backgroundColor: palette.faint },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.steel },
  knob: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: palette.card, ...shadows.low },
});
