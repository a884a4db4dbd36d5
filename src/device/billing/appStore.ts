import type { Purchase } from 'expo-iap';
import type { StoreFront } from '@/services/ports/paid';
import { AppError } from '@/utils/errors';
import { commonFront, connected, requestSale, toStorePurchase, type Iap } from './iap';

const isRevoked = (purchase: Purchase) => 'revocationDateIOS' in purchase && !!purchase.revocationDateIOS;

// Unlike a sale's, this failure reaches JavaScript without its code, so only its wording tells.
const SHEET_CLOSED = /cancel|キャンセル/i;

const signInAndSync = (iap: Iap) =>
  connected(iap, iap.syncIOS).catch((error: AppError) => {
    throw SHEET_CLOSED.test(String(error.cause)) ? new AppError('common.errors.cancelled') : error;
  });

export const createAppStore = (iap: Iap): StoreFront => ({
  ...commonFront(iap),
  name: 'apple',
  async purchases(options) {
    if (options?.refresh) await signInAndSync(iap);
    return connected(iap, async () => {
      const unfinished = await iap.getPendingTransactionsIOS();
      const history = (await iap.getAllTransactionsIOS()).filter((purchase) => !isRevoked(purchase));
      const finished = history.filter(({ id }) => !unfinished.some((purchase) => purchase.id === id));
      return [
        ...finished.map((purchase) => toStorePurchase(iap, purchase, true)),
        ...unfinished.map((purchase) => toStorePurchase(iap, purchase, false)),
      ];
    });
  },
  sell: (productId) => connected(iap, () => requestSale(iap, productId)),
});
