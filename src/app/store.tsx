import { useLocalSearchParams } from 'expo-router';
import { CardSkeleton } from '@/components/common/CardSkeleton';
import { Loaded } from '@/components/common/Loaded';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Txt } from '@/components/common/Txt';
import { BalanceCard } from '@/components/store/BalanceCard';
import { PackList } from '@/components/store/PackList';
import { ProCard } from '@/components/store/ProCard';
import { RestoreButton } from '@/components/store/RestoreButton';
import { palette } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { useStore } from '@/hooks/useStore';
import { useT } from '@/hooks/useT';

export default function StoreScreen() {
  const t = useT();
  const online = useOnline();
  const { products, buy, buying, notice } = useStore();
  const proFirst = useLocalSearchParams().first === 'pro';

  return (
    <Screen title={t('store.title')} footer={notice && <Notice {...notice} />}>
      {!online && <Notice tone="amber" icon="cloud-offline" message={t('store.errors.offline')} />}
      {!proFirst && <BalanceCard />}
      <Loaded query={products} skeleton={<CardSkeleton count={4} pictureSize={36} />}>
        {(onSale) => {
          const offer = { products: onSale, buying, onBuy: buy };
          return (
            <>
              {proFirst && <ProCard {...offer} />}
              {proFirst && <BalanceCard />}
              <PackList {...offer} />
              {!proFirst && <ProCard {...offer} />}
            </>
          );
        }}
      </Loaded>
      <RestoreButton />
      <Txt variant="detail" color={palette.muted} centered>
        {t('store.restoreHint')}
      </Txt>
    </Screen>
  );
}
