import { StyleSheet } from 'react-native';
import { radius, TOUCH_SIZE } from '@/constants/theme';
import { buttonLooks, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  /** Read aloud in place of the icon. */
  label: string;
  variant?: ButtonVariant;
}

export function IconButton({ icon, label, variant = 'neutral', style, ...rest }: IconButtonProps) {
  const { fill, ink } = buttonLooks[variant];
  return (
    <Tappable aria-label={label} style={[styles.square, { backgroundColor: fill }, style]} {...rest}>
      <Icon name={icon} color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  square: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
