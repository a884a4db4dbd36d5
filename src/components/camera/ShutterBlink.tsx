import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { palette } from '@/constants/theme';

/** Darkens the viewfinder for a moment at each press, for a site too loud to hear the shutter. */
export function ShutterBlink({ presses }: { presses: number }) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    if (presses > 0)
      opacity.set(withSequence(withTiming(0.8, { duration: 40 }), withTiming(0, { duration: 160 })));
  }, [presses, opacity]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.curtain, fading]} />;
}

const styles = StyleSheet.create({
  curtain: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: palette.darkroom },
});
