import { DAY_MS } from '@eloba/contract/durations';
import { beforeEach, expect, it } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';
import { providerQuotes } from './money.tables';

const FEES = {
  provider: 'Quick Send',
  sourceCurrency: 'USD',
  feeFixed: 3,
  feePercent: 0.5,
  fxMarginPercent: 1,
};
const server = useTestServer();
let moderator;

beforeEach(async () => {
  moderator = await server.createMember({ role: 'moderator' });
  await server.context.db.delete(providerQuotes);
});

it('returns the first record when a create is retried', async () => {
  const quote = await moderator.post('/providers', { ...FEES, clientId: 'retry' });
  expect(await moderator.post('/providers', { ...FEES, clientId: 'retry' })).toEqual(quote);
});

it('refuses a second record for one provider and currency', async () => {
  await moderator.post('/providers', FEES);
  await expect(
    moderator.post('/providers', { ...FEES, provider: ' QUICK SEND' }),
  ).rejects.toMatchObject({ code: 'provider_exists' });
});

it('refuses an edit that duplicates another record', async () => {
  await moderator.post('/providers', FEES);
  const { id } = await moderator.post('/providers', { ...FEES, sourceCurrency: 'EUR' });
  await expect(
    moderator.patch(`/providers/${id}`, { sourceCurrency: 'USD' }),
  ).rejects.toMatchObject({ code: 'provider_exists' });
});

it('names each invalid field', async () => {
  await expect(
    moderator.post('/providers', { ...FEES, feeFixed: -1, fxMarginPercent: 100 }),
  ).rejects.toMatchObject({ fields: { feeFixed: 'too_small:0', fxMarginPercent: 'too_large:50' } });
});

it('reconfirms fees with an empty edit', async () => {
  const quote = await moderator.post('/providers', FEES);
  server.clock.advance(DAY_MS);
  const { updatedAt } = await moderator.patch(`/providers/${quote.id}`, {});
  expect(Date.parse(updatedAt) - Date.parse(quote.updatedAt)).toBeGreaterThanOrEqual(DAY_MS);
});

it('pages by provider name', async () => {
  for (const provider of ['Gamma', 'alpha', 'Beta']) {
    await moderator.post('/providers', { ...FEES, provider });
  }
  const { nextCursor } = await moderator.get('/providers?limit=2');
  const { items } = await moderator.get(`/providers?cursor=${nextCursor}`);
  expect(items.map((quote) => quote.provider)).toEqual(['Gamma']);
});

it('deletes a record', async () => {
  const { id } = await moderator.post('/providers', FEES);
  await moderator.delete(`/providers/${id}`);
  expect((await moderator.get('/providers')).items).toEqual([]);
});
