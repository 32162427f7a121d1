import {
  callAcceptEvent,
  callAnswerEvent,
  callEndEvent,
  callIceEvent,
  callOfferEvent,
  callStartEvent,
  callSyncEvent,
  type SignalInput,
} from '@eloba/contract/calls';
import { SECOND_MS } from '@eloba/contract/durations';
import type { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { SocketGateway } from '../../platform/realtime/socket-gateway';
import { acceptCall, startCall } from './calls.join';
import { removeExpiredParticipants, renewLeases, syncCall } from './calls.lease';
import { leaveCall } from './calls.leave';
import { listSignalRecipients } from './calls.queries';
import { getMeetingRoom, MeetingRooms } from './calls.rooms';

const SWEEP_INTERVAL_MS = 5 * SECOND_MS;

/** Runs in each API process, which alone knows its sockets. A job's cron is also too coarse. */
function startSweep(gateway: SocketGateway, context: ServerContext, rooms: MeetingRooms): void {
  const timer = setInterval(async () => {
    try {
      const { staleDevices } = await renewLeases(context, rooms.listDevices());
      rooms.removeDevices(staleDevices);
      await removeExpiredParticipants(context);
    } catch (err) {
      context.logger.warn({ err }, 'Call sweep failed');
    }
  }, SWEEP_INTERVAL_MS).unref();
  gateway.io.httpServer.once('close', () => clearInterval(timer));
}

export function registerCallEvents(gateway: SocketGateway, context: ServerContext): void {
  const rooms = new MeetingRooms();
  startSweep(gateway, context, rooms);
  gateway.onDisconnect(async (socket) => rooms.leaveRoom(socket));

  gateway.handleEvent(callStartEvent, async (viewer, input, socket) => {
    const admission = await startCall(context, viewer.id, input);
    rooms.enterRoom(socket, admission.call, input.clientId);
    return admission;
  });

  gateway.handleEvent(callAcceptEvent, async (viewer, input, socket) => {
    const admission = await acceptCall(context, viewer.id, input);
    rooms.enterRoom(socket, admission.call, input.clientId);
    return admission;
  });

  gateway.handleEvent(callSyncEvent, async (viewer, input, socket) => {
    const call = await syncCall(context, viewer.id, input);
    if (call) rooms.enterRoom(socket, call, input.clientId);
    return { call };
  });

  gateway.handleEvent(callEndEvent, async (viewer, input) => {
    await leaveCall(context, viewer.id, input);
    return {};
  });

  for (const event of [callOfferEvent, callAnswerEvent, callIceEvent]) {
    gateway.handleEvent<z.ZodType<SignalInput>, object>(event, async (viewer, signal) => {
      const recipientIds = await listSignalRecipients(context, viewer.id, signal);
      const roomNames = recipientIds.map((userId) => getMeetingRoom(signal.meetingId, userId));
      gateway.io.to(roomNames).emit(event.name, { ...signal, fromUserId: viewer.id });
      return {};
    });
  }
}
