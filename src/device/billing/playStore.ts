import { skusOf, type ProductId } from '@tsuzuri/contract';
import type { Purchase } from 'expo-iap';
import type { StoreFront } from '@/services/ports/paid';
import { commonFront, connected, requestSale, toStorePurchase, type Iap } from './iap';

const isAcknowledged = (purchase: Purchase) =>
  'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;

/**
 * Play names no purchaser and forgets what is consumed, so only an owned pack finds the wallet after a
 * reinstall. A pack is therefore consumed as late as can be: when its newer twin is credited too, and one
 * of the two has to be sold again. Until then it is a second way in, should the newer one be refunded.
 */
async function sell(iap: Iap, productId: ProductId) {
  const skus = skusOf('google', productId);
  const owned = (await iap.getAvailablePurchases())
    .filter((purchase) => skus.includes(purchase.productId))
    .sort((a, b) => a.transactionDate - b.transactionDate);
  if (!owned.every(isAcknowledged)) return 'pending';

  const unowned = skus.find((sku) => !owned.some((purchase) => purchase.productId === sku));
  const [oldest] = owned;
  if (unowned || !oldest) return requestSale(iap, unowned ?? productId);
  if (productId === 'pro') return toStorePurchase(iap, oldest, true);

  await iap.finishTransaction({ purchase: oldest, isConsumable: true });
  return requestSale(iap, oldest.productId);
}

export const createPlayStore = (iap: Iap): StoreFront => ({
  ...commonFront(iap),
  name: 'google',
  purchases: () =>
    connected(iap, async () =>
      (await iap.getAvailablePurchases()).map((purchase) =>
        toStorePurchase(iap, purchase, isAcknowledged(purchase)),
      ),
    ),
  sell: (productId) => connected(iap, () => sell(iap, productId)),
});
