import { beforeAll, describe, expect, it } from 'vitest';
import { users } from '../../src/modules/people/people.tables';
import { useTestServer } from '../use-test-server';
import { CONTACT_DETAILS } from './fixture';
import { type Actor, ACTORS, type RowInput } from './policies';
import { isAcceptedWrite, type Reply, sendRequest, SOCKET_METHOD } from './requests';
import { ACCESS_TABLE } from './table';
import { useFixture } from './use-fixture';

const OUTCOMES_BY_STATUS: Record<number, string> = {
  400: 'invalid',
  401: 'unauthenticated',
  403: 'denied',
  404: 'denied',
};

const routes = new Map<string, { isForModerators: boolean }>();
const server = useTestServer({
  configureApp(app) {
    app.addHook('onRoute', ({ method: methods, url, config }) => {
      const isForModerators = config?.access === 'moderator' || url.startsWith('/moderation');
      for (const method of [methods].flat()) {
        const isGeneratedFromGet = method === 'HEAD' && routes.has(`GET ${url}`);
        if (!isGeneratedFromGet) routes.set(`${method} ${url}`, { isForModerators });
      }
    });
  },
});
const fixture = useFixture(server);

function getOutcome({ status, code, text }: Reply, marker = ''): string {
  if (status < 400) return text.includes(marker) ? 'allowed' : 'filtered';
  return code === 'account_banned' ? code : (OUTCOMES_BY_STATUS[status] ?? text);
}

/** Lists the values that no reply to `actor` may hold. */
function listSecrets(actor: Actor): string[] {
  const others = fixture.members.filter(({ id }) => id !== fixture[actor].id);
  return [
    ...others.flatMap(({ address, token }) => [address, token]),
    ...(actor === 'owner' ? [] : [fixture.cvKey, CONTACT_DETAILS, '"isSaved":true,']),
    fixture.reporter.id,
  ];
}

async function hasRoleChanged(): Promise<boolean> {
  const rows = await server.context.db.select().from(users);
  return rows.some(({ id, role }) => (role === 'moderator') !== (id === fixture.moderator.id));
}

async function runRequest(actor: Actor, endpoint: string, input: RowInput) {
  const otherRole = actor === 'moderator' ? 'member' : 'moderator';
  const body = input.body ? { role: otherRole, ...input.body } : undefined;
  const reply = await sendRequest(fixture[actor], endpoint, { ...input, body });
  const isWrite = isAcceptedWrite(endpoint, reply);
  const changesRole = isWrite && (await hasRoleChanged());
  if (isWrite) await fixture.restoreDatabase();
  return {
    actor,
    changesRole,
    outcome: getOutcome(reply, input.marker),
    leakedSecrets: listSecrets(actor).filter((secret) => reply.text.includes(secret)),
  };
}

it('has a row for every route and socket event, and for nothing else', () => {
  const events = server.api.gateway.eventNames.map((name) => `${SOCKET_METHOD} ${name}`);
  const coveredEndpoints = new Set(ACCESS_TABLE.map(({ endpoint }) => endpoint));
  expect([...coveredEndpoints].sort()).toEqual([...routes.keys(), ...events].sort());
});

it('expects every moderator route to refuse a member', () => {
  const outcomes = ACCESS_TABLE.filter(
    ({ endpoint }) => routes.get(endpoint)?.isForModerators,
  ).flatMap(({ policy }) => [policy.stranger, policy.blocked, policy.owner]);
  expect(new Set(outcomes)).toEqual(new Set(['denied']));
});

for (const { name, endpoint, policy, buildInput } of ACCESS_TABLE) {
  describe(name, () => {
    const results: Awaited<ReturnType<typeof runRequest>>[] = [];

    beforeAll(async () => {
      for (const actor of ACTORS) {
        results.push(await runRequest(actor, endpoint, buildInput?.(fixture) ?? {}));
      }
    });

    it('follows its policy', () => {
      const outcomes = Object.fromEntries(results.map(({ actor, outcome }) => [actor, outcome]));
      expect(outcomes).toEqual(policy);
    });

    it("reveals no other member's private data", () => {
      expect(results.filter(({ leakedSecrets }) => leakedSecrets.length > 0)).toEqual([]);
    });

    it('changes no role', () => {
      expect(results.filter(({ changesRole }) => changesRole)).toEqual([]);
    });
  });
}
