import type { Server as HttpServer } from 'node:http';
import type { ClientEvent, ServerEvent } from '@eloba/contract/socket-events';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { convertToApiError } from '../http/error-handler';
import { createBatchedRateLimiter } from '../rate-limit';
import { parseInput } from '../validation';
import type { Viewer } from '../viewer';
import type { RealtimeCommand } from './publisher';

const MAX_EVENT_BYTES = 256 * 1024;
const DEFAULT_EVENT_RATE = { max: 300, windowMs: 10_000 };

type Events = DefaultEventsMap;
export type MemberSocket = Socket<Events, Events, Events, { viewer: Viewer }>;
type EventHandler = (socket: MemberSocket, payload: unknown) => Promise<object>;
type ConnectionListener = (socket: MemberSocket) => Promise<void>;

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** The Socket.IO server of one API process: authentication, validation, limits and delivery. */
export class SocketGateway {
  readonly io: Server<Events, Events, Events, { viewer: Viewer }>;
  private readonly eventHandlers = new Map<string, EventHandler>();
  private readonly connectListeners: ConnectionListener[] = [];
  private readonly disconnectListeners: ConnectionListener[] = [];
  private readonly closeListeners: (() => void)[] = [];
  private disconnectCommandCount = 0;

  constructor(
    httpServer: HttpServer,
    private readonly context: ServerContext,
    authenticate: (token: unknown) => Promise<Viewer>,
  ) {
    this.io = new Server(httpServer, {
      serveClient: false,
      maxHttpBufferSize: MAX_EVENT_BYTES,
      cors: { origin: context.config.CORS_ORIGINS },
    });
    // Socket.IO's advice on memory: nothing needs the handshake's HTTP request afterwards.
    this.io.engine.on('connection', (connection) => (connection.request = null));
    this.io.use(async (socket, next) => {
      try {
        // A ban or sign-out that arrives during the check finds no socket to drop yet.
        let commandCount;
        do {
          commandCount = this.disconnectCommandCount;
          socket.data.viewer = await authenticate(socket.handshake.auth.token);
        } while (commandCount !== this.disconnectCommandCount);
        next();
      } catch (error) {
        const body = convertToApiError(error, context.logger).toBody();
        next(Object.assign(new Error(body.code), { data: body }));
      }
    });
    this.io.on('connection', (socket) => this.acceptSocket(socket));
  }

  get eventNames(): string[] {
    return [...this.eventHandlers.keys()];
  }

  /** Registers a handler. Its result, or `{error}` when it throws, is the acknowledgement. */
  handleEvent<Schema extends z.ZodType, Result extends object>(
    event: ClientEvent<Schema, Result>,
    handle: (viewer: Viewer, input: z.output<Schema>, socket: MemberSocket) => Promise<Result>,
    rate = DEFAULT_EVENT_RATE,
  ): void {
    const consumeHit = createBatchedRateLimiter(this.context, { name: event.name, ...rate });
    const schema = z.compile(event.schema);
    this.eventHandlers.set(event.name, (socket, payload) => {
      consumeHit(socket.data.viewer.id);
      return handle(socket.data.viewer, parseInput(schema, payload), socket);
    });
  }

  onConnect(listener: ConnectionListener): void {
    this.connectListeners.push(listener);
  }

  onDisconnect(listener: ConnectionListener): void {
    this.disconnectListeners.push(listener);
  }

  onClose(listener: () => void): void {
    this.closeListeners.push(listener);
  }

  /** Emits at once to every device of `userIds` but `excludedSocket`. Call it after the commit. */
  emitToUsers<Payload>(
    userIds: string[],
    event: ServerEvent<Payload>,
    payload: Payload,
    excludedSocket?: MemberSocket,
  ): void {
    // Socket.IO broadcasts to everyone when the room list is empty.
    if (userIds.length === 0) return;
    (excludedSocket ?? this.io).to(userIds.map(getUserRoom)).emit(event.name, payload);
  }

  applyCommand(command: RealtimeCommand): void {
    if (command.type === 'emit') {
      this.io.local.to(command.userIds.map(getUserRoom)).emit(command.eventName, command.payload);
      return;
    }
    this.disconnectCommandCount += 1;
    for (const socket of this.listLocalSockets(command.userId)) {
      const isTarget = !command.sessionId || command.sessionId === socket.data.viewer.sessionId;
      if (isTarget) socket.disconnect(true);
    }
  }

  listLocalSockets(userId: string): MemberSocket[] {
    const socketIds = this.io.sockets.adapter.rooms.get(getUserRoom(userId)) ?? [];
    return [...socketIds].flatMap((socketId) => this.io.sockets.sockets.get(socketId) ?? []);
  }

  listLocalUserIds(): Set<string> {
    return new Set(Array.from(this.io.sockets.sockets.values(), ({ data }) => data.viewer.id));
  }

  /** Closes every transport. Clients reconnect by themselves. */
  resetConnections(): void {
    for (const socket of this.io.sockets.sockets.values()) socket.conn.close();
  }

  close(): void {
    this.disconnectListeners.length = 0;
    for (const listener of this.closeListeners) listener();
    this.io.engine.close();
  }

  private acceptSocket(socket: MemberSocket): void {
    void socket.join(getUserRoom(socket.data.viewer.id));
    socket.onAny((name: string, ...values: unknown[]) => this.dispatchEvent(socket, name, values));
    socket.on('disconnect', () => this.runListeners(this.disconnectListeners, socket));
    this.runListeners(this.connectListeners, socket);
  }

  private async dispatchEvent(socket: MemberSocket, name: string, values: unknown[]) {
    let reply: object;
    try {
      const handle = this.eventHandlers.get(name);
      if (!handle) throw new ApiError('not_found', 'Unknown event name.');
      reply = await handle(socket, values[0]);
    } catch (error) {
      reply = { error: convertToApiError(error, this.context.logger).toBody() };
    }
    const acknowledge = values.at(-1);
    if (typeof acknowledge === 'function') acknowledge(reply);
  }

  private runListeners(listeners: ConnectionListener[], socket: MemberSocket): void {
    for (const listener of listeners) {
      listener(socket).catch((err) => this.context.logger.warn({ err }, 'Socket listener failed'));
    }
  }
}
