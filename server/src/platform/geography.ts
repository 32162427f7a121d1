import type { Coordinates } from '@eloba/contract/coordinates';
import { type AnyColumn, type SQL, sql } from 'drizzle-orm';

const EARTH_DIAMETER_KM = 12742;

/** Great-circle distance in kilometres from `origin` to the row's coordinates. */
export function buildDistanceExpression(
  columns: { lat: AnyColumn | SQL; lng: AnyColumn | SQL },
  origin: Coordinates,
): SQL<number> {
  return sql<number>`(${EARTH_DIAMETER_KM} * asin(least(1, sqrt(
    sin(radians(${columns.lat} - ${origin.lat}) / 2) ^ 2 +
    cos(radians(${columns.lat})) * cos(radians(${origin.lat})) *
    sin(radians(${columns.lng} - ${origin.lng}) / 2) ^ 2))))`;
}
