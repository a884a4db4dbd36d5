import { countCharacters } from '@tsuzuri/contract';
import { use, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';
import { palette, radius, space, textStyles, TOUCH_SIZE } from '@/constants/theme';
import { KeepInViewContext } from './FormScroll';
import { Icon, type IconName } from './Icon';
import { Labelled, type LabelledProps } from './Labelled';
import { Txt } from './Txt';

// No `maxLength`: it breaks kana conversion on iOS.
export interface FieldProps extends LabelledProps, Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
  value: string;
  icon?: IconName;
  /** Shows a counter. Typing may pass it; saving is what checks. */
  limit?: number;
  /** Inside the box, after the text. */
  trailing?: ReactNode;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  aside,
  icon,
  limit,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const [focused, setFocused] = useState(false);
  const box = useRef<View>(null);
  const keepInView = use(KeepInViewContext);
  const counter = limit === undefined ? aside : <Counter text={input.value} limit={limit} typing={focused} />;
  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error} aside={counter}>
      <View ref={box} style={[fieldBox, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color={palette.mutedInk} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.placeholder}
          maxFontSizeMultiplier={2}
          // iOS leaves a box that can scroll by itself under the keyboard. This one grows with its text.
          scrollEnabled={input.multiline ? false : undefined}
          style={[styles.input, input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            keepInView?.(box.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            keepInView?.(null);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
    </Labelled>
  );
}

function Counter({ text, limit, typing }: { text: string; limit: number; typing: boolean }) {
  const count = countCharacters(text.trim());
  if (!typing && count <= limit) return null;
  return (
    <Txt variant="tag" color={count > limit ? palette.redInk : palette.muted}>
      {count} / {limit}
    </Txt>
  );
}

/** For a control that should look like a field. */
export const fieldBox: ViewStyle = {
  minHeight: TOUCH_SIZE + 3,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  paddingLeft: 12,
  borderRadius: radius.md,
  borderWidth: 1.5,
  borderColor: palette.line,
  backgroundColor: palette.well,
};

const styles = StyleSheet.create({
  focused: { borderColor: palette.steel, backgroundColor: palette.card },
  invalid: { borderColor: palette.redInk },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingRight: 12,
    fontSize: textStyles.body.fontSize,
    color: palette.ink,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    paddingVertical: 12,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
});
