import type { Coordinates } from '@eloba/contract/coordinates';

const EARTH_DIAMETER_KM = 12742;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance. It runs on the device, so that the member's position is never sent. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const getHaversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeScale =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine =
    getHaversine(to.lat - from.lat) + latitudeScale * getHaversine(to.lng - from.lng);
  return EARTH_DIAMETER_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Formats to about a metre, in the form that the search field of a maps app accepts. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
