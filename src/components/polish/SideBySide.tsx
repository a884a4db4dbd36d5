import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface } from '@/components/common/Card';
import { layout } from '@/components/common/layout';
import { Txt } from '@/components/common/Txt';
import { palette, space, tones, type Tone } from '@/constants/theme';
import { useT } from '@/hooks/useT';

function Side({ title, tone, children }: { title: string; tone: Tone; children: ReactNode }) {
  const { ink, tint } = tones[tone];
  return (
    <View role="region" aria-label={title} style={layout.fill}>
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
    <View style={[cardSurface, styles.card]}>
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
  card: { flexDirection: 'row', minHeight: 200, overflow: 'hidden' },
  divider: { width: 1, backgroundColor: palette.line },
  padded: { padding: space.sm + space.xs },
});
