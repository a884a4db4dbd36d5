import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/theme';
import type { Size } from '@/types/document';

/** A dark ground that takes the free space, and tells its children how large it is. */
export function Stage({ children }: { children(size: Size): ReactNode }) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={styles.stage}
      // A covered screen may measure as nothing, and must keep its content.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      <View style={styles.centred}>{size && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: palette.darkroom },
  centred: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});

/** Covers the stage, with its child in the middle. */
export const onStage = styles.centred;
