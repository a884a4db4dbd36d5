import type { StoreName } from '@tsuzuri/contract';
import type { PaidParts } from '../../server/paid/parts';
import { LONGEST_POLISH_SECONDS } from '../../server/paid/settings';
import { invalidReceipt, worthOf, type VerifiedPurchase } from '../../server/stores/store';
import { cannedPolish } from './cannedPolish';
import { readTestReceipt } from './testReceipt';

const testStoreVerifier =
  (store: StoreName) =>
  async (sku: string, receipt: string): Promise<VerifiedPurchase> => {
    const purchase = readTestReceipt(receipt);
    if (!purchase) throw invalidReceipt('The test store accepts dev:<purchaser>:<transaction>.');
    const { product, credits } = worthOf(store, sku);
    return {
      transactionId: purchase.transactionId,
      purchaser: `dev:${store}:${purchase.purchaser}`,
      product,
      credits: purchase.credits ?? credits,
      sandbox: false,
      refundedAt: purchase.refunded ? new Date() : null,
    };
  };

/** A test store and a canned rewriter. */
export const devPaidParts: PaidParts = {
  stores: {
    apple: { verify: testStoreVerifier('apple'), readNotification: async () => null },
    google: { verify: testStoreVerifier('google'), voidedPurchases: async () => [] },
  },
  rewriter: async (draft) => cannedPolish(draft),
  polishDeadlineMs: LONGEST_POLISH_SECONDS * 1000,
};
