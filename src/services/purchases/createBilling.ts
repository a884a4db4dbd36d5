import { PRODUCT_IDS, productOfSku, type ProductId } from '@tsuzuri/contract';
import pLimit from 'p-limit';
import { AppError, isAppError } from '@/utils/errors';
import type { Billing, Credits, PurchaseOutcome, StoreFront, StorePurchase } from '../ports/paid';

const OUTCOMES = { credited: 'purchased', pending: 'pending', refunded: 'refused' } as const;

const isUnfinished = ({ state }: StorePurchase) => state === 'unfinished';

/** Finished purchases are already credited, so the newest of each product is proof enough of the wallet. */
function shortestProof(oldestFirst: StorePurchase[]) {
  const newest = new Map(oldestFirst.map((purchase) => [purchase.sku, purchase]));
  return oldestFirst.filter((purchase) => isUnfinished(purchase) || newest.get(purchase.sku) === purchase);
}

/** The store keeps a purchase unfinished until the server has answered, so it is the queue of receipts. */
export function createBilling(store: StoreFront, credits: Credits): Billing {
  const inTurn = pLimit(1);

  async function paidPurchases(refresh = false) {
    return (await store.purchases({ refresh }))
      .filter(({ sku, state }) => state !== 'pending' && productOfSku(store.name, sku))
      .sort((a, b) => a.purchasedAt - b.purchasedAt);
  }

  async function deliver(purchase: StorePurchase) {
    const verdict = await credits.redeem({
      store: store.name,
      productId: purchase.sku,
      receipt: purchase.receipt,
    });
    // If finishing fails the credit stands, and the store offers the purchase again at the next start.
    if (verdict !== 'pending' && isUnfinished(purchase)) await purchase.finish().catch(() => undefined);
    return verdict;
  }

  /** One bad receipt doesn't hold up the others. */
  async function deliverAll(purchases: StorePurchase[]) {
    const failures: unknown[] = [];
    for (const purchase of purchases) await deliver(purchase).catch((error) => failures.push(error));
    if (failures.length > 0) throw failures[0];
  }

  async function restore(silent: boolean) {
    const purchases = await paidPurchases(!silent);
    await deliverAll(silent ? shortestProof(purchases) : purchases);
    return { found: purchases.length > 0 };
  }

  async function buy(productId: ProductId): Promise<PurchaseOutcome> {
    try {
      // Selling to an install that is outside the account's wallet would start a second one.
      const { found } = await restore(true);
      // Nor is money taken unless the server has just answered.
      if (!found) await credits.entitlement();
    } catch (cause) {
      throw new AppError('store.errors.notSold', {}, { cause });
    }

    const sale = await store.sell(productId);
    if (typeof sale === 'string') return sale;
    if (sale.state === 'pending') return 'pending';
    try {
      return OUTCOMES[await deliver(sale)];
    } catch (cause) {
      if (isAppError(cause, 'store.errors.notVerified')) throw cause;
      throw new AppError('store.errors.notCreditedYet', {}, { cause });
    }
  }

  return {
    async products() {
      const prices = await store.prices([...PRODUCT_IDS]);
      return PRODUCT_IDS.flatMap((id) =>
        prices.filter(({ sku }) => sku === id).map(({ price }) => ({ id, price })),
      );
    },
    buy: (productId) => inTurn(buy, productId),
    restore: (options) => inTurn(restore, options?.silent ?? false),
    isPro: async () => (await paidPurchases()).some(({ sku }) => sku === 'pro'),
    completeUnfinished: () => inTurn(async () => deliverAll((await paidPurchases()).filter(isUnfinished))),
    onPurchase: store.onPurchase,
  };
}
