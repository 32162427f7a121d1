import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../use-test-server';
import {
  applyMutation,
  listEdgeMutations,
  listFields,
  malformedValueArbitrary,
  type Mutation,
} from './mutations';
import { isAcceptedWrite, type RequestInput, sendRequest } from './requests';
import { ACCESS_TABLE } from './table';
import { useFixture } from './use-fixture';

const SEED = Number(process.env.FUZZ_SEED ?? 1918);
const RANDOM_RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 2);
const SENDERS = ['owner', 'stranger', 'moderator'] as const;
const RAW_BODIES = {
  truncated: '{"text":',
  deep: '['.repeat(20_000) + ']'.repeat(20_000),
  oversized: JSON.stringify({ text: 'x'.repeat(270_000) }),
};

const server = useTestServer();
const fixture = useFixture(server);

for (const [rowIndex, { name, endpoint, policy, buildInput }] of ACCESS_TABLE.entries()) {
  const sender = SENDERS.find((actor) => policy[actor] === 'allowed') ?? 'owner';

  const expectNoServerError = async (input: RequestInput) => {
    const reply = await sendRequest(fixture[sender], endpoint, input);
    if (isAcceptedWrite(endpoint, reply)) await fixture.restoreDatabase();
    expect(reply.status, reply.text).toBeLessThan(500);
  };

  if (buildInput) {
    it(`${name} survives a malformed value in any field`, async () => {
      const validInput = buildInput(fixture);
      const fields = listFields(validInput);
      if (fields.length === 0) return expectNoServerError(validInput);
      const examples = listEdgeMutations(fields).map((mutation): [Mutation] => [mutation]);
      const mutationArbitrary = fc.record({
        path: fc.constantFrom(...fields.map(({ path }) => path)),
        value: malformedValueArbitrary,
      });
      await fc.assert(
        fc.asyncProperty(mutationArbitrary, (mutation) =>
          expectNoServerError(applyMutation(validInput, mutation)),
        ),
        {
          examples,
          seed: SEED + rowIndex,
          numRuns: examples.length + fields.length * RANDOM_RUNS_PER_FIELD,
          endOnFailure: true,
        },
      );
    });
  }

  if (/^(POST|PUT|PATCH|DELETE)/.test(endpoint)) {
    describe(name, () => {
      it.each(Object.entries(RAW_BODIES))('survives a body that is %s', (_kind, rawBody) =>
        expectNoServerError({ ...buildInput?.(fixture), rawBody }),
      );
    });
  }
}
