import type { Purchase } from 'expo-iap';
import type { StoreFront } from '@/services/ports/paid';
import { commonFront, connected, requestSale, toStorePurchase, type Iap } from './iap';

const isRevoked = (purchase: Purchase) => 'revocationDateIOS' in purchase && !!purchase.revocationDateIOS;

export const createAppStore = (iap: Iap): StoreFront => ({
  ...commonFront(iap),
  name: 'apple',
  purchases: (options) =>
    connected(iap, async () => {
      if (options?.refresh) await iap.syncIOS();
      const unfinished = await iap.getPendingTransactionsIOS();
      const history = (await iap.getAllTransactionsIOS()).filter((purchase) => !isRevoked(purchase));
      const finished = history.filter(({ id }) => !unfinished.some((purchase) => purchase.id === id));
      return [
        ...finished.map((purchase) => toStorePurchase(iap, purchase, true)),
        ...unfinished.map((purchase) => toStorePurchase(iap, purchase, false)),
      ];
    }),
  sell: (productId) => connected(iap, () => requestSale(iap, productId)),
});
