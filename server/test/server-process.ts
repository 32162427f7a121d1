import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');
const READY_MESSAGES = { main: 'Server listening', worker: 'Worker started' };

export function buildServer(): void {
  execFileSync(process.execPath, ['build.mjs'], { cwd: SERVER_DIRECTORY });
}

/** Starts an entry of the production build, and resolves when it has logged that it is ready. */
export function startServerProcess(
  entry: keyof typeof READY_MESSAGES,
  settings: Record<string, string>,
): Promise<ChildProcess> {
  const child = spawn(process.execPath, [`dist/${entry}.js`], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);

  return new Promise((resolve, reject) => {
    child.stdout.on('data', (output: Buffer) => {
      if (output.includes(READY_MESSAGES[entry])) resolve(child);
    });
    child.once('exit', (code) => {
      process.off('exit', killChild);
      reject(new Error(`dist/${entry}.js exited with code ${code} before it was ready.`));
    });
  });
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGTERM') {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}
