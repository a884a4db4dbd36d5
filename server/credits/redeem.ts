import type { StoreName } from '@tsuzuri/contract';
import { and, eq, sql, sum } from 'drizzle-orm';
import type { Db, Tx } from '../db/connect';
import type { VerifiedPurchase } from '../stores/store';
import { mergeWallet } from './merge';
import { onlyRow } from './onlyRow';
import { applyRefund, lockPurchase, referenceOf, updatePurchase, type PurchaseRow } from './purchases';
import { purchases, walletInstalls, wallets } from './schema';
import { appendEntry, mergeTransaction, selectWalletOf, walletTransaction } from './wallets';

/** Test purchases cost nothing. This much lets a store's reviewer buy each pack once. */
export const SANDBOX_CREDIT_CAP = 300;

interface Claim extends VerifiedPurchase {
  store: StoreName;
  installId: string;
}

/** The install's wallet if it is one that only purchase tokens lead to, as on Play. */
async function unnamedWalletOf(tx: Tx, installId: string) {
  const [wallet] = await selectWalletOf(tx, installId);
  return wallet?.purchaser === null ? wallet : null;
}

const openWallet = (tx: Tx, purchaser: string | null) =>
  tx
    .insert(wallets)
    .values({ purchaser })
    .onConflictDoUpdate({ target: wallets.purchaser, set: { balance: sql`${wallets.balance}` } })
    .returning()
    .then(onlyRow);

async function sandboxAllowance(tx: Tx, walletId: string) {
  await tx.select().from(wallets).where(eq(wallets.id, walletId)).for('no key update');
  const { granted } = await tx
    .select({ granted: sum(purchases.credits) })
    .from(purchases)
    .where(and(eq(purchases.walletId, walletId), eq(purchases.sandbox, true)))
    .then(onlyRow);
  return Math.max(0, SANDBOX_CREDIT_CAP - Number(granted));
}

async function grant(tx: Tx, purchase: PurchaseRow, claim: Claim, walletId: string) {
  const { product, sandbox } = claim;
  const credits = sandbox ? Math.min(claim.credits, await sandboxAllowance(tx, walletId)) : claim.credits;
  await updatePurchase(tx, purchase, { walletId, product, credits, sandbox });
  if (purchase.refunded) return;
  await appendEntry(tx, { walletId, amount: credits, reason: 'purchase', reference: referenceOf(purchase) });
}

async function grantAndJoin(tx: Tx, claim: Claim) {
  const { store, transactionId, installId, purchaser, refundedAt } = claim;
  // Two first receipts from one install, posted at once, must not open a wallet each.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${installId}, 0))`);

  let purchase = await lockPurchase(tx, store, transactionId);
  if (refundedAt) purchase = await applyRefund(tx, purchase, { refunded: true, decidedAt: refundedAt });

  const ownWallet = purchaser === null ? await unnamedWalletOf(tx, installId) : null;
  const walletId = purchase.walletId ?? (ownWallet ?? (await openWallet(tx, purchaser))).id;
  if (!purchase.walletId) await grant(tx, purchase, claim, walletId);

  const splitWallet = ownWallet?.id === walletId ? null : ownWallet;
  if (!splitWallet) {
    await tx
      .insert(walletInstalls)
      .values({ installId, walletId })
      .onConflictDoUpdate({ target: walletInstalls.installId, set: { walletId } });
  }
  return { refunded: purchase.refunded, walletId, splitWallet };
}

/**
 * Grants a verified purchase if it is new, and puts the install in its wallet.
 *
 * If the install is already in another, it changes over when the store names the purchaser, since each
 * account can come back to its own. Two Play wallets merge, since the one left might never be found again.
 */
export async function redeemPurchase(db: Db, claim: Claim): Promise<{ refunded: boolean }> {
  const outcome = await walletTransaction(db, (tx) => grantAndJoin(tx, claim));
  if (outcome.splitWallet) {
    await mergeTransaction(db, async (tx) => {
      // Looked up again, since another request may have merged them in between.
      const { splitWallet, walletId } = await grantAndJoin(tx, claim);
      if (splitWallet) await mergeWallet(tx, splitWallet, walletId);
    });
  }
  return outcome;
}
