import type { StoreName } from '@tsuzuri/contract';
import { and, eq } from 'drizzle-orm';
import type { Tx } from '../db/connect';
import { onlyRow } from './onlyRow';
import { purchases } from './schema';
import { appendEntry } from './wallets';

export type PurchaseRow = typeof purchases.$inferSelect;

export const referenceOf = ({ store, transactionId }: PurchaseRow) => `${store}:${transactionId}`;

/** Makes the transaction's row if it is new. Its receipts and refunds then take turns on that row. */
export const lockPurchase = (tx: Tx, store: StoreName, transactionId: string) =>
  tx
    .insert(purchases)
    .values({ store, transactionId })
    .onConflictDoUpdate({ target: [purchases.store, purchases.transactionId], set: { store } })
    .returning()
    .then(onlyRow);

export const updatePurchase = (
  tx: Tx,
  { store, transactionId }: PurchaseRow,
  changes: Partial<PurchaseRow>,
) =>
  tx
    .update(purchases)
    .set(changes)
    .where(and(eq(purchases.store, store), eq(purchases.transactionId, transactionId)))
    .returning()
    .then(onlyRow);

export interface RefundDecision {
  /** False when the store has reversed a refund. */
  refunded: boolean;
  decidedAt: Date;
}

/** Takes back what a purchase gave, or gives it again. Notices repeat and overtake, so the latest decision wins. */
export async function applyRefund(tx: Tx, purchase: PurchaseRow, { refunded, decidedAt }: RefundDecision) {
  if (purchase.refundDecidedAt && purchase.refundDecidedAt >= decidedAt) return purchase;
  if (purchase.walletId && purchase.refunded !== refunded) {
    await appendEntry(tx, {
      walletId: purchase.walletId,
      amount: refunded ? -purchase.credits : purchase.credits,
      reason: refunded ? 'refund' : 'refund_reversed',
      reference: `${referenceOf(purchase)}@${decidedAt.toISOString()}`,
    });
  }
  return updatePurchase(tx, purchase, { refunded, refundDecidedAt: decidedAt });
}
