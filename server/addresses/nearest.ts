import { sql } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { addressPoints } from './schema';

export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METRES = 6_371_000;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

/**
 * Mercator stretches a neighbourhood equally in every direction, so the nearest point on its plane is the
 * nearest on the ground. That lets PostgreSQL's own point index do the search, with no extension.
 */
export const project = ({ lat, lng }: Position): [number, number] => [
  EARTH_RADIUS_METRES * radians(lng),
  EARTH_RADIUS_METRES * Math.asinh(Math.tan(radians(lat))),
];

/** Null only if no points are loaded. */
export async function findNearestAddress(db: Db, position: Position) {
  const [x, y] = project(position);
  const distance = sql<number>`${addressPoints.projected} <-> point(${x}, ${y})`;
  const [nearest] = await db
    .select({ address: addressPoints.address, lat: addressPoints.lat, distance })
    .from(addressPoints)
    .orderBy(distance)
    .limit(1);
  if (!nearest) return null;
  return { address: nearest.address, metres: nearest.distance * Math.cos(radians(nearest.lat)) };
}
