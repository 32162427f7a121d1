import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createEvent } from '../../../test/events';
import { useTestServer } from '../../../test/use-test-server';
import { setUserBanned } from '../people/people.account';

const MEMBER_COUNT = 6;
const TIMEOUT_MS = 120_000;

const server = useTestServer();

const capacities = fc.option(fc.integer({ min: 1, max: 4 }), { freq: 10 });
const operations = fc.record({
  type: fc.constantFrom('join', 'join', 'join', 'cancel', 'ban', 'resize'),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
  capacity: capacities,
});

/** The model is one queue in order of arrival, whose first `capacity` members are going. */
function splitQueue({ queue, capacity }) {
  const seatCount = capacity ?? queue.length;
  return { going: queue.slice(0, seatCount), waitlist: queue.slice(seatCount) };
}

function applyToModel(model, { type, capacity }, member) {
  if (type === 'resize') {
    const isRefused = capacity !== null && capacity < splitQueue(model).going.length;
    return isRefused ? model : { ...model, capacity };
  }
  if (type === 'join') return { ...model, queue: [...new Set([...model.queue, member.id])] };
  return { ...model, queue: model.queue.filter((id) => id !== member.id) };
}

async function applyToServer({ organizer, path }, { type, capacity }, member) {
  if (type === 'join') await member.put(`${path}/rsvp`);
  if (type === 'cancel') await member.delete(`${path}/rsvp`);
  if (type === 'resize') await organizer.request('PATCH', path, { capacity });
  if (type === 'ban') {
    await setUserBanned(server.context, member.id, true);
    await setUserBanned(server.context, member.id, false);
  }
}

async function readServerState({ organizer, path }) {
  const listIds = async (state) =>
    (await organizer.get(`${path}/attendees?state=${state}`)).items.map(({ id }) => id);
  const [{ capacity, goingCount, waitlistCount }, going, waitlist] = await Promise.all([
    organizer.get(path),
    listIds('going'),
    listIds('waitlist'),
  ]);
  return { capacity, goingCount, waitlistCount, going, waitlist };
}

it(
  'matches a first-come, first-served queue after every operation',
  { timeout: TIMEOUT_MS },
  async () => {
    const members = await Promise.all(
      Array.from({ length: MEMBER_COUNT }, () => server.createMember()),
    );
    const sequences = fc.array(operations, { minLength: 12, maxLength: 20 });

    const property = fc.asyncProperty(capacities, sequences, async (capacity, sequence) => {
      const createdEvent = await createEvent(server, { capacity });
      let model = { capacity, queue: [] };
      for (const operation of sequence) {
        const member = members[operation.memberIndex];
        model = applyToModel(model, operation, member);
        await applyToServer(createdEvent, operation, member);

        const { going, waitlist } = splitQueue(model);
        expect(await readServerState(createdEvent)).toEqual({
          capacity: model.capacity,
          goingCount: going.length,
          waitlistCount: waitlist.length,
          going,
          waitlist,
        });
      }
    });
    await fc.assert(property, { seed: 6, numRuns: 15 });
  },
);
