import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/types/document';

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;
/** A swipe turns the page once it would coast this far across it. */
const TURNING_FRACTION = 0.3;
const COAST_SECONDS = 0.15;
const AT_REST = { scale: 1, x: 0, y: 0 };

interface Pages {
  index: number;
  count: number;
  frame: Size;
  /** The current photo's size in the frame, before zooming. */
  shown: Size;
  onTurn(index: number): void;
}

/** One finger turns the page, or moves a zoomed photo. Two fingers or a double tap zoom. */
export function useSwipeAndZoom({ index, count, frame, shown, onTurn }: Pages) {
  const position = useSharedValue(index);
  const view = useSharedValue(AT_REST);
  useEffect(() => {
    position.set(Math.abs(position.get() - index) > 1 ? index : withTiming(index));
    view.set(AT_REST);
  }, [index, shown.width, position, view]);

  const within = (scale: number, x: number, y: number) => {
    'worklet';
    const slackX = Math.max(0, shown.width * scale - frame.width) / 2;
    const slackY = Math.max(0, shown.height * scale - frame.height) / 2;
    return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
  };
  /** Keeps what is under the fingers where it is. */
  const zoomedAt = (wanted: number, focusX: number, focusY: number) => {
    'worklet';
    const { scale, x, y } = view.get();
    const next = clamp(wanted, 1, MAX_ZOOM);
    const fromCentreX = focusX - frame.width / 2;
    const fromCentreY = focusY - frame.height / 2;
    const growth = next / scale;
    return within(next, fromCentreX - (fromCentreX - x) * growth, fromCentreY - (fromCentreY - y) * growth);
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    view.set(zoomedAt(view.get().scale * scaleChange, focalX, focalY));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      'worklet';
      view.set(withTiming(zoomedAt(view.get().scale > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y)));
    });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      const { scale, x, y } = view.get();
      if (scale > 1) view.set(within(scale, x + changeX, y + changeY));
      else if (numberOfPointers === 1)
        position.set(clamp(position.get() - changeX / frame.width, -0.15, count - 0.85));
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      const dragged = position.get() - index;
      const reach = dragged - (velocityX * COAST_SECONDS) / frame.width;
      const turns = dragged !== 0 && view.get().scale === 1 && Math.abs(reach) > TURNING_FRACTION;
      const next = clamp(index + (turns ? Math.sign(reach) : 0), 0, count - 1);
      position.set(withTiming(next));
      if (next !== index) scheduleOnRN(onTurn, next);
    });

  const stripStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * frame.width }] }));
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: Gesture.Simultaneous(pinch, doubleTap, drag), stripStyle, zoomStyle };
}
