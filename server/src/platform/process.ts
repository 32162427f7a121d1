import { existsSync, readdirSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { ApiError, StartupError } from './errors';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Runs an entry's main function, and exits with one line when the operator can fix the failure. */
export function runEntry(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    const isExpected = error instanceof StartupError || error instanceof ApiError;
    console.error(isExpected ? error.message : error);
    process.exit(1);
  });
}

/** Calls `shutDown` on the first SIGTERM or SIGINT, then exits. */
export function handleShutdownSignals(shutDown: () => Promise<void>): void {
  let isShuttingDown = false;
  const handleSignal = () => {
    if (isShuttingDown) return;
    isShuttingDown = true;
    // Clients resume an interrupted transfer, and another worker repeats an interrupted job.
    setTimeout(() => {
      console.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS / 1000} s.`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    runEntry(async () => {
      await shutDown();
      process.exit(0);
    });
  };
  process.on('SIGTERM', handleSignal);
  process.on('SIGINT', handleSignal);
}

/** Lets other processes on this machine, the API above all, have the CPU first. */
export function lowerProcessPriority(): void {
  // Linux keeps a priority per thread, and the threads that sharp runs on exist already.
  const threadDirectory = '/proc/self/task';
  const ids = existsSync(threadDirectory)
    ? readdirSync(threadDirectory).map(Number)
    : [process.pid];
  for (const id of ids) setPriority(id, constants.priority.PRIORITY_LOW);
}
