import { type ChildProcess, execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');
const READY_MESSAGES = { main: 'Server listening', worker: 'Worker started' };

export function buildServer(): void {
  execFileSync(process.execPath, ['build.mjs'], { cwd: SERVER_DIRECTORY });
}

/** Runs Node in the server's directory until it exits. */
export function runNodeProcess(nodeArguments: string[], settings: Record<string, string>) {
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...settings } };
  return new Promise<{ exitCode: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(process.execPath, nodeArguments, options, (_error, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}

/** Starts an entry of the production build, and resolves when it has logged that it is ready. */
export async function startServerProcess(
  entry: keyof typeof READY_MESSAGES,
  settings: Record<string, string>,
  serverDirectory = SERVER_DIRECTORY,
): Promise<ChildProcess> {
  const child = spawn(process.execPath, [`dist/${entry}.js`], {
    cwd: serverDirectory,
    env: { ...process.env, NODE_ENV: 'production', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));

  await waitForLog(child, READY_MESSAGES[entry]);
  return child;
}

/** Resolves when `child` next logs a line that contains `text`. */
export function waitForLog(child: ChildProcess, text: string): Promise<void> {
  return new Promise((resolve, reject) => {
    child.stdout?.on('data', (output: Buffer) => output.includes(text) && resolve());
    child.once('close', (code) => {
      reject(new Error(`${child.spawnargs[1]} exited with code ${code} before logging "${text}".`));
    });
  });
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGTERM') {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}
