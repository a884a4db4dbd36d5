import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { layout } from '@/components/common/layout';
import { Pill } from '@/components/common/Pill';
import { Txt } from '@/components/common/Txt';
import { palette, space } from '@/constants/theme';
import { usePro } from '@/hooks/usePro';
import { useT } from '@/hooks/useT';
import type { OfferProps } from './offer';

const BENEFITS = ['cover', 'layouts', 'summary', 'monthly', 'clients'] as const;

export function ProCard({ products, buying, onBuy }: OfferProps) {
  const t = useT();
  const pro = usePro();
  const price = products.find(({ id }) => id === 'pro')?.price;
  return (
    <Card
      title={t('common.pro')}
      icon="ribbon-outline"
      tone="amber"
      action={pro && <Pill label={t('store.pro.unlocked')} tone="green" icon="checkmark" />}
    >
      <Txt variant="detail" color={palette.muted}>
        {t('store.pro.hint')}
      </Txt>
      <View role="list" style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} role="listitem" style={styles.benefit}>
            <Icon name="checkmark-circle" size={20} color={palette.greenInk} />
            <Txt variant="detail" style={layout.fill}>
              {t(`store.pro.${benefit}`)}
            </Txt>
          </View>
        ))}
      </View>
      {!pro && !!price && (
        <Button
          label={t('store.pro.unlock', { price })}
          busy={buying === 'pro'}
          disabled={buying !== null}
          onPress={() => onBuy('pro')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: space.sm },
  benefit: { flexDirection: 'row', gap: space.sm },
});
