import { bigint, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const installs = pgTable('installs', {
  id: uuid().primaryKey(),
  tokenHash: text().notNull(),
  /** The sum over its shares that are not closed. */
  storedBytes: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});
