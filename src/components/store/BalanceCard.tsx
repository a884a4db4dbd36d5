import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/common/IconTile';
import { layout } from '@/components/common/layout';
import { Txt } from '@/components/common/Txt';
import { palette, radius, shadows, space } from '@/constants/theme';
import { useCredits } from '@/hooks/useCredits';
import { useT } from '@/hooks/useT';

export function BalanceCard() {
  const t = useT();
  const credits = useCredits();
  return (
    <View style={styles.card}>
      <View accessible role="group" aria-label={`${t('store.credits')} ${credits ?? ''}`} style={layout.row}>
        <IconTile icon="sparkles" size={40} />
        <Txt variant="heading" color={palette.onSolid} style={layout.fill}>
          {t('store.credits')}
        </Txt>
        <Txt variant="display" color={palette.onSolid} style={styles.figure}>
          {credits}
        </Txt>
      </View>
      <Txt variant="detail" color={palette.steelTint}>
        {t('store.creditsHint')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.xl,
    backgroundColor: palette.steelInk,
    ...shadows.medium,
  },
  figure: { fontSize: 36, lineHeight: 44 },
});
