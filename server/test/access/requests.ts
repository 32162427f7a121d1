import { ERROR_STATUSES, type ErrorCode } from '@eloba/contract/errors';
import type { ApiClient } from '../api-client';

export interface RequestInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, unknown>;
  /** Sent as JSON, or as the payload of a socket event. */
  body?: unknown;
  /** Sent unchanged in place of `body`. */
  rawBody?: string;
}

/** A socket acknowledgement has the HTTP status of its error code, or 200. */
export interface Reply {
  status: number;
  code?: ErrorCode;
  text: string;
}

export const SOCKET_METHOD = 'EMIT';

function toText(value: unknown): string {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

/** Unlike `encodeURIComponent`, it accepts a lone surrogate, which it sends as invalid UTF-8. */
function encodeValue(value: unknown): string {
  return toText(value)
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

async function sendHttpRequest(
  client: ApiClient,
  method: string,
  route: string,
  { params = {}, query = {}, headers = {}, body, rawBody = JSON.stringify(body) }: RequestInput,
): Promise<Reply> {
  const path = route.replace(/:(\w+)/g, (_match, name) => encodeValue(params[name]));
  const pairs = Object.entries(query).map(([name, value]) => `${name}=${encodeValue(value)}`);
  const requestHeaders = new Headers(rawBody ? { 'content-type': 'application/json' } : {});
  if (client.token) requestHeaders.set('authorization', `Bearer ${client.token}`);
  for (const [name, value] of Object.entries(headers)) {
    requestHeaders.set(name, toText(value).replace(/[^ -~]+/g, encodeValue));
  }
  const response = await fetch(`${client.baseUrl}${path}?${pairs.join('&')}`, {
    method,
    headers: requestHeaders,
    body: rawBody,
  });
  const text = await response.text();
  const code = !response.ok && text.startsWith('{') ? JSON.parse(text).code : undefined;
  return { status: response.status, code, text };
}

async function emitEvent(client: ApiClient, eventName: string, payload: unknown): Promise<Reply> {
  const acknowledgement = await client.connect().then(
    (socket) => socket.emitWithAck(eventName, payload).finally(() => socket.close()),
    (refusal) => (refusal.data ? { error: refusal.data } : Promise.reject(refusal)),
  );
  const code: ErrorCode | undefined = acknowledgement.error?.code;
  return { status: code ? ERROR_STATUSES[code] : 200, code, text: JSON.stringify(acknowledgement) };
}

/** `endpoint` is a method and a route, such as `GET /posts/:id`, or `EMIT` and an event name. */
export function sendRequest(client: ApiClient, endpoint: string, input: RequestInput) {
  const [method = '', target = ''] = endpoint.split(' ');
  return method === SOCKET_METHOD
    ? emitEvent(client, target, input.body)
    : sendHttpRequest(client, method, target, input);
}

export function isAcceptedWrite(endpoint: string, reply: Reply): boolean {
  return reply.status < 400 && !endpoint.startsWith('GET');
}
