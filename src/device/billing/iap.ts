import type * as ExpoIap from 'expo-iap';
import type { NoSale, StoreFront, StorePurchase } from '@/services/ports/paid';
import { AppError } from '@/utils/errors';

/** The part of expo-iap that the app uses. */
export type Iap = Pick<
  typeof ExpoIap,
  | 'initConnection'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'finishTransaction'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
  | 'getAvailablePurchases'
  | 'getAllTransactionsIOS'
  | 'getPendingTransactionsIOS'
  | 'syncIOS'
>;

const NO_SALES = new Map<unknown, NoSale>([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
] satisfies [`${ExpoIap.ErrorCode}`, NoSale][]);

/** Connects each time, since Play drops its connection and connecting again is harmless. */
export async function connected<Result>(iap: Iap, work: () => Promise<Result>): Promise<Result> {
  try {
    await iap.initConnection();
    return await work();
  } catch (cause) {
    throw new AppError('store.errors.storeUnreachable', {}, { cause });
  }
}

export function toStorePurchase(iap: Iap, purchase: ExpoIap.Purchase, finished: boolean): StorePurchase {
  const paidState = finished ? 'finished' : 'unfinished';
  return {
    sku: purchase.productId,
    receipt: purchase.purchaseToken ?? '',
    purchasedAt: purchase.transactionDate,
    state: purchase.purchaseState === 'pending' ? 'pending' : paidState,
    // On Play this acknowledges without consuming. StoreKit has only one way to finish.
    finish: () => iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

/** Shows the store's payment sheet. Its answer may come as an event, as the call's result, or as both. */
export async function requestSale(iap: Iap, sku: string): Promise<StorePurchase | NoSale> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise((resolve) => {
      const sold = (purchase?: ExpoIap.Purchase | null) => {
        if (purchase?.productId === sku) resolve(toStorePurchase(iap, purchase, false));
      };
      const failed = ({ code }: { code?: string }) => resolve(NO_SALES.get(code) ?? 'refused');
      subscriptions.push(iap.purchaseUpdatedListener(sold), iap.purchaseErrorListener(failed));
      iap
        .requestPurchase({ type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } })
        .then((result) => [result].flat().forEach(sold), failed);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

export const commonFront = (iap: Iap): Pick<StoreFront, 'prices' | 'onPurchase'> => ({
  prices: (skus) =>
    connected(iap, async () => {
      const products = (await iap.fetchProducts({ skus, type: 'in-app' })) ?? [];
      return products.map(({ id, displayPrice }) => ({ sku: id, price: displayPrice }));
    }),
  onPurchase(listener) {
    const subscription = iap.purchaseUpdatedListener(() => listener());
    return () => subscription.remove();
  },
});
