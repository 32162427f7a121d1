import { ApiError, StartupError } from './errors';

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
    runEntry(async () => {
      await shutDown();
      process.exit(0);
    });
  };
  process.on('SIGTERM', handleSignal);
  process.on('SIGINT', handleSignal);
}
