import type { Acknowledgement, ClientEvent, ServerEvent } from '@eloba/contract/socket-events';
import type { z } from 'zod';
import { CodedError } from '../api/app-error';
import { getServices } from '../services';
import type { RealtimeConnection, RealtimeHandlers } from './connection';

/** Raised locally on the first connection and on every reconnection: the moment to catch up. */
export const connectedEvent: ServerEvent<void> = { name: 'connect' };

const listeners = new Set<{ eventName: string; handle(payload: unknown): void }>();
let connection: RealtimeConnection | null = null;

function dispatchEvent(eventName: string, payload?: unknown): void {
  for (const listener of [...listeners]) {
    if (listener.eventName === eventName) listener.handle(payload);
  }
}

/** The signed-in account's one socket. Subscriptions outlive connections and accounts. */
export const realtime = {
  open(token: string, handlers: Pick<RealtimeHandlers, 'onUnreachable' | 'onRefused'>): void {
    const { connectRealtime, apiUrl } = getServices();
    connection?.close();
    connection = connectRealtime(apiUrl, token, {
      ...handlers,
      onConnect: () => dispatchEvent(connectedEvent.name),
      onEvent: dispatchEvent,
    });
  },

  close(): void {
    connection?.close();
    connection = null;
  },

  reconnect: () => connection?.reconnect(),

  isConnected: () => connection?.isConnected() ?? false,

  /** Returns a function that ends the subscription. */
  subscribe<Payload>(event: ServerEvent<Payload>, handle: (payload: Payload) => void): () => void {
    const listener = { eventName: event.name, handle };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  /** Resolves with the server's result, or rejects with a `CodedError`. */
  async send<Schema extends z.ZodType, Result extends object>(
    event: ClientEvent<Schema, Result>,
    payload: z.input<Schema>,
  ): Promise<Result> {
    if (!connection) throw new CodedError('network_error');
    const reply = (await connection.send(event.name, payload)) as Acknowledgement<Result>;
    if ('error' in reply) throw new CodedError(reply.error.code, reply.error.fields);
    return reply;
  },
};
