import fc from 'fast-check';
import { io, type Socket } from 'socket.io-client';
import { afterEach, expect, it } from 'vitest';
import { waitForEvent } from '../api-client';
import { useTestServer } from '../use-test-server';
import { malformedValueArbitrary } from './mutations';

const CLIENT_OPTIONS = { transports: ['websocket'], forceNew: true, reconnection: false };
const ATTACHMENT = '{"_placeholder":true,"num":0}';
const DEEP_ARRAY = '['.repeat(50_000) + ']'.repeat(50_000);

// The server runs in this process, so Vitest fails the run on any uncaught exception in it.
const server = useTestServer();
const sockets: Socket[] = [];

afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

async function connectMember(): Promise<Socket> {
  const socket = await (await server.createMember()).connect();
  sockets.push(socket);
  return socket;
}

/** Bypasses the client's encoder. Resolves with the server's next packet, or with `closed`. */
function sendFrames({ io: { engine } }: Socket, frames: (string | Buffer)[]): Promise<string> {
  return new Promise((resolve) => {
    engine.once('message', (packet) => resolve(String(packet)));
    engine.once('close', () => resolve('closed'));
    for (const frame of frames) engine.write(frame);
  });
}

it.each(['', 'error', '__proto__', 'constructor', 'message:new', 'a\0\ud800', 7])(
  'acknowledges the event name %j with not_found',
  async (name) => {
    const reply = await sendFrames(await connectMember(), [`21${JSON.stringify([name, {}])}`]);
    expect(reply).toContain('not_found');
  },
);

it.each([
  ['no payload', (name: string) => [`21["${name}"]`]],
  ['a deep payload', (name: string) => [`21["${name}",${DEEP_ARRAY}]`]],
  [
    'binary ids',
    (name: string) => [
      `51-1["${name}",{"threadId":${ATTACHMENT},"meetingId":${ATTACHMENT}}]`,
      Buffer.from([0, 255]),
    ],
  ],
])('acknowledges every event that has %s with invalid_request', async (_kind, buildFrames) => {
  const socket = await connectMember();
  for (const name of server.api.gateway.eventNames) {
    expect(await sendFrames(socket, buildFrames(name)), name).toContain('invalid_request');
  }
});

it.each([
  ['an unknown type', ['9']],
  ['broken JSON', ['21["typing",']],
  ['an object as its event name', ['21[{"toString":1}]']],
  ['a reserved event name', ['21["disconnect"]']],
  ['an unannounced attachment', [Buffer.from([1])]],
  ['too many attachments', ['5999999-1["typing"]']],
  [
    'a wrong attachment index',
    ['51-1["typing",{"_placeholder":true,"num":"length"}]', Buffer.from([1])],
  ],
  ['an attachment and a deep payload', [`51-1["typing",${DEEP_ARRAY}]`, Buffer.from([1])]],
  ['more than 256 KiB', [`21["typing","${'x'.repeat(270_000)}"]`]],
])('closes the connection for a packet with %s', async (_kind, frames) => {
  expect(await sendFrames(await connectMember(), frames)).toBe('closed');
});

it('keeps the connection after an invalid event that asks for no acknowledgement', async () => {
  const reply = await sendFrames(await connectMember(), ['2["typing",1]', '21["unknown"]']);
  expect(reply).toContain('not_found');
});

it('refuses a handshake with a malformed token', async () => {
  await fc.assert(
    fc.asyncProperty(malformedValueArbitrary, async (token) => {
      const socket = io(server.url, { ...CLIENT_OPTIONS, auth: { token } });
      sockets.push(socket);
      const error = await waitForEvent<Error>(socket, 'connect_error');
      expect(error.message).toBe('unauthenticated');
    }),
    { seed: 1918, numRuns: 30 },
  );
});

it.each(['0null', '0[]', '0"token"', '0{"token":', '0/admin,{}', '21["typing",{}]'])(
  'opens no session for the first packet %s',
  async (packet) => {
    const socket = io(server.url, { ...CLIENT_OPTIONS, autoConnect: false });
    sockets.push(socket);
    await new Promise((resolve) => socket.io.open(resolve));
    expect(await sendFrames(socket, [packet])).toMatch(
      /^closed$|^4.*(unauthenticated|Invalid namespace)/,
    );
  },
);
