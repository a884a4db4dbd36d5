import { useMutation, useQuery } from '@tanstack/react-query';
import { PRODUCT_CREDITS, type ProductId } from '@tsuzuri/contract';
import { useEffect } from 'react';
import type { Tone } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { Translate } from '@/locales';
import type { PurchaseOutcome } from '@/services/ports/paid';
import { buyProduct } from '@/services/purchases/purchase';
import { syncPurchases } from '@/services/purchases/sync';
import { describeError, isAppError } from '@/utils/errors';
import { useT } from './useT';

interface PurchaseNotice {
  message: string;
  tone: Tone;
}

const NO_SALE_TONES = { cancelled: 'slate', refused: 'red', pending: 'amber' } as const;

function outcomeNotice(t: Translate, outcome: PurchaseOutcome, productId: ProductId): PurchaseNotice {
  if (outcome !== 'purchased')
    return { message: t(`store.outcomes.${outcome}`), tone: NO_SALE_TONES[outcome] };
  const key = productId === 'pro' ? 'store.outcomes.unlocked' : 'store.outcomes.credited';
  return { message: t(key, { count: PRODUCT_CREDITS[productId] }), tone: 'green' };
}

const errorNotice = (t: Translate, error: unknown): PurchaseNotice => ({
  message: describeError(t, error),
  tone: isAppError(error, 'store.errors.notCreditedYet') ? 'amber' : 'red',
});

export function useStore() {
  const t = useT();
  const services = useServices();
  const products = useQuery({
    queryKey: ['products'],
    queryFn: () => services.billing.products(),
    staleTime: 0,
  });
  const { mutate, isPending, data, error, variables } = useMutation({
    mutationFn: (productId: ProductId) => buyProduct(services, productId),
    networkMode: 'always',
  });

  useEffect(() => void syncPurchases(services), [services]);

  return {
    products,
    buy: (productId: ProductId) => mutate(productId),
    buying: isPending ? variables : null,
    notice: error ? errorNotice(t, error) : data && outcomeNotice(t, data, variables),
  };
}
