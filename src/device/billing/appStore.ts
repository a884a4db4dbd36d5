import type { StoreFront } from '@/services/ports/paid';
import { commonFront, connected, requestSale, toStorePurchase, type Iap } from './iap';

export const createAppStore = (iap: Iap): StoreFront => ({
  ...commonFront(iap),
  name: 'apple',
  purchases: (options) =>
    connected(iap, async () => {
      if (options?.refresh) await iap.syncIOS();
      const unfinished = await iap.getPendingTransactionsIOS();
      const history = await iap.getAllTransactionsIOS();
      const finished = history.filter(({ id }) => !unfinished.some((purchase) => purchase.id === id));
      return [
        ...finished.map((purchase) => toStorePurchase(iap, purchase, true)),
        ...unfinished.map((purchase) => toStorePurchase(iap, purchase, false)),
      ];
    }),
  sell: (productId) => connected(iap, () => requestSale(iap, productId)),
});
