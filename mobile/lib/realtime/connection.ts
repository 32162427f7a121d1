import type { AppError } from '../api/app-error';

export interface RealtimeHandlers {
  /** Called on the first connection and on every reconnection. */
  onConnect(): void;
  /** A connection attempt failed. The connection keeps trying. */
  onUnreachable(): void;
  /** The server refused the token. The connection stops trying. */
  onRefused(error: AppError): void;
  onEvent(name: string, payload: unknown): void;
}

export interface RealtimeConnection {
  isConnected(): boolean;
  /** Resolves with the acknowledgement; rejects with `network_error` or `timeout`. */
  send(name: string, payload: unknown): Promise<unknown>;
  /** Replaces the transport at once, for when the network has changed. */
  reconnect(): void;
  close(): void;
}

export type RealtimeConnector = (
  url: string,
  token: string,
  handlers: RealtimeHandlers,
) => RealtimeConnection;
