import type { SharedReport } from '@tsuzuri/contract';
import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { installs } from '../installs/schema';

const instant = () => timestamp({ withTimezone: true }).notNull();

export const shares = pgTable(
  'shares',
  {
    id: uuid().primaryKey(),
    installId: uuid()
      .notNull()
      .references(() => installs.id),
    tokenHash: text().notNull().unique('shares_by_token'),
    revokeKeyHash: text().notNull(),
    /** Null once the share is closed. Not jsonb, which refuses some text that a phone can hold. */
    report: json().$type<SharedReport>(),
    /** The link opens when this reaches zero. */
    filesAwaited: integer().notNull(),
    storedBytes: bigint({ mode: 'number' }).notNull(),
    expiresAt: instant(),
    /** When the sweep closes the share or, if it is closed, forgets it. */
    sweepAt: instant(),
  },
  (table) => [index('shares_by_sweep').on(table.sweepAt)],
);

export const shareFiles = pgTable(
  'share_files',
  {
    shareId: uuid()
      .notNull()
      .references(() => shares.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    size: integer().notNull(),
    digest: text().notNull(),
    /** Null until the file has arrived. */
    storageKey: text(),
    width: integer(),
    height: integer(),
  },
  (table) => [primaryKey({ columns: [table.shareId, table.name] })],
);

export type ShareFile = typeof shareFiles.$inferSelect;

/** One row, with the sum over every share that is not closed. */
export const storageUse = pgTable('storage_use', {
  id: integer().primaryKey(),
  storedBytes: bigint({ mode: 'number' }).notNull(),
});
