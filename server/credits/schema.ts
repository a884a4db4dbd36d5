import { PRODUCT_IDS, STORES } from '@tsuzuri/contract';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { installs } from '../installs/schema';

export const wallets = pgTable('wallets', {
  id: uuid().primaryKey().defaultRandom(),
  /** The store's name for the account. Null on Play, which has none. */
  purchaser: text().unique(),
  /** The sum of the wallet's ledger, which a refund can take below zero. No route has to add the ledger up. */
  balance: integer().notNull().default(0),
});

const ownerWallet = () => uuid().references(() => wallets.id);

export const walletInstalls = pgTable(
  'wallet_installs',
  {
    installId: uuid()
      .primaryKey()
      .references(() => installs.id, { onDelete: 'cascade' }),
    walletId: ownerWallet().notNull(),
  },
  (table) => [index('wallet_installs_by_wallet').on(table.walletId)],
);

/** A refund can arrive before its receipt. The row then has no wallet or product yet. */
export const purchases = pgTable(
  'purchases',
  {
    store: text({ enum: STORES }).notNull(),
    transactionId: text().notNull(),
    walletId: ownerWallet(),
    product: text({ enum: PRODUCT_IDS }),
    credits: integer().notNull().default(0),
    sandbox: boolean().notNull().default(false),
    refunded: boolean().notNull().default(false),
    refundDecidedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.transactionId] }),
    index('purchases_by_wallet').on(table.walletId, table.product),
  ],
);

/** Append-only: a trigger refuses to change or delete a row. */
export const ledger = pgTable(
  'ledger',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    walletId: ownerWallet().notNull(),
    amount: integer().notNull(),
    reason: text({
      enum: ['purchase', 'refund', 'refund_reversed', 'polish', 'polish_failed', 'merge_out', 'merge_in'],
    }).notNull(),
    /** The transaction, polish or wallet that the entry is about. */
    reference: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('ledger_once').on(table.reason, table.reference),
    index('ledger_by_wallet').on(table.walletId),
  ],
);
