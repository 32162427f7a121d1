import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '@eloba/server/test/ports';
import { expect } from '@playwright/test';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Starts coturn, which listens on and relays to the loopback address only. */
export async function startTurnServer() {
  const port = await findFreePort();
  const secret = randomUUID();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'eloba-turn-'));
  const options = [
    `listening-ip=${LOOPBACK_ADDRESS}`,
    `listening-port=${port}`,
    `relay-ip=${LOOPBACK_ADDRESS}`,
    'denied-peer-ip=0.0.0.0-255.255.255.255',
    `allowed-peer-ip=${LOOPBACK_ADDRESS}`,
    'allow-loopback-peers',
    'realm=eloba.test',
    'use-auth-secret',
    `static-auth-secret=${secret}`,
    'no-cli',
    'no-tls',
    'no-dtls',
    'no-tcp-relay',
    'log-file=stdout',
    `pidfile=${path.join(dataDirectory, 'pid')}`,
    `db=${path.join(dataDirectory, 'database')}`,
  ];
  const args = ['-n', ...options.map((option) => `--${option}`)];
  const child = spawn('turnserver', args, { stdio: 'ignore' });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  return {
    settings: { TURN_URLS: `turn:${LOOPBACK_ADDRESS}:${port}`, TURN_SECRET: secret },
    async waitUntilListening() {
      await expect(async () => {
        const socket = connect(port, LOOPBACK_ADDRESS);
        await once(socket, 'connect');
        socket.destroy();
      }).toPass({ timeout: 30_000 });
    },
    async close() {
      child.kill('SIGKILL');
      await exit;
      await rm(dataDirectory, { recursive: true });
    },
  };
}
