import type {
  Entitlement,
  PolishReply,
  PolishStatus,
  ProductId,
  Receipt,
  StoreName,
} from '@tsuzuri/contract';

export interface Product {
  id: ProductId;
  /** As the store writes it, in the buyer's currency. */
  price: string;
}

export type NoSale = 'cancelled' | 'refused' | 'pending';
export type PurchaseOutcome = 'purchased' | NoSale;

export interface Billing {
  products(): Promise<Product[]>;
  /** `purchased` means that the server has credited it. */
  buy(productId: ProductId): Promise<PurchaseOutcome>;
  /** Joins this install to the account's wallet. A silent restore never asks the user to sign in. */
  restore(options?: { silent: boolean }): Promise<{ found: boolean }>;
  /** Whether the store account owns Pro. What the app unlocks is decided by `hasPro`. */
  isPro(): Promise<boolean>;
  /** Has the server credit what was paid for but cut off by a crash or a lost signal. */
  completeUnfinished(): Promise<void>;
  /** Tells of purchases, including those that go through later, as when paid at a convenience store. */
  onPurchase(listener: () => void): () => void;
}

/** The server's side of credits. */
export interface Credits {
  entitlement(): Promise<Entitlement & { installId: string }>;
  /** Rejects if the receipt can't be verified. */
  redeem(receipt: Receipt): Promise<'credited' | 'pending' | 'refunded'>;
  /** The same key and text give the same result, charged once. Null when there is no credit. */
  polish(text: string, key: string): Promise<PolishReply | null>;
  polishStatus(key: string): Promise<PolishStatus>;
}

export interface StorePurchase {
  sku: string;
  receipt: string;
  purchasedAt: number;
  state: 'pending' | 'unfinished' | 'finished';
  /** Tells the store that it was delivered. It stays in the account's list. */
  finish(): Promise<void>;
}

/** An app store, as `createBilling` needs it. */
export interface StoreFront {
  name: StoreName;
  prices(skus: string[]): Promise<{ sku: string; price: string }[]>;
  /** All that the store lists for the account. A refresh may ask the user to sign in. */
  purchases(options?: { refresh: boolean }): Promise<StorePurchase[]>;
  /** Call it only once the account's purchases are in this install's wallet. */
  sell(productId: ProductId): Promise<StorePurchase | NoSale>;
  onPurchase(listener: () => void): () => void;
}
