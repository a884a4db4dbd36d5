import { createContext, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '@/constants/theme';

/** Room under a field for its error or hint. */
const CLEARANCE = space.xl;

/** A field hands over its box while it is typed in, and null afterwards. */
export const KeepInViewContext = createContext<((field: View | null) => void) | null>(null);

/** Brings the field that is being typed in back into view when the keyboard takes its room. iOS doesn't. */
export function FormScroll({
  ref,
  onLayout,
  onScroll,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroll = useRef<ScrollView>(null);
  const typedIn = useRef<View>(null);
  const offset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current, []);

  function keepInView(field: View | null) {
    typedIn.current = field;
    field?.measureInWindow((_left, top, _width, height) =>
      scroll.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _frameWidth, frameHeight) => {
        const hidden = top + height + CLEARANCE - (frameTop + frameHeight);
        const distance = Math.min(hidden, top - frameTop);
        if (distance > 0) scroll.current?.scrollTo({ y: offset.current + distance, animated: false });
      }),
    );
  }

  return (
    <KeepInViewContext value={keepInView}>
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...props}
        onLayout={(event) => {
          onLayout?.(event);
          keepInView(typedIn.current);
        }}
        onScroll={(event) => {
          onScroll?.(event);
          offset.current = event.nativeEvent.contentOffset.y;
        }}
      />
    </KeepInViewContext>
  );
}
