import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, TOUCH_SIZE, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Beside the title, such as a Pro pill. */
  badge?: ReactNode;
  /** Takes the place of the chevron that a tappable row has. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({ title, detail, icon, tone, badge, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
      <View style={layout.fill}>
        <View style={layout.row}>
          <Txt variant="label" color={tone === 'red' ? palette.redInk : palette.ink} style={styles.title}>
            {title}
          </Txt>
          {badge}
        </View>
        {!!detail && (
          <Txt variant="detail" color={palette.muted}>
            {detail}
          </Txt>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color={palette.muted} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable style={styles.row} onPress={onPress}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  icon: { alignSelf: 'flex-start', marginTop: 6 },
  title: { flexShrink: 1 },
});
