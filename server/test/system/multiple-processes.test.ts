import { expect, it } from 'vitest';
import { CODES_PER_ADDRESS } from '../../src/modules/auth/auth.codes';
import { createApiClient, waitForEvent } from '../api-client';
import { connectCallDevice } from '../calls';
import { connectDevice, createDirectThread } from '../chats';
import { skipsFfmpegTests } from '../media-files';
import { createAddress } from '../members';
import { createDeployment, routeMember, waitUntil } from './deployment';
import { startDatabaseOutage } from './faults';
import { startMailServer } from './mock-servers';

/** Starts two API processes, and connects one member of a direct thread to each. */
async function startTwoApis(settings = {}) {
  const deployment = await createDeployment({ SOCKET_ADAPTER: 'postgres', ...settings });
  const [, secondUrl] = await Promise.all([
    deployment.startProcess('main'),
    deployment.startExtraApi(),
  ]);
  const first = await connectCallDevice(await deployment.createMember());
  const second = await connectCallDevice(routeMember(await deployment.createMember(), secondUrl));
  return { deployment, first, second, threadId: await createDirectThread(first, second) };
}

it.skipIf(skipsFfmpegTests)('migrates once in concurrent starts (needs ffmpeg)', async () => {
  const deployment = await createDeployment({ SOCKET_ADAPTER: 'postgres' }, 'template0');

  const [, secondUrl] = await Promise.all([
    deployment.startApiAndWorker(),
    deployment.startExtraApi(),
    deployment.startProcess('worker'),
  ]);

  const member = routeMember(await deployment.createMember(), secondUrl);
  expect((await member.get('/groups?q=Berlin')).items).toHaveLength(1);
  expect(await createApiClient(deployment.url).get('/ready')).toEqual({ status: 'ok' });
});

it('delivers a message to a member on another process', async () => {
  const { first, second, threadId } = await startTwoApis();
  const delivery = waitForEvent(second.socket, 'message:new');

  const { id } = await first.send(threadId, 'Salam');

  expect(await delivery).toMatchObject({ id, body: 'Salam' });
});

it('relays call signalling between processes, also past the size of a NOTIFY', async () => {
  const { first: caller, second: callee, threadId } = await startTwoApis();
  const [{ meetingId }] = await Promise.all([
    callee.waitForCallUpdate(),
    caller.startCall(threadId),
  ]);
  await callee.acceptCall(meetingId);
  const sdp = 'a=candidate '.repeat(1000);
  const offer = waitForEvent(callee.socket, 'call:offer');
  const answer = waitForEvent(caller.socket, 'call:answer');

  await caller.emitEvent('call:offer', { meetingId, sdp });
  await callee.emitEvent('call:answer', { meetingId, sdp: 'v=0' });

  expect(await offer).toMatchObject({ sdp, fromUserId: caller.id });
  expect(await answer).toMatchObject({ sdp: 'v=0', fromUserId: callee.id });
});

it('applies a ban on every process', async () => {
  const { deployment, second } = await startTwoApis();
  const moderator = await deployment.createMember({ role: 'moderator' });
  const disconnection = waitForEvent(second.socket, 'disconnect');

  await moderator.put(`/moderation/users/${second.id}/ban`, { reason: 'Fraud.' });

  expect(await disconnection).toBe('io server disconnect');
  await expect(second.get('/threads')).rejects.toMatchObject({ status: 403 });
});

it('relays messages again after a database outage', async () => {
  const { deployment, first, second, threadId } = await startTwoApis();
  const reset = waitForEvent(second.socket, 'disconnect');

  const endOutage = await startDatabaseOutage(deployment);
  await expect(first.send(threadId, 'Lost')).rejects.toMatchObject({ code: 'internal_error' });
  await endOutage();

  // Closing the transport makes a client reconnect and fetch what it missed.
  expect(await reset).toBe('transport close');
  await waitUntil(async () => {
    const [sender, recipient] = await Promise.all([connectDevice(first), connectDevice(second)]);
    const outcome = Promise.race([
      waitForEvent(recipient.socket, 'message:new'),
      ...[sender, recipient].map(({ socket }) => waitForEvent(socket, 'disconnect')),
    ]);
    expect(sender.socket.connected && recipient.socket.connected).toBe(true);
    await sender.send(threadId, 'Salam');
    expect(await outcome).toMatchObject({ body: 'Salam' });
  });
});

it("shares an account's rate limit between processes", async () => {
  const { first, second } = await startTwoApis();
  const firstOnSecondApi = routeMember(first, second.baseUrl);
  await firstOnSecondApi.get('/me/export');

  await waitUntil(async () => expect((await first.request('GET', '/me/export')).status).toBe(429));

  expect((await firstOnSecondApi.request('GET', '/me/export')).status).toBe(429);
  expect((await second.request('GET', '/me/export')).status).toBe(200);
});

it('shares the limit on sign-in codes between processes', async () => {
  const { first, second } = await startTwoApis({ SMTP_URL: (await startMailServer()).url });
  const address = createAddress();

  for (let index = 0; index < CODES_PER_ADDRESS.max; index++) {
    await first.post('/auth/code', { address });
  }

  await expect(second.post('/auth/code', { address })).rejects.toMatchObject({
    code: 'too_many_codes',
  });
});
