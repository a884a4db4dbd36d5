import { StyleSheet } from 'react-native';
import { palette, radius, space, TOUCH_SIZE } from '@/constants/theme';
import { tick } from './haptics';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

interface ChipProps extends TappableProps {
  label: string;
  icon?: IconName;
  /** Given, the chip is one of a set of choices. Left out, it is a plain button. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, onPress, style, ...rest }: ChipProps) {
  const ink = selected ? palette.steelInk : palette.ink;
  const choose = () => {
    tick();
    onPress?.();
  };
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={choose}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Txt variant="label" color={ink} numberOfLines={2} style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.steel, backgroundColor: palette.steelTint },
  label: { flexShrink: 1 },
});
