import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
}

/** The base of every control: a button that shows when it is pressed or disabled. */
export function Tappable({ style, disabled, onPress, ...pressable }: TappableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
