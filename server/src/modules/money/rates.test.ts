import { mkdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { DAY_MS, MINUTE_MS } from '@eloba/contract/durations';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { findFreePort } from '../../../test/ports';
import { buildBulletin } from '../../../test/rates';
import { useTestServer } from '../../../test/use-test-server';
import { rates } from './money.tables';
import { getBakuDate, getBakuMidnight } from './rates.dates';
import { importRatesFile } from './rates.source';

const sourcePort = await findFreePort();
let handleSourceRequest;
let member;
const source = createServer((request, response) => handleSourceRequest(request, response));
source.listen(sourcePort, '127.0.0.1');
afterAll(() => source.close().closeAllConnections());

const server = useTestServer({
  settings: { RATES_SOURCE_URL: `http://127.0.0.1:${sourcePort}/{date}` },
});

beforeEach(async () => {
  member = await server.createMember({ role: 'moderator' });
  await server.context.db.delete(rates);
});

const getDate = (daysBefore = 0) => getBakuDate(server.clock.now(), daysBefore);

async function getRate(base, quote = 'AZN') {
  return (await member.get(`/rates?base=${base}`)).items.find((item) => item.quote === quote);
}

function refreshFromBulletin(date, values) {
  handleSourceRequest = (_request, response) => response.end(buildBulletin(date, values));
  return server.runScheduledJob('money_refresh_rates');
}

async function importText(text) {
  const directory = server.context.config.MEDIA_DIR;
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'rates'), text);
  return importRatesFile(server.context, path.join(directory, 'rates'));
}

describe('rate board', () => {
  it('is empty until a rate is stored', async () => {
    expect(await member.get('/rates?base=USD')).toEqual({ items: [], nextCursor: null });
  });

  it('gives a cross rate with the previous working day', async () => {
    await importText(`date,EUR,TRY\n${getDate(3)},2,0.05\n${getDate()},2,0.04`);
    expect(await getRate('eur', 'TRY')).toMatchObject({ rate: 50, previousRate: 40 });
  });

  it("gives no day's change against a month-old rate", async () => {
    await importText(`date,EUR\n${getDate(30)},1.8\n${getDate()},2`);
    expect((await getRate('EUR')).previousRate).toBeNull();
  });

  it('lists the history of the requested days, oldest first', async () => {
    await importText(`date,USD\n${getDate(30)},1.5\n${getDate(29)},1.6\n${getDate()},1.7`);
    const { items } = await member.get('/rates/history?pair=USD-AZN&days=30');
    expect(items.map((point) => point.rate)).toEqual([1.6, 1.7]);
  });
});

describe('import', () => {
  it("dates a rate by its bulletin's date", async () => {
    await importText(buildBulletin('2026-10-16', { RUB: 2.029 }));
    expect(await getRate('RUB')).toMatchObject({
      rate: 0.02029,
      fetchedAt: '2026-10-15T20:00:00.000Z',
    });
  });

  it('changes nothing when one row is bad', async () => {
    await expect(importText('date,USD\n2026-09-01,1.7\n2026-09-02,x')).rejects.toThrow('Line 3');
    expect(await getRate('USD')).toBeUndefined();
  });

  if (process.env.SAMPLES_DIR) {
    it.each([
      ['cbar-2026-10-16-asked-on-saturday.xml', 0.02029],
      ['azn-history-2026-08-19-to-09-02.csv', 0.019551],
    ])('reads the rouble in the public sample %s', async (fileName, expectedRate) => {
      await importRatesFile(server.context, path.join(process.env.SAMPLES_DIR, 'rates', fileName));
      expect((await getRate('RUB')).rate).toBe(expectedRate);
    });
  }
});

describe('source URL', () => {
  it("confirms a weekend's repeated bulletin at the time of the fetch", async () => {
    await refreshFromBulletin(getDate(2), { USD: 1.7 });
    const { fetchedAt } = await getRate('USD');
    expect(server.clock.now() - Date.parse(fetchedAt)).toBeLessThan(MINUTE_MS);
  });

  it('does not make a bulletin older than a week look fresh', async () => {
    await refreshFromBulletin(getDate(8), { USD: 1.7 });
    expect((await getRate('USD')).fetchedAt).toBe(getBakuMidnight(getDate(8)).toISOString());
  });

  it.each([
    ['is down', (_request, response) => response.destroy()],
    ['answers 500', (_request, response) => response.writeHead(500).end()],
    ['never answers', () => {}],
    ['sends HTML', (_request, response) => response.end('<!doctype html><p>Not found')],
    ['sends zeros', (_request, response) => response.end(buildBulletin(getDate(), { USD: 0 }))],
  ])('keeps the last rates and their age when the source %s', async (_description, handler) => {
    await refreshFromBulletin(getDate(), { USD: 1.7 });
    const expectedRate = await getRate('USD');
    server.clock.advance(DAY_MS);
    handleSourceRequest = handler;
    const shortTimeout = AbortSignal.timeout(300);
    vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(shortTimeout);
    await server.runScheduledJob('money_refresh_rates');
    expect(await getRate('USD')).toEqual(expectedRate);
  });

  it('backfills 30 days', async () => {
    handleSourceRequest = (request, response) => {
      const date = request.url.slice(1).split('.').reverse().join('-');
      response.end(buildBulletin(date, { USD: 1.7 }));
    };
    await server.runScheduledJob('money_backfill_rates');
    expect((await member.get('/rates/history?pair=USD-AZN&days=60')).items).toHaveLength(30);
  });
});

describe("a moderator's entry", () => {
  it('is not replaced by a bulletin of the same date', async () => {
    await member.put('/rates', { base: 'USD', rate: 1.71 });
    await refreshFromBulletin(getDate(), { USD: 1.7 });
    expect(await getRate('USD')).toMatchObject({ rate: 1.71, origin: 'moderator' });
  });

  it('is replaced by a later bulletin', async () => {
    await member.put('/rates', { base: 'USD', rate: 1.71 });
    server.clock.advance(DAY_MS);
    await refreshFromBulletin(getDate(), { USD: 1.7 });
    expect(await getRate('USD')).toMatchObject({ rate: 1.7, origin: 'fetched' });
  });
});
