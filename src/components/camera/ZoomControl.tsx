import type { Dispatch, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { IconButton } from '@/components/common/IconButton';
import { space } from '@/constants/theme';
import { useT } from '@/hooks/useT';

// Of the camera's whole range. A power of two, so that the steps add up to exactly 0 and 1.
const STEP = 1 / 8;
const RANGE_PER_DOUBLING = 0.2;

/** A pinch anywhere on the viewfinder, and two buttons for when one hand is busy. */
export function ZoomControl({
  zoom,
  onChange,
}: {
  zoom: number;
  onChange: Dispatch<SetStateAction<number>>;
}) {
  const t = useT();
  const zoomBy = (change: number) => onChange((last) => clamp(last + change, 0, 1));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomBy(Math.log2(scaleChange || 1) * RANGE_PER_DOUBLING));
  return (
    <>
      <GestureDetector gesture={pinch}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <View style={styles.buttons}>
        {zoom > 0 && (
          <IconButton
            variant="dark"
            icon="remove"
            label={t('camera.zoomOut')}
            onPress={() => zoomBy(-STEP)}
          />
        )}
        <IconButton
          variant="dark"
          icon={zoom > 0 ? 'add' : 'search'}
          label={t('camera.zoomIn')}
          disabled={zoom === 1}
          onPress={() => zoomBy(STEP)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: space.md, bottom: space.sm, flexDirection: 'row', gap: space.sm },
});
