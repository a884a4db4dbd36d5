import type { StoreName } from '@tsuzuri/contract';
import type { Db } from '../db/connect';
import type { PlayStore, RefundNotice } from '../stores/store';
import { applyRefund, lockPurchase } from './purchases';
import { walletTransaction } from './wallets';

/** Also for a transaction not yet seen, whose receipt will then grant nothing. */
export async function recordRefund(db: Db, store: StoreName, notice: RefundNotice) {
  await walletTransaction(db, async (tx) =>
    applyRefund(tx, await lockPurchase(tx, store, notice.transactionId), notice),
  );
}

/** Reads all 30 days that Play keeps, so that days on which the server was down are made up for. */
export async function recordVoidedPurchases(db: Db, play: PlayStore) {
  for (const notice of await play.voidedPurchases()) await recordRefund(db, 'google', notice);
}
