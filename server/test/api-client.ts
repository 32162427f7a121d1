import { io, type Socket } from 'socket.io-client';

/** Resolves with the payload of the next `eventName` that satisfies `matches`. */
export function waitForEvent<Payload>(
  socket: Socket,
  eventName: string,
  matches: (payload: Payload) => boolean = () => true,
): Promise<Payload> {
  return new Promise((resolve) => {
    socket.on(eventName, function handleEvent(payload: Payload) {
      if (!matches(payload)) return;
      socket.off(eventName, handleEvent);
      resolve(payload);
    });
  });
}

/** Resolves with the acknowledgement of `eventName`, or rejects with its error's `code`. */
export async function emitRequest(socket: Socket, eventName: string, payload: object) {
  const reply = await socket.emitWithAck(eventName, payload);
  if (reply.error) throw Object.assign(new Error(reply.error.message), reply.error);
  return reply;
}

/**
 * Calls the API over real HTTP and sockets. `request` returns any response; the verb methods
 * return the body, and reject with `{status, code, fields}` on an error response.
 */
export function createApiClient(baseUrl: string, token?: string) {
  async function request(method: string, path: string, body?: unknown) {
    const response = await fetch(new URL(path, baseUrl), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    const { status, headers } = response;
    return { status, headers, bytes, body: isJson ? JSON.parse(String(bytes)) : String(bytes) };
  }

  const createVerb = (method: string) => async (path: string, body?: unknown) => {
    const response = await request(method, path, body);
    if (response.status < 400) return response.body;
    const error = new Error(`${method} ${path}: ${response.status} ${response.bytes}`);
    const { code, fields } = response.body;
    throw Object.assign(error, { status: response.status, code, fields });
  };

  function connect(): Promise<Socket> {
    const socket = io(baseUrl, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket));
      socket.once('connect_error', reject);
    });
  }

  return {
    baseUrl,
    token,
    request,
    connect,
    get: createVerb('GET'),
    post: createVerb('POST'),
    put: createVerb('PUT'),
    patch: createVerb('PATCH'),
    delete: createVerb('DELETE'),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
