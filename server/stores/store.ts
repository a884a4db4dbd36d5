import { PRODUCT_CREDITS, productOfSku, type ProductId, type StoreName } from '@tsuzuri/contract';
import type { RefundDecision } from '../credits/purchases';
import { HttpError } from '../http/errors';

/** What a store has vouched for. */
export interface VerifiedPurchase {
  transactionId: string;
  /** Names the account, uniquely across stores and environments. Null on Play, which names none. */
  purchaser: string | null;
  product: ProductId;
  credits: number;
  sandbox: boolean;
  refundedAt: Date | null;
  /** Present while Play waits to hear of the delivery. After three days it would refund what may be spent. */
  acknowledge?(): Promise<unknown>;
}

export interface RefundNotice extends RefundDecision {
  transactionId: string;
}

interface Store {
  /** Throws an `HttpError` unless the receipt shows that this app's product was paid for. */
  verify(sku: string, receipt: string): Promise<VerifiedPurchase>;
}

export interface AppStore extends Store {
  /** Null for a genuine notification that is not about a refund. */
  readNotification(signedPayload: string): Promise<RefundNotice | null>;
}

export interface PlayStore extends Store {
  voidedPurchases(): Promise<RefundNotice[]>;
}

/** A store that the operator has not configured is missing. */
export interface Stores {
  apple?: AppStore;
  google?: PlayStore;
}

export const invalidReceipt = (message: string) => new HttpError(422, 'invalid_receipt', message);

export const wrongProduct = () => invalidReceipt('The receipt is for another product.');

export const storeUnavailable = (cause: unknown) =>
  new HttpError(503, 'store_unavailable', 'The store could not be asked. Try again later.', { cause });

export function worthOf(store: StoreName, sku: string, quantity = 1) {
  const product = productOfSku(store, sku);
  if (!product) throw invalidReceipt('No such product is sold in this store.');
  return { product, credits: PRODUCT_CREDITS[product] * quantity };
}
