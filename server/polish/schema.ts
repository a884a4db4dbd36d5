import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { wallets } from '../credits/schema';

/** One charged polish. The draft itself is never stored. */
export const polishes = pgTable(
  'polishes',
  {
    id: uuid().primaryKey().defaultRandom(),
    walletId: uuid()
      .notNull()
      .references(() => wallets.id),
    key: text(),
    draftDigest: text().notNull(),
    /** Set while a request is at the model. Past `runningUntil`, its server is taken to have crashed. */
    runId: uuid(),
    runningUntil: timestamp({ withTimezone: true }),
    resultCount: integer().notNull().default(0),
    result: text(),
    keptUntil: timestamp({ withTimezone: true }),
  },
  (table) => [
    uniqueIndex('polishes_by_key').on(table.walletId, table.key),
    index('polishes_running').on(table.walletId).where(isNotNull(table.runningUntil)),
    index('polishes_kept').on(table.keptUntil).where(isNotNull(table.keptUntil)),
  ],
);
