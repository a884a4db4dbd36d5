import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radius, space, TOUCH_SIZE } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

export const buttonLooks = {
  solid: { fill: palette.steel, ink: palette.onSolid },
  tinted: { fill: palette.steelTint, ink: palette.steelInk },
  neutral: { fill: palette.well, ink: palette.ink },
  plain: { fill: 'transparent', ink: palette.steelInk },
  danger: { fill: palette.redTint, ink: palette.redInk },
  dark: { fill: palette.darkroomControl, ink: palette.onSolid },
};
export type ButtonVariant = keyof typeof buttonLooks;

interface ButtonProps extends TappableProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
  /** Puts the icon above the label, for a bar of three. */
  stacked?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'solid',
  busy,
  stacked,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const { fill, ink } = buttonLooks[variant];
  return (
    <Tappable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, stacked && styles.stacked, { backgroundColor: fill }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Txt
        variant={stacked ? 'tag' : 'label'}
        color={ink}
        centered
        maxFontSizeMultiplier={stacked ? 1.3 : 2}
        style={styles.label}
      >
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  stacked: { flexDirection: 'column', gap: 2, paddingHorizontal: space.xs },
  label: { flexShrink: 1, fontWeight: '700' },
});
