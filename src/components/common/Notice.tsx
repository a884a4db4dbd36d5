import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Txt } from './Txt';

const ICONS: Record<Tone, IconName> = {
  steel: 'information-circle',
  slate: 'information-circle',
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Under the message, such as a button. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'steel', icon, children }: NoticeProps) {
  const { ink, tint } = tones[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.box, { backgroundColor: tint }]}
    >
      <View style={styles.line}>
        <Icon name={icon ?? ICONS[tone]} size={20} color={ink} />
        <Txt variant="detail" color={ink} style={layout.fill}>
          {message}
        </Txt>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: 12, gap: space.sm, borderRadius: radius.md },
  line: { flexDirection: 'row', gap: space.sm },
});
