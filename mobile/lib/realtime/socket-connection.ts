import { io } from 'socket.io-client';
import { CodedError, isRetryableError, toAppError } from '../api/app-error';
import { REQUEST_TIMEOUT_MS } from '../api/http-client';
import type { RealtimeConnector } from './connection';

const HANDSHAKE_RETRY_DELAY_MS = 3000;

export const connectSocket: RealtimeConnector = (url, token, handlers) => {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    timeout: REQUEST_TIMEOUT_MS,
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const reconnect = () => void socket.disconnect().connect();

  socket.onAny(handlers.onEvent);
  socket.on('connect', handlers.onConnect);
  socket.on('disconnect', (reason) => {
    // Socket.IO does not retry after a server-side disconnect. The next handshake gives the cause.
    if (reason === 'io server disconnect') retryTimer = setTimeout(reconnect);
  });
  socket.on('connect_error', (error: Error & { data?: unknown }) => {
    if (error.data && !isRetryableError(error.data)) {
      return handlers.onRefused(toAppError(error.data));
    }
    handlers.onUnreachable();
    // Socket.IO does not retry a handshake that the server answered with an error.
    if (!socket.active) retryTimer = setTimeout(reconnect, HANDSHAKE_RETRY_DELAY_MS);
  });

  return {
    isConnected: () => socket.connected,

    async send(name, payload) {
      // Socket.IO would buffer the event and replay it later, out of the caller's order.
      if (!socket.connected) throw new CodedError('network_error');
      const connectionId = socket.id;
      try {
        return await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(name, payload);
      } catch {
        if (socket.id !== connectionId) throw new CodedError('network_error');
        // No acknowledgement on an open socket means that the connection is half-open.
        reconnect();
        throw new CodedError('timeout');
      }
    },

    reconnect,

    close() {
      clearTimeout(retryTimer);
      socket.disconnect();
    },
  };
};
