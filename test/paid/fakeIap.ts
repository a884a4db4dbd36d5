import type { StoreName } from '@tsuzuri/contract';
import type { Product, Purchase } from 'expo-iap';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Iap } from '@/device/billing/iap';
import type { AppleSigner } from './appleSigner';
import type { PlayMock } from './playMock';

interface Sale {
  id: string;
  sku: string;
  token: string;
  order: number;
  pending: boolean;
  finished: boolean;
  /** Consumed or refunded, after which Play no longer lists it. */
  gone: boolean;
}

/**
 * expo-iap for one store account, which outlasts reinstalls. Apple lists every transaction. Play lists only
 * what is unconsumed, and won't sell that again.
 */
export function fakeIap(store: StoreName, { apple, play }: { apple: AppleSigner; play: PlayMock }) {
  const appTransactionId = randomUUID();
  const events = new EventEmitter().setMaxListeners(0);
  const sales: Sale[] = [];
  const state = { answer: 'pay' as 'pay' | 'cancel' | 'decline' | 'payLater', reachable: true };

  const purchaseOf = (sale: Sale) =>
    ({
      id: sale.id,
      productId: sale.sku,
      purchaseToken: sale.token,
      transactionDate: sale.order,
      purchaseState: sale.pending ? 'pending' : 'purchased',
      ...(store === 'apple' && { revocationDateIOS: sale.gone ? Date.now() : null }),
      ...(store === 'google' && { isAcknowledgedAndroid: sale.finished }),
    }) as Purchase;
  const list = (only: StoreName, listed: (sale: Sale) => boolean) => async () => {
    if (store !== only) throw new Error(`Not for ${store}`);
    return sales.filter(listed).map(purchaseOf).reverse();
  };
  const listen = (event: string) => (listener: Parameters<typeof events.on>[1]) => {
    events.on(event, listener);
    return { remove: () => void events.off(event, listener) };
  };
  function fail(code: string): never {
    const error = Object.assign(new Error(code), { code });
    events.emit('failed', error);
    throw error;
  }

  const iap: Iap = {
    initConnection: async () => state.reachable || fail('init-connection'),
    fetchProducts: async ({ skus }) =>
      skus.map((id) => ({ id, displayPrice: `¥${id.length}00` }) as Product).reverse(),
    purchaseUpdatedListener: listen('updated'),
    purchaseErrorListener: listen('failed'),
    getAvailablePurchases: list('google', ({ gone }) => !gone),
    getAllTransactionsIOS: list('apple', ({ pending }) => !pending),
    getPendingTransactionsIOS: list('apple', ({ pending, finished }) => !pending && !finished),
    syncIOS: async () => true,

    async requestPurchase({ request }) {
      const sku = store === 'apple' ? request.apple!.sku : request.google!.skus[0]!;
      const owned = sales.find((sale) => sale.sku === sku && !sale.gone);
      if (owned && store === 'google') fail('already-owned');
      if (state.answer === 'cancel') fail('user-cancelled');
      if (state.answer === 'decline') fail('billing-unavailable');
      if (owned && !owned.pending && sku === 'pro') return purchaseOf(owned);

      const id = randomUUID();
      const pending = state.answer === 'payLater';
      const token =
        store === 'apple'
          ? apple.transaction(sku, { transactionId: id, appTransactionId })
          : play.sell(sku, { purchaseState: pending ? 2 : 0 });
      const sale = { id, sku, token, pending, order: sales.length, finished: false, gone: false };
      sales.push(sale);
      if (pending && store === 'apple') fail('deferred-payment');
      if (store === 'apple') return purchaseOf(sale);
      setImmediate(() => events.emit('updated', purchaseOf(sale)));
      return [];
    },

    async finishTransaction({ purchase, isConsumable }) {
      const sale = sales.find(({ id }) => id === purchase.id)!;
      if (sale.pending) throw new Error('A pending purchase cannot be finished');
      sale.finished = true;
      if (store === 'google' && isConsumable) sale.gone = true;
    },
  };

  return {
    iap,
    state,
    sales,
    /** The app has been closed, so nothing listens any more. */
    disconnect: () => void events.removeAllListeners(),
    completePayment(sale: Sale) {
      sale.pending = false;
      if (store === 'google') play.completePayment(sale.token);
      events.emit('updated', purchaseOf(sale));
    },
  };
}
