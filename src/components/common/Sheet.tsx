import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space } from '@/constants/theme';
import { useOverlayState } from '@/contexts/OverlayContext';
import { useAskToDiscard } from '@/hooks/useAsk';
import { useT } from '@/hooks/useT';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Overlays } from './Overlays';
import { Txt } from './Txt';

interface SheetProps {
  title: string;
  /** True while it holds unsaved typing: closing then asks first. */
  dirty?: boolean;
  onClose(): void;
  footer?: ReactNode;
  /** False when the body is a list that scrolls by itself: the sheet then takes its full height. */
  scroll?: boolean;
  children: ReactNode;
}

const RISING = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 80 }] } },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

/**
 * A bottom sheet, open for as long as it is rendered. To open a second one over it, render that inside it.
 * Never close both at once: iOS dismisses only the upper, and the lower then blocks every touch.
 */
export function Sheet({ title, dirty, onClose, footer, scroll = true, children }: SheetProps) {
  const t = useT();
  const askToDiscard = useAskToDiscard();
  const { question } = useOverlayState();
  const { top, bottom } = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const close = async () => {
    if (question) question.answer(false);
    else if (!dirty || (await askToDiscard())) onClose();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Overlays>
          <KeyboardAvoidingView behavior="padding" style={layout.fill}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              style={[layout.fill, { minHeight: top + space.lg }]}
              onPress={close}
            />
            <Animated.View
              style={[
                layout.readable,
                styles.sheet,
                !scroll && styles.tall,
                { paddingBottom: bottom },
                !reducedMotion && RISING,
              ]}
            >
              <View style={styles.header}>
                <Txt variant="title" role="heading" style={layout.fill}>
                  {title}
                </Txt>
                <IconButton icon="close" label={t('common.close')} onPress={close} />
              </View>
              {scroll ? (
                <FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>
              ) : (
                <View style={layout.fill}>{children}</View>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </Animated.View>
          </KeyboardAvoidingView>
        </Overlays>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  tall: { height: '85%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  body: { padding: space.md, gap: space.md },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: 12,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
});
