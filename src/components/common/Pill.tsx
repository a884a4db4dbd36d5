import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  dot?: boolean;
}

export function Pill({ label, tone = 'slate', icon, dot }: PillProps) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {dot && <View style={[styles.dot, { backgroundColor: ink }]} />}
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Txt variant="tag" color={ink} style={styles.label}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  dot: { width: 7, height: 7, borderRadius: radius.round },
  label: { flexShrink: 1 },
});
