import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR_MS, MINUTE_MS } from '@eloba/contract/durations';
import type { Logger } from './logger';

const SWEEP_INTERVAL_MS = 10 * MINUTE_MS;
// Longer than any job or request that uses a temporary file.
const MAX_AGE_MS = HOUR_MS;
// A work directory with its process id, or a chunk that the tus S3 store has buffered.
const ENTRY_NAME_PATTERN = /^(?:eloba-work-(?<processId>\d+)|tus-s3)-/;

/** Runs `work` with a private temporary directory, and then deletes that directory. */
export async function runInWorkDirectory<Result>(work: (directory: string) => Promise<Result>) {
  const directory = await mkdtemp(path.join(tmpdir(), `eloba-work-${process.pid}-`));
  try {
    return await work(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

function hasProcessExited(processId: number): boolean {
  try {
    // Signal 0 only checks that the process exists.
    process.kill(processId, 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

async function deleteOrphanedEntries(): Promise<void> {
  for (const name of await readdir(tmpdir())) {
    const match = ENTRY_NAME_PATTERN.exec(name);
    if (!match) continue;
    const entryPath = path.join(tmpdir(), name);
    const stats = await lstat(entryPath).catch(() => null);
    if (!stats || stats.uid !== process.getuid?.()) continue;

    const processId = match.groups?.processId;
    const hasOwnerExited = processId !== undefined && hasProcessExited(Number(processId));
    if (hasOwnerExited || Date.now() - stats.mtimeMs > MAX_AGE_MS) {
      await rm(entryPath, { recursive: true, force: true });
    }
  }
}

/**
 * A killed process leaves copies of raw uploads behind, which still hold location metadata.
 * Deletes them now and at intervals. Returns the function that stops the sweep.
 */
export function startTemporaryFileSweep(logger: Logger): () => void {
  const runSweep = () =>
    deleteOrphanedEntries().catch((err) => logger.warn({ err }, 'Temporary file sweep failed'));
  void runSweep();
  const timer = setInterval(runSweep, SWEEP_INTERVAL_MS);
  return () => clearInterval(timer);
}
