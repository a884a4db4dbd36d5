import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { tick } from '@/components/common/haptics';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, radius, space, TOUCH_SIZE } from '@/constants/theme';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { sectionLabel } from '@/report/jobLabels';
import { photosBySection } from '@/report/photoSections';

interface SectionSelectorProps {
  job: JobPhotos;
  value: string;
  onChange(key: string): void;
}

export function SectionSelector({ job, value, onChange }: SectionSelectorProps) {
  const t = useT();
  const { language } = useLocale();
  const row = useRef<ScrollView>(null);
  const lefts = useRef(new Map<string, number>());

  // Part of the section before it stays in sight, which shows that the row scrolls.
  const reveal = (key: string, animated: boolean) =>
    row.current?.scrollTo({ x: Math.max(0, (lefts.current.get(key) ?? 0) - TOUCH_SIZE), animated });
  function place(key: string, left: number) {
    lefts.current.set(key, left);
    if (key === value) reveal(key, false);
  }
  function choose(key: string) {
    tick();
    reveal(key, true);
    onChange(key);
  }

  return (
    <View role="radiogroup" aria-label={t('photos.section')}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {photosBySection(job, job.photos).map(({ section, photos }) => {
          const selected = section.key === value;
          const label = sectionLabel(section, language);
          return (
            <Tappable
              key={section.key}
              role="radio"
              aria-checked={selected}
              aria-label={`${label}, ${t('photos.count', { count: photos.length })}`}
              style={[styles.chip, selected && styles.selected]}
              onLayout={({ nativeEvent }) => place(section.key, nativeEvent.layout.x)}
              onPress={() => choose(section.key)}
            >
              <Txt
                variant="label"
                color={selected ? palette.ink : palette.onSolid}
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </Txt>
              <View style={[styles.count, selected && styles.selectedCount]}>
                <Txt variant="tag" color={palette.onSolid} centered maxFontSizeMultiplier={1.4}>
                  {photos.length}
                </Txt>
              </View>
            </Tappable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.md },
  chip: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 18,
    paddingRight: 12,
    borderRadius: radius.round,
    backgroundColor: palette.darkroomControl,
  },
  selected: { backgroundColor: palette.card },
  count: {
    minWidth: 24,
    paddingHorizontal: space.xs,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: palette.darkroom,
  },
  selectedCount: { backgroundColor: palette.steel },
});
