import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/theme';
import { layout } from './layout';
import { Txt } from './Txt';

export interface LabelledProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** At the end of the label's row, such as a counter or a Pro pill. */
  aside?: ReactNode;
}

/** A label over a control, and its error or hint under it. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  aside,
  children,
}: LabelledProps & { children: ReactNode }) {
  return (
    <View style={styles.group}>
      {!hideLabel && (
        <View style={layout.row}>
          <Txt variant="label" color={palette.mutedInk} style={layout.fill}>
            {label}
          </Txt>
          {aside}
        </View>
      )}
      {children}
      {!!error && (
        <Txt variant="detail" color={palette.redInk} role="alert">
          {error}
        </Txt>
      )}
      {!error && !!hint && (
        <Txt variant="detail" color={palette.muted}>
          {hint}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
