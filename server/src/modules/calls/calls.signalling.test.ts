import { createHmac } from 'node:crypto';
import { HOUR_MS } from '@eloba/contract/durations';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient, waitForEvent } from '../../../test/api-client';
import {
  connectCallDevice,
  createAnsweredCall,
  createCallDevice,
  createCallGroup,
  createCallPair,
  createRingingCall,
} from '../../../test/calls';
import { findFreePort } from '../../../test/ports';
import { useTestServer } from '../../../test/use-test-server';
import { startApi } from '../../api';

const TURN_SETTINGS = { TURN_URLS: 'turn:127.0.0.1:3478', TURN_SECRET: 'turn-secret' };
const SIGNALS = [
  ['call:offer', { sdp: 'v=0\r\n' }],
  ['call:answer', { sdp: 'v=0\r\n' }],
  ['call:ice', { candidate: { candidate: 'candidate:1', sdpMid: '0' } }],
];

const server = useTestServer({ settings: { SOCKET_ADAPTER: 'postgres', ...TURN_SETTINGS } });

/** Starts another API on the same database. It shares no sockets or rooms with the first. */
async function startAnotherApi() {
  const port = await findFreePort();
  const config = { ...server.context.config, PORT: port };
  const { close } = await startApi({ ...server.context, config });
  function reconnectDevice(device) {
    device.socket.disconnect();
    const client = createApiClient(`http://127.0.0.1:${port}`, device.token);
    return connectCallDevice({ ...device, ...client }, device.clientId);
  }
  return { close, reconnectDevice };
}

test.each(SIGNALS)('%s reaches the other participant', async (eventName, payload) => {
  const { caller, callee, meetingId } = await createAnsweredCall(server);
  const signal = waitForEvent(callee.socket, eventName);
  await caller.emitEvent(eventName, { meetingId, ...payload });
  expect(await signal).toEqual({ meetingId, fromUserId: caller.id, generation: 0, ...payload });
});

test.each(SIGNALS)('%s is refused before the callee accepts', async (eventName, payload) => {
  const { caller, callee, meetingId } = await createRingingCall(server);
  for (const device of [caller, callee]) {
    await expect(device.emitEvent(eventName, { meetingId, ...payload })).rejects.toMatchObject({
      code: 'forbidden',
    });
  }
});

test.each(SIGNALS)('%s from a stranger is refused', async (eventName, payload) => {
  const { meetingId } = await createAnsweredCall(server);
  const stranger = await createCallDevice(server);
  await expect(stranger.emitEvent(eventName, { meetingId, ...payload })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a signal in a group call reaches only its addressee', async () => {
  const { caller, callees, threadId } = await createCallGroup(server, 2);
  const { meetingId } = (await caller.startCall(threadId)).call;
  for (const callee of callees) await callee.acceptCall(meetingId);
  const firstOffers = Promise.all(callees.map(({ socket }) => waitForEvent(socket, 'call:offer')));
  for (const { id } of callees) {
    await caller.emitEvent('call:offer', { meetingId, toUserId: id, sdp: id });
  }
  expect(await firstOffers).toMatchObject(callees.map(({ id }) => ({ sdp: id })));
});

test('a large offer crosses from one API to another', async () => {
  const { caller, callee, meetingId } = await createRingingCall(server);
  const otherApi = await startAnotherApi();
  onTestFinished(otherApi.close);
  const remoteCallee = await otherApi.reconnectDevice(callee);
  await remoteCallee.acceptCall(meetingId);

  const sdp = 'a=rtpmap:96 VP8/90000\r\n'.repeat(1000);
  const offer = waitForEvent(remoteCallee.socket, 'call:offer');
  await caller.emitEvent('call:offer', { meetingId, sdp });
  expect(await offer).toMatchObject({ sdp });
});

test('signalling resumes after an API restart', async () => {
  const { caller, callee, threadId } = await createCallPair(server);
  const oldApi = await startAnotherApi();
  const { call } = await (await oldApi.reconnectDevice(caller)).startCall(threadId);
  await (await oldApi.reconnectDevice(callee)).acceptCall(call.meetingId);
  await oldApi.close();

  const newApi = await startAnotherApi();
  onTestFinished(newApi.close);
  const devices = await Promise.all([caller, callee].map(newApi.reconnectDevice));
  for (const device of devices) await device.syncCall();
  const offer = waitForEvent(devices[1].socket, 'call:offer');
  await devices[0].emitEvent('call:offer', { meetingId: call.meetingId, sdp: 'v=0' });
  expect(await offer).toMatchObject({ fromUserId: caller.id });
});

test('with TURN, a call is relayed with a credential that lasts six hours', async () => {
  const { caller, threadId } = await createCallPair(server);
  const { iceConfiguration } = await caller.startCall(threadId);
  const { username } = iceConfiguration.iceServers[0];
  const credential = createHmac('sha1', 'turn-secret').update(username).digest('base64');

  expect(iceConfiguration).toEqual({
    iceTransportPolicy: 'relay',
    iceServers: [{ urls: [TURN_SETTINGS.TURN_URLS], username, credential }],
  });
  const lifetimeMs = parseInt(username) * 1000 - server.clock.now().getTime();
  expect(lifetimeMs / HOUR_MS).toBeCloseTo(6, 1);
});

test('the TURN username does not identify the member', async () => {
  const { caller, threadId } = await createCallPair(server);
  const { iceConfiguration } = await caller.startCall(threadId);
  expect(iceConfiguration.iceServers[0].username).not.toContain(caller.id);
});
