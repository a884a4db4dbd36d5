import { useRouter } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { tick } from '@/components/common/haptics';
import { ProPill } from '@/components/common/ProPill';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { usePro } from '@/hooks/usePro';
import { useT } from '@/hooks/useT';
import { layoutInForce, LAYOUTS, layouts } from '@/report/layouts';
import type { Layout } from '@/types/job';
import { LayoutPicture } from './LayoutPicture';

/** Below this width, at normal text size, four names no longer fit in a row. */
const FOUR_ACROSS_WIDTH = 350;

interface LayoutPickerProps {
  value: Layout;
  onChange(layout: Layout): unknown;
}

/** A free user who picks a Pro layout is taken to the store. */
export function LayoutPicker({ value, onChange }: LayoutPickerProps) {
  const t = useT();
  const { language } = useLocale();
  const pro = usePro();
  const router = useRouter();
  const { width, fontScale } = useWindowDimensions();
  const narrow = width / fontScale < FOUR_ACROSS_WIDTH;

  function choose(layout: Layout) {
    tick();
    if (layoutInForce(layout, pro) === layout) onChange(layout);
    else router.push('/store');
  }
  return (
    <View role="radiogroup" aria-label={t('preview.layout')} style={styles.row}>
      {LAYOUTS.map((layout) => (
        <Tappable
          key={layout}
          role="radio"
          aria-checked={layout === value}
          style={[styles.choice, narrow && styles.twoAcross, layout === value && styles.chosen]}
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: space.md, paddingTop: space.sm },
  choice: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.md + 2,
    paddingBottom: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  twoAcross: { flexBasis: '45%' },
  chosen: { borderColor: palette.steel, backgroundColor: palette.steelTint },
  badge: { position: 'absolute', top: -12 },
});
