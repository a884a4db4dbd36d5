import { and, eq, inArray } from 'drizzle-orm';
import type { Tx } from '../db/connect';
import { polishes } from '../polish/schema';
import { purchases, walletInstalls, type wallets } from './schema';
import { appendEntry } from './wallets';

/** Moves all that one wallet holds, a debt included, to another. Only inside a `mergeTransaction`. */
export async function mergeWallet(tx: Tx, from: typeof wallets.$inferSelect, intoId: string) {
  await appendEntry(tx, {
    walletId: from.id,
    amount: -from.balance,
    reason: 'merge_out',
    reference: from.id,
  });
  await appendEntry(tx, { walletId: intoId, amount: from.balance, reason: 'merge_in', reference: from.id });

  const takenKeys = tx.select({ key: polishes.key }).from(polishes).where(eq(polishes.walletId, intoId));
  await tx
    .update(polishes)
    .set({ key: null })
    .where(and(eq(polishes.walletId, from.id), inArray(polishes.key, takenKeys)));

  for (const table of [purchases, polishes, walletInstalls]) {
    await tx.update(table).set({ walletId: intoId }).where(eq(table.walletId, from.id));
  }
}
