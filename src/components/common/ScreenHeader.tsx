import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useT } from '@/hooks/useT';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Txt } from './Txt';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's screen has no back button, and the tab bar keeps it clear of the home bar. */
  tab?: boolean;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, tab, leading, actions }: ScreenHeaderProps) {
  const t = useT();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[layout.readable, styles.content]}>
        {!tab && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
        {leading}
        <View style={layout.fill}>
          <Txt
            variant={tab && !leading ? 'display' : 'title'}
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Txt>
          {!!subtitle && (
            <Txt variant="detail" color={palette.muted} numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Txt>
          )}
        </View>
        {actions && <View style={layout.row}>{actions}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderBottomColor: palette.line },
  content: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
