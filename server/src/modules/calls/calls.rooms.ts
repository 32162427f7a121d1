import type { Call } from '@eloba/contract/calls';
import type { MemberSocket } from '../../platform/realtime/socket-gateway';
import type { JoinedDevice } from './calls.lease';

/** A meeting's room is divided by participant, because a signal is meant for one peer. */
export function getMeetingRoom(meetingId: string, userId: string): string {
  return `meeting:${meetingId}:${userId}`;
}

/** The sockets of this process that have joined a call. */
export class MeetingRooms {
  private readonly devices = new Map<MemberSocket, JoinedDevice & { meetingId: string }>();

  listDevices(): JoinedDevice[] {
    return [...this.devices.values()];
  }

  /** Puts `socket` in the room of `call`, provided that it is the device that joined. */
  enterRoom(socket: MemberSocket, call: Call, clientId: string | undefined): void {
    const userId = socket.data.viewer.id;
    const participant = call.participants.find(({ user }) => user.id === userId);
    if (!socket.connected || !clientId || participant?.clientId !== clientId) return;
    this.leaveRoom(socket);
    this.devices.set(socket, { userId, clientId, meetingId: call.meetingId });
    void socket.join(getMeetingRoom(call.meetingId, userId));
  }

  leaveRoom(socket: MemberSocket): void {
    const device = this.devices.get(socket);
    if (device) void socket.leave(getMeetingRoom(device.meetingId, device.userId));
    this.devices.delete(socket);
  }

  removeDevices(devices: JoinedDevice[]): void {
    const removed = new Set(devices);
    for (const [socket, device] of this.devices) {
      if (removed.has(device)) this.leaveRoom(socket);
    }
  }
}
