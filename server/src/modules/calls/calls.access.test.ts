import { expect, test } from 'vitest';
import {
  createAnsweredCall,
  createCallDevice,
  createCallGroup,
  createCallPair,
  createRingingCall,
} from '../../../test/calls';
import { createChatRequest } from '../../../test/chats';
import { useTestServer } from '../../../test/use-test-server';
import { removeExpiredParticipants } from './calls.lease';

const server = useTestServer();

async function banMember({ id }) {
  const moderator = await server.createMember({ role: 'moderator' });
  await moderator.put(`/moderation/users/${id}/ban`, { reason: 'Harassment' });
}

test("a stranger cannot start a thread's call", async () => {
  const { threadId } = await createCallPair(server);
  const stranger = await createCallDevice(server);
  await expect(stranger.startCall(threadId)).rejects.toMatchObject({ code: 'not_thread_member' });
});

test('a stranger cannot join by meetingId', async () => {
  const { meetingId } = await createRingingCall(server);
  const stranger = await createCallDevice(server);
  await expect(stranger.acceptCall(meetingId)).rejects.toMatchObject({ code: 'not_thread_member' });
});

test('a stranger cannot end a call', async () => {
  const { caller, meetingId } = await createAnsweredCall(server);
  await (await createCallDevice(server)).endCall(meetingId);
  expect((await caller.syncCall()).participants).toHaveLength(2);
});

test('a stranger cannot read an ended call', async () => {
  const { caller, meetingId } = await createAnsweredCall(server);
  await caller.endCall(meetingId);
  expect(await (await createCallDevice(server)).syncCall({ meetingId })).toBeNull();
});

test('a city thread has no calls', async () => {
  const { caller, callee } = await createCallPair(server);
  const city = await server.findCity('Berlin');
  for (const member of [caller, callee]) await member.put(`/groups/${city.id}/membership`);
  await expect(caller.startCall(city.id)).rejects.toMatchObject({ code: 'call_not_allowed' });
});

test('the sender of a chat request cannot ring its recipient', async () => {
  const sender = await createCallDevice(server);
  const thread = await createChatRequest(sender, await server.createMember());
  await expect(sender.startCall(thread.id)).rejects.toMatchObject({
    code: 'call_chat_not_accepted',
  });
});

test('calling the sender of a chat request accepts it', async () => {
  const recipient = await createCallDevice(server);
  const thread = await createChatRequest(await server.createMember(), recipient);
  await recipient.startCall(thread.id);
  expect(await recipient.get(`/threads/${thread.id}`)).toMatchObject({ request: null });
});

test.each(['caller', 'callee'])('after a block, the %s cannot ring the other', async (role) => {
  const pair = await createCallPair(server);
  await pair.callee.put(`/users/${pair.caller.id}/block`);
  await expect(pair[role].startCall(pair.threadId)).rejects.toMatchObject({ code: 'blocked' });
});

test('a block ends the call between the two members', async () => {
  const { caller, callee } = await createAnsweredCall(server);
  await callee.put(`/users/${caller.id}/block`);
  expect(await caller.syncCall()).toBeNull();
});

test('a group call does not ring a member who has blocked the caller', async () => {
  const { caller, callees, threadId } = await createCallGroup(server, 2);
  await callees[0].put(`/users/${caller.id}/block`);
  await caller.startCall(threadId);
  expect(await callees[0].syncCall()).toBeNull();
});

test('a member cannot join a group call with someone who has blocked them', async () => {
  const { caller, callees, threadId } = await createCallGroup(server, 2);
  await caller.put(`/users/${callees[0].id}/block`);
  await caller.startCall(threadId);
  await expect(callees[0].startCall(threadId)).rejects.toMatchObject({ code: 'call_not_allowed' });
});

test('a muted group chat does not ring', async () => {
  const { caller, callees, threadId } = await createCallGroup(server, 2);
  await callees[0].put(`/threads/${threadId}/mute`);
  await caller.startCall(threadId);
  expect(await callees[0].syncCall()).toBeNull();
});

test('a member who is removed from the group chat is removed from its call', async () => {
  const { caller, callees, threadId } = await createCallGroup(server, 2);
  const { call } = await caller.startCall(threadId);
  await callees[0].acceptCall(call.meetingId);
  await caller.delete(`/threads/${threadId}/members/${callees[0].id}`);
  await removeExpiredParticipants(server.context);
  expect((await caller.syncCall()).participants).toHaveLength(1);
});

test("a ban stops the member's call from ringing", async () => {
  const { caller, callee } = await createRingingCall(server);
  await banMember(caller);
  expect(await callee.syncCall()).toBeNull();
});

test('a banned member cannot be called', async () => {
  const { caller, callee, threadId } = await createCallPair(server);
  await banMember(callee);
  await expect(caller.startCall(threadId)).rejects.toMatchObject({ code: 'call_not_allowed' });
});

test('deleting an account ends its call', async () => {
  const { caller, callee } = await createAnsweredCall(server);
  await caller.delete('/me');
  expect(await callee.syncCall()).toBeNull();
});

test('a member can dial 20 times in 10 minutes', async () => {
  const { caller, threadId } = await createCallPair(server);
  for (let count = 0; count < 20; count++) await caller.startCall(threadId);
  await expect(caller.startCall(threadId)).rejects.toMatchObject({ code: 'rate_limited' });
});

test('without TURN, the server names no ICE server', async () => {
  const { caller, threadId } = await createCallPair(server);
  const { iceConfiguration } = await caller.startCall(threadId);
  expect(iceConfiguration).toEqual({ iceServers: [], iceTransportPolicy: 'all' });
});

test('a refused dial leaves the current call running', async () => {
  const { caller, meetingId } = await createAnsweredCall(server);
  const request = await createChatRequest(caller, await server.createMember());
  await expect(caller.startCall(request.id)).rejects.toThrow();
  expect(await caller.syncCall()).toMatchObject({ meetingId, endedAt: null });
});
