import { RING_TIMEOUT_MS } from '@eloba/contract/calls';
import { describe, expect, it } from 'vitest';
import {
  connectCallDevice,
  createAnsweredCall,
  createCallDevice,
  createCallGroup,
  createCallPair,
  createRingingCall,
  listCallLines,
} from '../../../test/calls';
import { createDirectThread } from '../../../test/chats';
import { useTestServer } from '../../../test/use-test-server';
import { LEASE_DURATION_MS, removeExpiredParticipants, renewLeases } from './calls.lease';

const server = useTestServer();

/** Moves the clock while `devices` stay connected, in steps that are shorter than a lease. */
async function advanceClock(milliseconds: number, devices) {
  const joinedDevices = devices.map(({ id, clientId }) => ({ userId: id, clientId }));
  for (let elapsedMs = 0; elapsedMs < milliseconds; elapsedMs += 5000) {
    server.clock.advance(5000);
    await renewLeases(server.context, joinedDevices);
  }
  await removeExpiredParticipants(server.context);
}

async function disconnectDevice(device) {
  device.socket.disconnect();
  const listSockets = () => server.api.gateway.listLocalSockets(device.id);
  await expect.poll(listSockets, { timeout: 20_000 }).toHaveLength(0);
}

describe('a direct call', () => {
  it('rings the callee', async () => {
    const { caller, callee, threadId } = await createCallPair(server);
    const update = callee.waitForCallUpdate();
    const { call } = await caller.startCall(threadId, 'video');

    expect(await update).toEqual({ meetingId: call.meetingId });
    expect(await callee.syncCall()).toMatchObject({
      isRinging: true,
      mode: 'video',
      participants: [{ user: { id: caller.id } }],
    });
  });

  it('sends a push to the callee alone', async () => {
    const { caller, callee, threadId } = await createCallPair(server);
    for (const member of [caller, callee]) await member.put('/me/push-token', { token: member.id });
    await caller.startCall(threadId);
    await server.runQueuedJobs();
    expect(server.sentPushes).toMatchObject([{ tokens: [callee.id], body: 'Incoming voice call' }]);
  });

  it('leaves a line with the time since it was answered', async () => {
    const { caller, callee, threadId, meetingId } = await createRingingCall(server);
    await advanceClock(30_000, [caller]);
    await callee.acceptCall(meetingId);
    await advanceClock(90_000, [caller, callee]);
    const end = caller.waitForCallEnd();
    await callee.endCall(meetingId);

    expect(await end).toEqual({ meetingId, outcome: 'completed' });
    const [line] = await listCallLines(callee, threadId);
    expect(line.durationSec).toBeGreaterThanOrEqual(90);
    expect(line.durationSec).toBeLessThan(120);
  });

  it.each([
    ['callee', 'declined'],
    ['caller', 'missed'],
  ])('that the %s ends while it rings is %s', async (role, outcome) => {
    const call = await createRingingCall(server);
    const ends = Promise.all([call.caller.waitForCallEnd(), call.callee.waitForCallEnd()]);
    await call[role].endCall(call.meetingId);

    expect(await ends).toMatchObject([{ outcome }, { outcome }]);
    expect(await listCallLines(call.callee, call.threadId)).toEqual([
      { mode: 'voice', outcome, durationSec: 0 },
    ]);
  });

  it('that nobody answers is missed', async () => {
    const { caller, threadId } = await createRingingCall(server);
    await advanceClock(RING_TIMEOUT_MS, [caller]);
    expect(await listCallLines(caller, threadId)).toMatchObject([{ outcome: 'missed' }]);
  });

  it('whose caller disconnects while it rings is missed within 60 s', async () => {
    const { caller, callee, threadId } = await createRingingCall(server);
    const end = callee.waitForCallEnd();
    await disconnectDevice(caller);
    // The API's own sweep follows within 5 s.
    server.clock.advance(55_000);

    expect(await end).toMatchObject({ outcome: 'missed' });
    expect(await listCallLines(callee, threadId)).toMatchObject([{ outcome: 'missed' }]);
  });

  it('fails when a participant stays disconnected', async () => {
    const { caller, callee, threadId } = await createAnsweredCall(server);
    await disconnectDevice(callee);
    await advanceClock(LEASE_DURATION_MS + 10_000, [caller]);
    expect(await listCallLines(caller, threadId)).toMatchObject([{ outcome: 'failed' }]);
  });

  it('that both members dial at once is one call', async () => {
    const { caller, callee, threadId } = await createCallPair(server);
    const [first, second] = await Promise.all([
      caller.startCall(threadId),
      callee.startCall(threadId),
    ]);

    expect(second.call.meetingId).toBe(first.call.meetingId);
    expect((await caller.syncCall()).participants).toHaveLength(2);
  });

  it('that both members end at once leaves one line', async () => {
    const { caller, callee, threadId, meetingId } = await createAnsweredCall(server);
    await Promise.all([caller.endCall(meetingId), callee.endCall(meetingId)]);
    expect(await listCallLines(caller, threadId)).toMatchObject([{ outcome: 'completed' }]);
  });

  it('to a member who is in another call is busy', async () => {
    const { callee, meetingId } = await createAnsweredCall(server);
    const secondCaller = await createCallDevice(server);
    const threadId = await createDirectThread(secondCaller, callee);

    expect((await secondCaller.startCall(threadId)).call.outcome).toBe('busy');
    expect(await listCallLines(callee, threadId)).toMatchObject([{ outcome: 'busy' }]);
    expect(await callee.syncCall()).toMatchObject({ meetingId, endedAt: null });
  });

  it('is busy when its callee dials someone else', async () => {
    const { caller, callee, threadId } = await createRingingCall(server);
    await callee.startCall(await createDirectThread(callee, await server.createMember()));
    expect(await listCallLines(caller, threadId)).toMatchObject([{ outcome: 'busy' }]);
  });

  it('reports its outcome to a device that missed the end', async () => {
    const { caller, callee, meetingId } = await createRingingCall(server);
    await callee.endCall(meetingId);
    expect(await caller.syncCall({ meetingId })).toMatchObject({ outcome: 'declined' });
  });

  it("shares a participant's microphone and camera state", async () => {
    const { caller, callee } = await createAnsweredCall(server);
    await caller.syncCall({ isMuted: true, isCameraOn: true });
    const { participants } = await callee.syncCall();
    expect(participants[0]).toMatchObject({ isMuted: true, isCameraOn: true });
  });
});

describe("a callee's second device", () => {
  it('cannot accept a call that the first has accepted', async () => {
    const { callee, meetingId } = await createAnsweredCall(server);
    const secondDevice = await connectCallDevice(callee);
    await expect(secondDevice.acceptCall(meetingId)).rejects.toMatchObject({
      code: 'call_answered_elsewhere',
    });
  });

  it('does not end the call by declining late', async () => {
    const { caller, callee, meetingId } = await createAnsweredCall(server);
    await (await connectCallDevice(callee)).endCall(meetingId);
    expect((await caller.syncCall()).participants).toHaveLength(2);
  });
});

describe('a group call', () => {
  it('admits four of five members who join at once', async () => {
    const { caller, callees, threadId } = await createCallGroup(server, 4);
    const { call } = await caller.startCall(threadId);
    const results = await Promise.allSettled(
      callees.map((callee) => callee.acceptCall(call.meetingId)),
    );

    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['call_full']);
    expect((await caller.syncCall()).participants).toHaveLength(4);
  });

  it("that is full leaves the dialling member's current call running", async () => {
    const { caller, callees, threadId } = await createCallGroup(server, 4);
    const [fifthMember, ...participants] = callees;
    const partner = await createCallDevice(server);
    const { call } = await fifthMember.startCall(await createDirectThread(fifthMember, partner));
    await partner.acceptCall(call.meetingId);
    for (const device of [caller, ...participants]) await device.startCall(threadId);

    await expect(fifthMember.startCall(threadId)).rejects.toMatchObject({ code: 'call_full' });
    expect(await fifthMember.syncCall()).toMatchObject({
      meetingId: call.meetingId,
      endedAt: null,
    });
  });

  it('keeps ringing the others when one member declines', async () => {
    const { caller, callees, threadId } = await createCallGroup(server, 2);
    const { call } = await caller.startCall(threadId);
    await callees[0].endCall(call.meetingId);
    expect(await callees[1].syncCall()).toMatchObject({ isRinging: true });
  });

  it('continues after its caller leaves', async () => {
    const { caller, callees, threadId } = await createCallGroup(server, 2);
    const { call } = await caller.startCall(threadId);
    for (const callee of callees) await callee.acceptCall(call.meetingId);
    await caller.endCall(call.meetingId);

    const { participants } = await callees[0].syncCall();
    expect(participants.map(({ user }) => user.id)).toEqual(callees.map(({ id }) => id));
  });
});
