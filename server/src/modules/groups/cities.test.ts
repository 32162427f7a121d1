import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';
import { loadCities } from './cities.service';

const server = useTestServer();

const searchCities = async (member, text) =>
  (await member.get(`/groups?q=${encodeURIComponent(text)}`)).items;

function buildCityInput(name) {
  return {
    names: { az: name, en: name, ru: name },
    countryCode: 'NO',
    lat: 69.65,
    lng: 18.96,
    timeZone: 'Europe/Oslo',
  };
}

describe('the city list', () => {
  it('is sorted by distance from the home city', async () => {
    const member = await server.createMember({ city: 'London' });
    const { items } = await member.get('/groups?limit=200');
    const distances = items.map(({ distanceKm }) => distanceKm);
    expect(items[0].name).toBe('London');
    expect(distances).toEqual(distances.toSorted((first, second) => first - second));
  });

  it('continues from the cursor', async () => {
    const member = await server.createMember();
    const { items } = await member.get('/groups?limit=6');
    const { nextCursor } = await member.get('/groups?limit=3');
    expect((await member.get(`/groups?limit=3&cursor=${nextCursor}`)).items).toEqual(
      items.slice(3),
    );
  });

  it.each([
    ['istanbul', 'az', 'İstanbul'],
    ['BAKI', 'az', 'Bakı'],
    ['москва', 'ru', 'Москва'],
    ['Gence', 'az', 'Gəncə'],
    ['Ganja', 'az', 'Gəncə'],
    [' new  york ', 'en', 'New York'],
  ])('finds %j', async (text, language, expectedName) => {
    const cities = await searchCities(await server.createMember(), text);
    expect(cities.map(({ names }) => names[language])).toEqual([expectedName]);
  });
});

describe('city administration', () => {
  const createModerator = () => server.createMember({ role: 'moderator' });

  it('adds a city that members can find', async () => {
    const city = await (await createModerator()).post('/groups', buildCityInput('Tromsø'));
    expect(await searchCities(await server.createMember(), 'tromso')).toMatchObject([
      { id: city.id },
    ]);
  });

  it('returns the first city for a repeated clientId', async () => {
    const moderator = await createModerator();
    const input = { ...buildCityInput('Narvik'), clientId: 'draft-1' };
    const city = await moderator.post('/groups', input);
    expect((await moderator.post('/groups', input)).id).toBe(city.id);
  });

  it('refuses a city that is already listed', async () => {
    const input = { ...buildCityInput('berlin'), lat: 52.5, lng: 13.4 };
    await expect((await createModerator()).post('/groups', input)).rejects.toMatchObject({
      code: 'city_exists',
    });
  });

  it('keeps a correction when the reference data is loaded again', async () => {
    const moderator = await createModerator();
    const city = await server.findCity('Sheki');
    await moderator.put(`/groups/${city.id}`, { ...city, names: { ...city.names, en: 'Shaki' } });
    await loadCities(server.context);
    expect(await searchCities(moderator, 'Şəki')).toMatchObject([{ id: city.id, name: 'Shaki' }]);
  });

  it('is refused to members', async () => {
    const member = await server.createMember();
    await expect(member.post('/groups', buildCityInput('Alta'))).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
