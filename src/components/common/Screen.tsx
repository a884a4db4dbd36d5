import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space } from '@/constants/theme';
import { FormScroll } from './FormScroll';
import { layout } from './layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** False when the body is a list that scrolls by itself: it then gets the whole height and no padding. */
  scroll?: boolean;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ scroll = true, footer, children, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const homeBar = header.tab ? 0 : insets.bottom;
  const belowBody = footer ? 0 : homeBar;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <ScreenHeader {...header} />
      {scroll ? (
        <FormScroll
          contentContainerStyle={[layout.readable, styles.body, { paddingBottom: space.xl + belowBody }]}
        >
          {children}
        </FormScroll>
      ) : (
        <View style={[layout.fill, layout.readable, { paddingBottom: belowBody }]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footerBar, { paddingBottom: homeBar }]}>
          <View style={[layout.readable, styles.footer]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  body: { flexGrow: 1, padding: space.md, gap: space.md },
  footerBar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.line },
  footer: { paddingHorizontal: space.md, paddingVertical: 12, gap: space.sm },
});
