import type { Credits } from '@/services/ports/paid';
import { AppError } from '@/utils/errors';
import { PRODUCT_CREDITS, productOfSku } from '@tsuzuri/contract';
import { cannedPolish } from './cannedPolish';
import { memoryStorage, savedState } from './savedState';
import { readTestReceipt } from './testReceipt';

interface Counter {
  balance: number;
  granted: Record<string, { credits: number; pro: boolean }>;
  paidKeys: string[];
}

/** Credits without a server: a counter and a canned text. */
export function createStandInCredits(storage = memoryStorage()): Credits {
  const withCounter = savedState<Counter>(storage, 'credits', () => ({
    balance: 0,
    granted: {},
    paidKeys: [],
  }));
  return {
    entitlement: () =>
      withCounter(({ balance, granted }) => ({
        installId: 'stand-in',
        aiCredits: Math.max(0, balance),
        proUnlocked: Object.values(granted).some(({ pro }) => pro),
      })),
    redeem: ({ store, productId, receipt }) =>
      withCounter((counter) => {
        const purchase = readTestReceipt(receipt);
        const product = productOfSku(store, productId);
        if (!purchase || !product) throw new AppError('store.errors.notVerified');
        const { refunded, transactionId } = purchase;
        const credits = refunded ? 0 : (purchase.credits ?? PRODUCT_CREDITS[product]);
        counter.balance += credits - (counter.granted[transactionId]?.credits ?? 0);
        counter.granted[transactionId] = { credits, pro: product === 'pro' && !refunded };
        return refunded ? 'refunded' : 'credited';
      }),
    polish: (text, key) =>
      withCounter((counter) => {
        if (!counter.paidKeys.includes(key)) {
          if (counter.balance <= 0) return null;
          counter.balance -= 1;
          counter.paidKeys.push(key);
        }
        return { result: cannedPolish(text), balance: Math.max(0, counter.balance) };
      }),
    polishStatus: (key) => withCounter(({ paidKeys }) => (paidKeys.includes(key) ? 'paid' : 'unpaid')),
  };
}
