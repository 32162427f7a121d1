import { beforeAll, describe, expect, it } from 'vitest';
import { createJob, createListing } from '../../../test/listings';
import { listItemIds } from '../../../test/lists';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();
let poster, reader, moderator;

async function listTitles(query) {
  const parameters = new URLSearchParams({ ...query, posterId: poster.id });
  const { items } = await reader.get(`/listings?${parameters}`);
  return items.map(({ title }) => title).sort();
}

beforeAll(async () => {
  poster = await server.createMember();
  reader = await server.createMember();
  moderator = await server.createMember({ role: 'moderator' });
  await moderator.put('/rates', { base: 'EUR', rate: 2 });
  const cityId = (await server.findCity('Baku')).id;
  await createListing(poster, { title: 'Flat', price: 500, pricePeriod: 'month' });
  await createListing(poster, { title: 'Mənzil', price: 1000, currency: 'AZN', cityId });
  await createListing(poster, {
    title: 'Комната',
    category: 'flatshare',
    price: 500,
    currency: 'RUB',
  });
  await createListing(poster, {
    title: 'Samovar',
    kind: 'classified',
    category: 'other',
    price: null,
  });
  await createJob(poster);
});

describe('filters', () => {
  it.each([
    [{}, ['Flat', 'Mənzil', 'Samovar', 'Комната']],
    [{ kind: 'classified' }, ['Samovar']],
    [{ kind: 'job' }, []],
    [{ category: 'flatshare' }, ['Комната']],
    [{ pricePeriod: 'month' }, ['Flat']],
    [{ q: 'MENZIL' }, ['Mənzil']],
    [{ q: 'самовар' }, ['Samovar']],
    [{ q: 'баку balcony' }, ['Mənzil']],
    [{ q: '%' }, []],
  ])('applies %j', async (query, expectedTitles) => {
    expect(await listTitles(query)).toEqual(expectedTitles);
  });

  it('applies a city', async () => {
    expect(await listTitles({ cityId: (await server.findCity('Baku')).id })).toEqual(['Mənzil']);
  });
});

describe('a price range', () => {
  it('converts between currencies that have a rate, bounds included', async () => {
    expect(await listTitles({ minPrice: '500', maxPrice: '500', currency: 'EUR' })).toEqual([
      'Flat',
      'Mənzil',
    ]);
  });

  it('excludes a converted price just outside it', async () => {
    expect(await listTitles({ maxPrice: '999,50', currency: 'AZN' })).toEqual([]);
  });

  it('compares a currency without a rate only with itself', async () => {
    expect(await listTitles({ maxPrice: '1.500', currency: 'RUB' })).toEqual(['Комната']);
  });

  it('needs a currency', async () => {
    await expect(listTitles({ maxPrice: '500' })).rejects.toHaveProperty('fields.currency');
  });
});

it('pages without gaps or repeats', async () => {
  const path = `/listings?posterId=${poster.id}`;
  const { items, nextCursor } = await reader.get(`${path}&limit=3`);
  const laterIds = await listItemIds(reader, `${path}&cursor=${nextCursor}`);
  expect([...items.map(({ id }) => id), ...laterIds]).toEqual(await listItemIds(reader, path));
});

it.each([
  ['blocked the reader', (owner) => owner.put(`/users/${reader.id}/block`)],
  ['is blocked by the reader', (owner) => reader.put(`/users/${owner.id}/block`)],
  ['is banned', (owner) => moderator.put(`/moderation/users/${owner.id}/ban`, { reason: 'Spam.' })],
])('hides a listing on every path when its poster %s', async (_name, hideOwner) => {
  const owner = await server.createMember();
  const { id } = await createListing(owner);
  await reader.put(`/listings/${id}/save`);
  await hideOwner(owner);
  expect(await listItemIds(reader, '/listings')).not.toContain(id);
  expect(await listItemIds(reader, '/me/saved-listings')).not.toContain(id);
  await expect(reader.get(`/listings/${id}`)).rejects.toMatchObject({ status: 404 });
});
