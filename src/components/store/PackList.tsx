import { PRODUCT_CREDITS } from '@tsuzuri/contract';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { layout } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { Txt } from '@/components/common/Txt';
import { palette } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import type { OfferProps } from './offer';

export function PackList({ products, buying, onBuy }: OfferProps) {
  const t = useT();
  const packs = products.flatMap(({ id, price }) =>
    id === 'pro' ? [] : { id, price, name: t('store.pack', { count: PRODUCT_CREDITS[id] }) },
  );
  return (
    <Card title={t('store.packs')} icon="add-circle-outline">
      {packs.length === 0 && <Notice tone="amber" message={t('store.noProducts')} />}
      {packs.map(({ id, price, name }) => (
        <View key={id} style={layout.row}>
          <View style={layout.fill}>
            <Txt variant="heading">{name}</Txt>
            <Txt variant="detail" color={palette.muted}>
              {t(`store.packHints.${id}`)}
            </Txt>
          </View>
          <Button
            label={price}
            aria-label={t('store.buy', { product: name, price })}
            variant="tinted"
            busy={buying === id}
            disabled={buying !== null}
            style={styles.price}
            onPress={() => onBuy(id)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  price: { minWidth: 96, maxWidth: '55%' },
});
