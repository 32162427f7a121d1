import type { City } from '@eloba/contract/cities';
import type { Language } from '@eloba/contract/common';
import type { Coordinates } from '@eloba/contract/coordinates';
import type { HelpRequest } from '@eloba/contract/help';
import { formatNumber } from '../format-number';
import { getDistanceKm } from '../geography';
import { i18n } from '../i18n';

/** Distances are measured from `position`, or from the centre of `city` without one. */
export interface SearchOrigin {
  city: City;
  position: Coordinates | null;
}

/** Formats the request's city, with its distance when that is known. */
export function formatLocation(request: HelpRequest, origin?: SearchOrigin): string {
  const cityName = request.city.names[i18n.language as Language];
  const isInOriginCity = request.cityId === origin?.city.id;
  if (!origin || (isInOriginCity && !request.hasPreciseLocation)) return cityName;

  const distanceKm = getDistanceKm(origin.position ?? origin.city, request);
  const distance = formatNumber(distanceKm, 0, distanceKm < 10 ? 1 : 0);
  const key = isInOriginCity && !origin.position ? 'help.distanceFromCentre' : 'help.distanceAway';
  return `${cityName} · ${i18n.t(key, { distance })}`;
}
