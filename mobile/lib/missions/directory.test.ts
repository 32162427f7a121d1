import { BUNDLED_MISSIONS, findNearestMission, searchMissions, sortMissions } from './directory';

const IZMIR = { lat: 38.41, lng: 27.14 };
const OSLO = { lat: 59.91, lng: 10.75 };

const listCities = (missions) => missions.map(({ city }) => city);

it.each(['germany', 'ALMANİYA', 'Германия', 'берлин'])('finds Berlin by %s', (query) => {
  expect(listCities(searchMissions(BUNDLED_MISSIONS, query))).toEqual(['Berlin']);
});

it('lists the prioritised country first, with its embassy before its consulates', () => {
  const missions = sortMissions(BUNDLED_MISSIONS, 'en', ({ countryCode }) =>
    Number(countryCode === 'US'),
  );
  expect(listCities(missions.slice(0, 3))).toEqual(['Washington', 'Los Angeles', 'Tirana']);
});

it('prefers the nearest mission in the country to a closer one abroad', () => {
  expect(findNearestMission(BUNDLED_MISSIONS, 'TR', IZMIR).city).toBe('Istanbul');
});

it('looks abroad when the country has no mission', () => {
  expect(findNearestMission(BUNDLED_MISSIONS, 'NO', OSLO).city).toBe('Stockholm');
});

it('chooses the embassy when the position is unknown', () => {
  expect(findNearestMission(BUNDLED_MISSIONS, 'GE', undefined).city).toBe('Tbilisi');
});
