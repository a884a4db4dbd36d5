import type { Entitlement } from '@tsuzuri/contract';
import { and, eq, exists, inArray, sql } from 'drizzle-orm';
import type { Db, Tx } from '../db/connect';
import { ledger, purchases, walletInstalls, wallets } from './schema';

const MERGE_LOCK = sql`hashtext('wallet merges')`;

/** A transaction during which no wallets merge. Any number of these run side by side. */
export const walletTransaction = <Result>(db: Db, work: (tx: Tx) => Promise<Result>) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock_shared(${MERGE_LOCK})`);
    return work(tx);
  });

/** A merge is rare and brief, so it runs alone, and nothing else has to allow for a wallet that moves. */
export const mergeTransaction = (db: Db, work: (tx: Tx) => Promise<void>) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${MERGE_LOCK})`);
    await work(tx);
  });

/** For use inside a query: the install's wallet, or no row. */
export const walletIdOf = (db: Db | Tx, installId: string) =>
  db
    .select({ id: walletInstalls.walletId })
    .from(walletInstalls)
    .where(eq(walletInstalls.installId, installId));

export const selectWalletOf = (db: Db | Tx, installId: string) =>
  db
    .select()
    .from(wallets)
    .where(inArray(wallets.id, walletIdOf(db, installId)));

/** The only way that a balance changes. */
export async function appendEntry(tx: Tx, entry: typeof ledger.$inferInsert) {
  await tx
    .update(wallets)
    .set({ balance: sql`${wallets.balance} + ${entry.amount}` })
    .where(eq(wallets.id, entry.walletId));
  await tx.insert(ledger).values(entry);
}

export async function selectEntitlement(db: Db, installId: string): Promise<Entitlement> {
  const pro = db
    .select({ store: purchases.store })
    .from(purchases)
    .where(
      and(eq(purchases.walletId, wallets.id), eq(purchases.product, 'pro'), eq(purchases.refunded, false)),
    );
  const [wallet] = await db
    .select({ balance: wallets.balance, proUnlocked: exists(pro).mapWith(Boolean) })
    .from(walletInstalls)
    .innerJoin(wallets, eq(wallets.id, walletInstalls.walletId))
    .where(eq(walletInstalls.installId, installId));
  return { proUnlocked: wallet?.proUnlocked ?? false, aiCredits: Math.max(0, wallet?.balance ?? 0) };
}
