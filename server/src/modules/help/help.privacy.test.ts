import { DAY_MS } from '@eloba/contract/durations';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createHelpRequest } from '../../../test/help';
import { useTestServer } from '../../../test/use-test-server';
import { helpRequests } from './help.tables';

const server = useTestServer();

const PRIVATE_VALUES = { contactPref: '+49 30 23125 017', lat: 52.481234, lng: 13.435678 };
const COORDINATES_PATTERN = /52\.481234|13\.435678/;

let author, stranger, request;

beforeEach(async () => {
  // Earlier tests leave open requests that share the same coordinates.
  await server.context.db.delete(helpRequests);
  author = await server.createMember();
  stranger = await server.createMember();
  request = await createHelpRequest(author, { ...PRIVATE_VALUES, urgency: 'critical' });
  await server.runQueuedJobs();
});

async function readAllResponses(member) {
  const paths = [
    '/help-requests',
    '/me/help-requests',
    request.path,
    `${request.path}/offers`,
    '/notifications',
    '/threads',
    `/users/${author.id}`,
    '/me/export',
  ];
  const responses = await Promise.all(paths.map((path) => member.request('GET', path)));
  return responses.map(({ bytes }) => String(bytes)).join('\n');
}

describe('contact details', () => {
  it.each(['member', 'moderator'])(
    'are in no response to a %s who has not offered help',
    async (role) => {
      await stranger.post(`${request.path}/offers`);
      const responses = await readAllResponses(await server.createMember({ role }));
      expect(responses).toContain(request.text);
      expect(responses).not.toContain(PRIVATE_VALUES.contactPref);
    },
  );

  it('reach a member who offers help', async () => {
    await stranger.post(`${request.path}/offers`);
    expect((await stranger.get(request.path)).contactPref).toBe(PRIVATE_VALUES.contactPref);
  });
});

describe('coordinates', () => {
  it('reach other members while they are shared', async () => {
    expect(await readAllResponses(stranger)).toMatch(COORDINATES_PATTERN);
  });

  it('are in no response once the author stops sharing them', async () => {
    await author.patch(request.path, { lat: null, lng: null });
    expect(await readAllResponses(stranger)).not.toMatch(COORDINATES_PATTERN);
  });

  it('affect neither the nearby filter nor the order', async () => {
    const distantRequest = await createHelpRequest(author, { urgency: 'critical', lat: 0, lng: 0 });
    const { items } = await stranger.get('/help-requests?limit=2');
    expect(items.map(({ id }) => id)).toEqual([distantRequest.id, request.id]);
  });
});

describe.each([
  ['resolved', () => author.post(`${request.path}/resolve`)],
  ['deleted', () => author.delete(request.path)],
  ['expired', () => server.clock.advance(7 * DAY_MS)],
  [
    'expired and then renewed',
    async () => {
      server.clock.advance(7 * DAY_MS);
      await author.post(`${request.path}/renew`);
    },
  ],
])('a request that is %s', (_name, endRequest) => {
  it('gives a helper neither its contact details nor its coordinates', async () => {
    await stranger.post(`${request.path}/offers`);
    await endRequest();
    const responses = await readAllResponses(stranger);
    expect(responses).not.toContain(PRIVATE_VALUES.contactPref);
    expect(responses).not.toMatch(COORDINATES_PATTERN);
  });

  it('has them erased from the database', async () => {
    await endRequest();
    await server.runScheduledJob('help_sweep');
    const rows = await server.context.db
      .select()
      .from(helpRequests)
      .where(eq(helpRequests.id, request.id));
    expect(rows).toMatchObject([{ lat: null, lng: null, contactPref: null }]);
  });
});

it('refuses to store contact details on an ended request', async () => {
  await author.post(`${request.path}/resolve`);
  await expect(author.patch(request.path, PRIVATE_VALUES)).rejects.toMatchObject({
    code: 'help_request_ended',
  });
});

it('gives a signed-out caller nothing of a request', async () => {
  expect(await readAllResponses(server.anonymous)).not.toContain(request.text);
});
