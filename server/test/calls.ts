import { randomUUID } from 'node:crypto';
import type { CallAdmission, CallEnd, CallMode } from '@eloba/contract/calls';
import { emitRequest, waitForEvent } from './api-client';
import { connectDevice, createDirectThread, createGroupThread, listMessages } from './chats';
import type { TestMember } from './members';
import type { TestServer } from './test-server';

/** Connects a device that uses the call signalling events, without media. */
export async function connectCallDevice(member: TestMember, clientId: string = randomUUID()) {
  const device = await connectDevice(member);
  const emitEvent = (eventName: string, payload: object) =>
    emitRequest(device.socket, eventName, { clientId, ...payload });

  return {
    ...device,
    clientId,
    emitEvent,
    startCall: (threadId: string, mode: CallMode = 'voice'): Promise<CallAdmission> =>
      emitEvent('call:start', { threadId, mode }),
    acceptCall: (meetingId: string): Promise<CallAdmission> =>
      emitEvent('call:accept', { meetingId }),
    endCall: (meetingId: string) => emitEvent('call:end', { meetingId }),
    syncCall: async (fields = {}) => (await emitEvent('call:sync', fields)).call,
    waitForCallEnd: () => waitForEvent<CallEnd>(device.socket, 'call:end'),
    waitForCallUpdate: () => waitForEvent<{ meetingId: string }>(device.socket, 'call:updated'),
  };
}

export async function createCallDevice(server: TestServer) {
  return connectCallDevice(await server.createMember());
}

export async function createCallPair(server: TestServer) {
  const caller = await createCallDevice(server);
  const callee = await createCallDevice(server);
  return { caller, callee, threadId: await createDirectThread(caller, callee) };
}

export async function createRingingCall(server: TestServer) {
  const pair = await createCallPair(server);
  const { call } = await pair.caller.startCall(pair.threadId);
  return { ...pair, meetingId: call.meetingId };
}

export async function createAnsweredCall(server: TestServer) {
  const ringingCall = await createRingingCall(server);
  await ringingCall.callee.acceptCall(ringingCall.meetingId);
  return ringingCall;
}

export async function createCallGroup(server: TestServer, calleeCount: number) {
  const caller = await createCallDevice(server);
  const callees = await Promise.all(
    Array.from({ length: calleeCount }, () => createCallDevice(server)),
  );
  return { caller, callees, threadId: await createGroupThread(caller, callees) };
}

export async function listCallLines(member: TestMember, threadId: string) {
  return (await listMessages(member, threadId)).flatMap(({ call }) => call ?? []);
}
