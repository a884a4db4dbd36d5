import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, shadows, space, type Tone } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Txt } from './Txt';

interface CardProps {
  title?: string;
  icon?: IconName;
  tone?: Tone;
  /** At the end of the title's row: a pill or a button. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, icon, tone, action, style, children }: CardProps) {
  return (
    <View style={[cardSurface, styles.card, style]}>
      {!!title && (
        <View style={styles.titleRow}>
          {icon && <IconTile icon={icon} tone={tone} />}
          <Txt variant="heading" role="heading" aria-level={2} style={layout.fill}>
            {title}
          </Txt>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

/** For a card that is itself a button. */
export const cardSurface: ViewStyle = {
  backgroundColor: palette.card,
  borderRadius: radius.xl,
  borderWidth: 1,
  borderColor: palette.line,
  ...shadows.low,
};

const styles = StyleSheet.create({
  card: { padding: space.md, gap: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
