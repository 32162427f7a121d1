import type { City } from '@eloba/contract/cities';
import { MAX_PAGE_SIZE, type Page } from '@eloba/contract/common';
import { geoCircle, geoPath, type GeoProjection } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';
import { useThemeColor } from '@/components/ui/theme-color';
import { usePreference } from '@/hooks/common/use-preference';
import { baseApi } from '@/store/api/base-api';

const topology = atlas as unknown as Topology<{ countries: GeometryCollection }>;
const COUNTRIES = feature(topology, topology.objects.countries);

const WATER_COLOR = 'rgb(56 189 248 / 25%)';
const KM_PER_DEGREE = 111.2;
// The atlas has no streets, so rings around each city centre give a sense of scale up close.
const RING_RADII_KM = [2, 5, 10, 20];
const MIN_RING_SCALE = 15_000;
const MIN_LABEL_SCALE = 900;

const { useListMapCitiesQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMapCities: build.query<Page<City>, void>({
      query: () => ({ url: '/groups', params: { limit: MAX_PAGE_SIZE } }),
    }),
  }),
});

function CityMark({ city, projection }: { city: City; projection: GeoProjection }) {
  const language = usePreference('language');
  const accentColor = useThemeColor('accent');
  const mutedColor = useThemeColor('muted');
  const textColor = useThemeColor('foreground');
  const [x, y] = projection([city.lng, city.lat]) ?? [];
  const radiiKm = projection.scale() > MIN_RING_SCALE ? RING_RADII_KM : [];

  return (
    <g textAnchor="middle">
      {radiiKm.map((radiusKm) => {
        const radius = radiusKm / KM_PER_DEGREE;
        const outline = geoPath(projection)(
          geoCircle().center([city.lng, city.lat]).radius(radius)(),
        );
        if (!outline) return null;
        return (
          <g key={radiusKm}>
            <path
              d={outline}
              fill={accentColor}
              fillOpacity={0.04}
              stroke={accentColor}
              strokeOpacity={0.25}
            />
            <text
              x={x}
              y={projection([city.lng, city.lat + radius])?.[1]}
              dy={-3}
              fontSize={10}
              fill={mutedColor}
            >
              {radiusKm} km
            </text>
          </g>
        );
      })}
      <circle cx={x} cy={y} r={2.5} fill={mutedColor} />
      {projection.scale() > MIN_LABEL_SCALE && (
        <text x={x} y={y} dy={17} fontSize={13} fill={textColor}>
          {city.names[language]}
        </text>
      )}
    </g>
  );
}

/** Coastlines and borders from Natural Earth, and the app's cities. */
export function DrawnMapBase({ projection }: { projection: GeoProjection }) {
  const { data: cities } = useListMapCitiesQuery();
  const landColor = useThemeColor('surface');
  const borderColor = useThemeColor('muted');
  return (
    <svg aria-hidden width="100%" height="100%" fontFamily="Montserrat_600SemiBold">
      <rect width="100%" height="100%" fill={WATER_COLOR} />
      <path
        d={geoPath(projection)(COUNTRIES) ?? ''}
        fill={landColor}
        stroke={borderColor}
        strokeWidth={0.6}
      />
      {cities?.items.map((city) => (
        <CityMark key={city.id} city={city} projection={projection} />
      ))}
    </svg>
  );
}
