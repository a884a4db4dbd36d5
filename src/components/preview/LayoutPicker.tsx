import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { tick } from '@/components/common/haptics';
import { ProPill } from '@/components/common/ProPill';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { usePro } from '@/hooks/usePro';
import { useSeePro } from '@/hooks/useSeePro';
import { useT } from '@/hooks/useT';
import { layoutInForce, LAYOUTS, layouts } from '@/report/layouts';
import type { Layout } from '@/types/job';
import { LayoutPicture } from './LayoutPicture';

/** Four fit the narrowest phone, at normal text size. Any more scroll. */
const CHOICE_WIDTH = 69;

interface LayoutPickerProps {
  value: Layout;
  onChange(layout: Layout): unknown;
}

/** A free user who picks a Pro layout is taken to the store. */
export function LayoutPicker({ value, onChange }: LayoutPickerProps) {
  const t = useT();
  const { language } = useLocale();
  const pro = usePro();
  const seePro = useSeePro();
  const width = CHOICE_WIDTH * useWindowDimensions().fontScale;

  function choose(layout: Layout) {
    tick();
    if (layoutInForce(layout, pro) === layout) onChange(layout);
    else seePro();
  }
  return (
    <View role="radiogroup" aria-label={t('preview.layout')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {LAYOUTS.map((layout) => (
          <Tappable
            key={layout}
            role="radio"
            aria-checked={layout === value}
            style={[styles.choice, { width }, !pro && styles.underBadge, layout === value && styles.chosen]}
            onPress={() => choose(layout)}
          >
            <LayoutPicture {...layouts[layout].picture} />
            <Txt variant="tag" centered color={layout === value ? palette.steelInk : palette.ink}>
              {layouts[layout].name[language]}
            </Txt>
            {layouts[layout].needsPro && (
              <View style={styles.badge}>
                <ProPill />
              </View>
            )}
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: space.xs },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  underBadge: { marginTop: 12, paddingTop: space.md + 2 },
  chosen: { borderColor: palette.steel, backgroundColor: palette.steelTint },
  badge: { position: 'absolute', top: -12 },
});
