import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { type DeviceStorage, launchChatApp } from '../../../test/chat-app';
import { createGroupThread, listMessages, sendMessage } from '../../../test/chats';
import type { TestMember } from '../../../test/members';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();

const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };
const FAULTS = ['lostRequest', 'lostAcknowledgement', 'lostEvent'] as const;
const ACTIONS = ['delete', 'disconnect', 'connect', 'restart', ...FAULTS] as const;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.oneof(fc.constant('send' as const), fc.constantFrom(...ACTIONS)),
});

function createDevice(member: TestMember, threadId: string, name: string) {
  const storage: DeviceStorage = { entries: [] };
  let app = launchChatApp(member, threadId, storage);
  let sendCount = 0;
  const expectedBodies: string[] = [];

  async function queueMessage() {
    const body = `${name}:${++sendCount}`;
    expectedBodies.push(body);
    await app.outbox.addEntry({ clientId: body, threadId, type: 'text', body, queuedAt: '' });
  }

  async function deleteOldestMessage() {
    const messages = await listMessages(member, threadId);
    const message = messages.find(({ body }) => body === expectedBodies[0]);
    if (!message) return;
    await member.delete(`/messages/${message.id}`);
    expectedBodies.shift();
  }

  return {
    name,
    storage,
    expectedBodies,
    async runAction(action: (typeof ACTIONS)[number] | 'send') {
      if (action === 'send') return queueMessage();
      if (action === 'delete') return deleteOldestMessage();
      if (action === 'connect' || action === 'disconnect') return app[action]();
      if (action !== 'restart') return void app.faults.add(action);
      app.kill();
      app = launchChatApp(member, threadId, storage);
      await app.connect();
    },
    async repairNetwork() {
      app.faults.clear();
      if (app.isOffline()) await app.connect();
    },
    /** Retries at once, where the outbox would wait for its timer. */
    isOutboxDrained() {
      app.outbox.flushEntries();
      return storage.entries.length === 0;
    },
    kill: () => app.kill(),
  };
}

it('ends with the same messages in the same order on every device', async () => {
  const aysel = await server.createMember();
  const rashad = await server.createMember();

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 45 }),
    async (steps) => {
      const threadId = await createGroupThread(aysel, [rashad]);
      const devices = [aysel, aysel, rashad].map((member, index) =>
        createDevice(member, threadId, `device${index}`),
      );
      try {
        for (const device of devices) await device.repairNetwork();
        for (const { deviceIndex, action } of steps) await devices[deviceIndex].runAction(action);
        for (const device of devices) await device.repairNetwork();
        await vi.waitUntil(() => devices.every((device) => device.isOutboxDrained()), WAIT_OPTIONS);
        // A device notices a lost event by the gap before the next message.
        await sendMessage(rashad, threadId, 'last');

        const messages = await listMessages(aysel, threadId);
        const bodies = messages.map(({ body }) => body);
        expect(messages).toHaveLength(steps.filter(({ action }) => action === 'send').length + 1);
        for (const { name, storage, expectedBodies } of devices) {
          expect(bodies.filter((body) => body.startsWith(name))).toEqual(expectedBodies);
          await expect
            .poll(() => storage.snapshot?.messages, WAIT_OPTIONS)
            .toMatchObject(messages.map(({ id, seq, body }) => ({ id, seq, body })));
        }
      } finally {
        for (const device of devices) device.kill();
      }
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 12, endOnFailure: true });
});
