import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Stage } from '@/components/photos/Stage';
import { palette } from '@/constants/theme';

const TALLEST_SENSOR = 4 / 3;

/** No taller than the live picture, so that the buttons laid over it never straddle its edge. */
export function CameraStage(stage: ComponentProps<typeof Stage>) {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.room}>
      <View style={[layout.fill, { maxHeight: width * TALLEST_SENSOR }]}>
        <Stage {...stage} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'center', backgroundColor: palette.darkroom },
});
