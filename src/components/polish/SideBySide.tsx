import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { cardSurface } from '@/components/common/Card';
import { layout } from '@/components/common/layout';
import { Txt } from '@/components/common/Txt';
import { palette, space, tones, type Tone } from '@/constants/theme';
import { useT } from '@/hooks/useT';

/** With text larger than this, a column would hold only a few characters a line. */
const LARGEST_SCALE_ABREAST = 1.5;

const useAbreast = () => useWindowDimensions().fontScale <= LARGEST_SCALE_ABREAST;

function Side({ title, tone, children }: { title: string; tone: Tone; children: ReactNode }) {
  const { ink, tint } = tones[tone];
  return (
    <View role="region" aria-label={title} style={useAbreast() && layout.fill}>
      <Txt
        variant="label"
        role="heading"
        aria-level={2}
        color={ink}
        style={[styles.padded, { backgroundColor: tint }]}
      >
        {title}
      </Txt>
      <View style={styles.padded}>{children}</View>
    </View>
  );
}

export function SideBySide({ draft, result }: { draft: ReactNode; result: ReactNode }) {
  const t = useT();
  return (
    <View style={[cardSurface, styles.card, useAbreast() && styles.abreast]}>
      <Side title={t('polish.draft')} tone="slate">
        {draft}
      </Side>
      <View style={styles.divider} />
      <Side title={t('polish.result')} tone="steel">
        {result}
      </Side>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 200, overflow: 'hidden' },
  abreast: { flexDirection: 'row' },
  divider: { width: 1, backgroundColor: palette.line },
  padded: { padding: space.sm + space.xs },
});
