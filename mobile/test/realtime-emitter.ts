import { CodedError } from '@/lib/api/app-error';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/http-client';
import type { RealtimeConnector, RealtimeHandlers } from '@/lib/realtime/connection';

/**
 * The app's socket, in process, with the same event names. `handleEvent` plays the server and
 * returns the acknowledgement. Pass `connectRealtime` to `installTestServices`.
 */
export function createRealtimeEmitter(handleEvent: (name: string, payload: unknown) => object) {
  let handlers: RealtimeHandlers | undefined;
  let state: 'connected' | 'disconnected' | 'halfOpen' = 'disconnected';

  function connect(): void {
    state = 'connected';
    handlers?.onConnect();
  }

  const connectRealtime: RealtimeConnector = (_url, _token, nextHandlers) => {
    handlers = nextHandlers;
    return {
      isConnected: () => state !== 'disconnected',
      async send(name, payload) {
        if (state === 'connected') return handleEvent(name, payload);
        if (state === 'disconnected') throw new CodedError('network_error');
        await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
        connect();
        throw new CodedError('timeout');
      },
      reconnect: connect,
      close() {
        handlers = undefined;
        state = 'disconnected';
      },
    };
  };

  return {
    connectRealtime,
    connect,
    disconnect: () => void (state = 'disconnected'),
    /** Drops all traffic while `isConnected` still returns true. */
    failSilently: () => void (state = 'halfOpen'),
    /** Delivers a server event, which is lost unless the socket is connected. */
    emit(name: string, payload: unknown): void {
      if (state === 'connected') handlers?.onEvent(name, payload);
    },
  };
}
