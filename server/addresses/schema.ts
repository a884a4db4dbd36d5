import { doublePrecision, index, pgTable, point, primaryKey, text } from 'drizzle-orm/pg-core';

export const addressPoints = pgTable(
  'address_points',
  {
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull(),
    /** The same place from `project`, for the nearest-neighbour index. */
    projected: point().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.lat, table.lng, table.address] }),
    index('address_points_by_place').using('gist', table.projected),
  ],
);
