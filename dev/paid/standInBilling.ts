import type { Billing, Credits, PurchaseOutcome, StoreFront, StorePurchase } from '@/services/ports/paid';
import { createBilling } from '@/services/purchases/createBilling';
import type { ProductId } from '@tsuzuri/contract';
import { memoryStorage, savedState, type StateStorage } from './savedState';

const PRICES: Record<ProductId, string> = {
  credits_10: '¥160',
  credits_50: '¥650',
  credits_200: '¥2,000',
  pro: '¥4,800',
};

type SavedPurchase = Omit<StorePurchase, 'finish'>;

interface Account {
  purchaser: string;
  purchases: SavedPurchase[];
}

export interface StandInBilling extends Billing {
  /** Follow this and `setPro` with `refreshEntitlement`, for the app to see the change. */
  setCredits(count: number): Promise<void>;
  /** Buys Pro, or has it refunded. */
  setPro(owned: boolean): Promise<void>;
}

interface Options {
  storage?: StateStorage;
  /** What the payment sheet answers. */
  answer?: () => PurchaseOutcome;
}

const randomName = () => Math.random().toString(36).slice(2);

/** A store that grants at once, under the app's real purchase logic. Its receipts suit the dev server too. */
export function createStandInBilling(
  credits: Credits,
  { storage = memoryStorage(), answer = () => 'purchased' }: Options = {},
): StandInBilling {
  const withAccount = savedState<Account>(storage, 'storeAccount', () => ({
    purchaser: randomName(),
    purchases: [],
  }));

  const live = (saved: SavedPurchase): StorePurchase => ({
    ...saved,
    finish: () =>
      withAccount(({ purchases }) => {
        for (const purchase of purchases) if (purchase.receipt === saved.receipt) purchase.state = 'finished';
      }),
  });

  const pay = (sku: ProductId, worth?: number) =>
    withAccount(({ purchaser, purchases }) => {
      const receipt = ['dev', purchaser, randomName(), ...(worth ? [worth] : [])].join(':');
      const purchase = { sku, receipt, purchasedAt: Date.now(), state: 'unfinished' } as const;
      purchases.push(purchase);
      return live(purchase);
    });

  const store: StoreFront = {
    name: 'apple',
    prices: async () => Object.entries(PRICES).map(([sku, price]) => ({ sku, price })),
    purchases: () => withAccount(({ purchases }) => purchases.map(live)),
    async sell(productId) {
      const outcome = answer();
      return outcome === 'purchased' ? pay(productId) : outcome;
    },
    onPurchase: () => () => undefined,
  };
  const billing = createBilling(store, credits);

  async function refundPro() {
    const refunded = await withAccount((account) => {
      const owned = account.purchases.filter(({ sku }) => sku === 'pro');
      account.purchases = account.purchases.filter(({ sku }) => sku !== 'pro');
      return owned;
    });
    for (const { receipt } of refunded) {
      await credits.redeem({ store: store.name, productId: 'pro', receipt: `${receipt}:refunded` });
    }
  }

  return {
    ...billing,
    async setCredits(count) {
      await billing.restore();
      const missing = count - (await credits.entitlement()).aiCredits;
      if (missing !== 0) await pay('credits_10', missing);
      await billing.completeUnfinished();
    },
    async setPro(owned) {
      if (!owned) return refundPro();
      if (!(await billing.isPro())) await pay('pro');
      await billing.restore();
    },
  };
}
