import type { Coordinates } from '@eloba/contract/coordinates';
import type { HelpRequest } from '@eloba/contract/help';
import type { MapRegion } from './map-services';

const MIN_SPAN_DEGREES = 0.2;
const SPAN_MARGIN_FACTOR = 1.5;

interface RequestGroup extends Coordinates {
  id: string;
  requests: HelpRequest[];
}

/** Groups the requests that would cover each other, such as all those at one city centre. */
export function groupByPosition(requests: HelpRequest[]): RequestGroup[] {
  const groups = new Map<string, RequestGroup>();
  for (const request of requests) {
    const { lat, lng } = request;
    const id = `${lat},${lng}`;
    const group = groups.get(id) ?? { id, lat, lng, requests: [] };
    group.requests.push(request);
    groups.set(id, group);
  }
  return [...groups.values()];
}

function fitAxis(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    span: Math.max(MIN_SPAN_DEGREES, (max - min) * SPAN_MARGIN_FACTOR),
  };
}

export function fitRegion(points: Coordinates[]): MapRegion {
  const latAxis = fitAxis(points.map(({ lat }) => lat));
  const lngAxis = fitAxis(points.map(({ lng }) => lng));
  return { lat: latAxis.center, lng: lngAxis.center, latSpan: latAxis.span, lngSpan: lngAxis.span };
}
