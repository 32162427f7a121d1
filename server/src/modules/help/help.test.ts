import { DAY_MS, HOUR_MS } from '@eloba/contract/durations';
import { MAX_HELP_REQUESTS_PER_DAY } from '@eloba/contract/help';
import { describe, expect, it } from 'vitest';
import { createHelpRequest, listHelpNotifications } from '../../../test/help';
import { listItemIds } from '../../../test/lists';
import { useTestServer } from '../../../test/use-test-server';
import { encodeCursor } from '../../platform/pagination';

const server = useTestServer();

function listRequestIds(member, path = '/help-requests') {
  return listItemIds(member, path);
}

function createRequests(author, count) {
  return Array.from({ length: count }, () => createHelpRequest(author));
}

describe('creating', () => {
  it('defaults to the city centre and the in-app chat', async () => {
    const author = await server.createMember();
    const { lat, lng } = author.account.homeCity;
    expect(await createHelpRequest(author)).toMatchObject({
      lat,
      lng,
      hasPreciseLocation: false,
      contactPref: 'chat',
    });
  });

  it('creates one request for parallel retries with one clientId', async () => {
    const author = await server.createMember();
    await Promise.all([1, 2, 3].map(() => createHelpRequest(author, { clientId: 'retry' })));
    expect(await listRequestIds(author, '/me/help-requests')).toHaveLength(1);
  });

  it.each([
    ['text', { text: '  ' }],
    ['lat', { lat: 52.5 }],
    ['lat', { lat: 91, lng: 0 }],
    ['cityId', { cityId: '00000000-0000-4000-8000-000000000000' }],
  ])('names the invalid field %s in %j', async (fieldName, overrides) => {
    await expect(createHelpRequest(await server.createMember(), overrides)).rejects.toMatchObject({
      status: 400,
      fields: { [fieldName]: expect.any(String) },
    });
  });
});

describe('the daily limit', () => {
  it('holds under parallel requests', async () => {
    const results = await Promise.allSettled(createRequests(await server.createMember(), 7));
    const errorCodes = results.flatMap((result) => result.reason?.code ?? []);
    expect(errorCodes).toEqual(['help_limit_reached', 'help_limit_reached']);
  });

  it('counts a deleted request for 24 hours', async () => {
    const author = await server.createMember();
    const [request] = await Promise.all(createRequests(author, MAX_HELP_REQUESTS_PER_DAY));
    await author.delete(request.path);
    server.clock.advance(23 * HOUR_MS);
    await server.runScheduledJob('help_sweep');
    await expect(createHelpRequest(author)).rejects.toMatchObject({ status: 429 });
  });

  it('resets after 24 hours', async () => {
    const author = await server.createMember();
    await Promise.all(createRequests(author, MAX_HELP_REQUESTS_PER_DAY));
    server.clock.advance(DAY_MS);
    expect(await createHelpRequest(author)).toMatchObject({ status: 'open' });
  });
});

describe('the nearby list', () => {
  it('pages across neighbouring cities, most urgent first and then newest first', async () => {
    const bakuMember = await server.createMember({ city: 'Baku' });
    const sumgayitMember = await server.createMember({ city: 'Sumgayit' });
    const ids = [];
    for (const [index, urgency] of ['critical', 'low', 'high', 'critical', 'low'].entries()) {
      server.clock.advance(1);
      ids.push((await createHelpRequest(index % 2 ? sumgayitMember : bakuMember, { urgency })).id);
    }
    const firstPage = await bakuMember.get('/help-requests?limit=3');
    const remainingIds = await listRequestIds(
      bakuMember,
      `/help-requests?cursor=${firstPage.nextCursor}`,
    );
    expect([...firstPage.items.map(({ id }) => id), ...remainingIds]).toEqual([
      ids[3],
      ids[0],
      ids[2],
      ids[4],
      ids[1],
    ]);
  });

  it('includes a distant city only when asked for it', async () => {
    const request = await createHelpRequest(await server.createMember({ city: 'London' }));
    const viewer = await server.createMember({ city: 'Moscow' });
    expect(await listRequestIds(viewer)).toEqual([]);
    expect(await listRequestIds(viewer, `/help-requests?cityId=${request.cityId}`)).toEqual([
      request.id,
    ]);
  });

  it('refuses a cursor whose rank overflows an integer', async () => {
    const viewer = await server.createMember();
    const cursor = encodeCursor([2 ** 40, new Date(), viewer.id]);
    await expect(viewer.get(`/help-requests?cursor=${cursor}`)).rejects.toMatchObject({
      code: 'invalid_cursor',
    });
  });
});

describe('expiry', () => {
  it('removes a request from the list after 7 days, before any sweep', async () => {
    const author = await server.createMember();
    await createHelpRequest(author);
    server.clock.advance(7 * DAY_MS);
    expect(await listRequestIds(author)).toEqual([]);
  });

  it('warns the author once, within the last day', async () => {
    const author = await server.createMember();
    const { id } = await createHelpRequest(author);
    const warningCounts = [];
    for (const durationMs of [6 * DAY_MS - HOUR_MS, 2 * HOUR_MS, HOUR_MS]) {
      server.clock.advance(durationMs);
      await server.runScheduledJob('help_sweep');
      warningCounts.push((await listHelpNotifications(author, id)).length);
    }
    expect(warningCounts).toEqual([0, 1, 1]);
  });

  it('restarts on renewal', async () => {
    const author = await server.createMember();
    const { path } = await createHelpRequest(author);
    server.clock.advance(6 * DAY_MS);
    await author.post(`${path}/renew`);
    server.clock.advance(6 * DAY_MS);
    await server.runScheduledJob('help_sweep');
    expect(await author.get(path)).toMatchObject({ status: 'open' });
  });

  it('does not let a renewal reopen a resolved request', async () => {
    const author = await server.createMember();
    const { path } = await createHelpRequest(author);
    await author.post(`${path}/resolve`);
    await expect(author.post(`${path}/renew`)).rejects.toMatchObject({
      code: 'help_request_ended',
    });
  });
});

it('counts each other member who opened a request once', async () => {
  const [author, reader, listViewer] = await Promise.all(
    [1, 2, 3].map(() => server.createMember()),
  );
  const { path } = await createHelpRequest(author);
  await Promise.all([
    author.get(path),
    reader.get(path),
    reader.get(path),
    listViewer.get('/help-requests'),
  ]);
  expect(await author.get(path)).toMatchObject({ viewCount: 1 });
});

it.each([
  ['PATCH', '', { text: 'Changed' }],
  ['POST', '/renew'],
  ['POST', '/resolve'],
  ['DELETE', ''],
  ['GET', '/offers'],
])('allows %s /help-requests/:id%s to the author only', async (method, suffix, body) => {
  const { path } = await createHelpRequest(await server.createMember());
  const stranger = await server.createMember();
  expect(await stranger.request(method, path + suffix, body)).toMatchObject({ status: 403 });
});

it('accepts a report of a request', async () => {
  const { id } = await createHelpRequest(await server.createMember());
  const reporter = await server.createMember();
  const report = { targetType: 'help', targetId: id, reason: 'Scam' };
  expect(await reporter.request('POST', '/reports', report)).toMatchObject({ status: 201 });
});
