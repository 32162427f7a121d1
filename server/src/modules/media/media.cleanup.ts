import { DAY_MS, MINUTE_MS } from '@eloba/contract/durations';
import type { MediaFailureCode } from '@eloba/contract/media';
import { and, eq, isNull, lte, type SQL } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { enqueueJob, type Job } from '../../platform/queue/jobs';
import { settleMedia } from './media.processing';
import { media, type MediaRow } from './media.tables';

export const PROCESSING_TIMEOUT_MS = 15 * MINUTE_MS;
export const UPLOAD_LIFETIME_MS = 2 * DAY_MS;

export const deleteMediaFilesJob: Job<{ keys: string[] }> = {
  name: 'media_delete_files',
  maxAttempts: 25,
  priority: 10,
};

/** Stops serving the media that match `condition` at once, and queues deletion of their files. */
export async function deleteMedia(context: ServerContext, condition: SQL | undefined) {
  await runInTransaction(context, async (transaction) => {
    const rows = await transaction.db
      .update(media)
      .set({
        status: 'deleted',
        parentType: null,
        parentId: null,
        statusChangedAt: context.clock.now(),
      })
      .where(condition)
      .returning({ key: media.key });
    if (rows.length === 0) return;
    await enqueueJob(transaction, deleteMediaFilesJob, { keys: rows.map(({ key }) => key) });
  });
}

export async function deleteMediaFiles(context: ServerContext, { keys }: { keys: string[] }) {
  for (const key of keys) {
    await context.storage.deleteUpload(key);
    await context.storage.deleteFiles(key);
    await context.db.delete(media).where(eq(media.key, key));
  }
}

function buildAgeFilter(context: ServerContext, minAgeMs: number): SQL {
  return lte(media.statusChangedAt, addMilliseconds(context.clock.now(), -minAgeMs));
}

async function failOverdueMedia(
  context: ServerContext,
  status: MediaRow['status'],
  timeoutMs: number,
  failureCode: MediaFailureCode,
): Promise<string[]> {
  const rows = await context.db
    .select()
    .from(media)
    .where(and(eq(media.status, status), buildAgeFilter(context, timeoutMs)));
  const failedKeys = [];
  for (const row of rows) {
    const hasFailed = await settleMedia(context, row, { status: 'failed', failureCode });
    if (hasFailed) failedKeys.push(row.key);
  }
  return failedKeys;
}

export async function failTimedOutMedia(context: ServerContext): Promise<void> {
  await failOverdueMedia(context, 'processing', PROCESSING_TIMEOUT_MS, 'processing_timeout');
}

export async function deleteAbandonedMedia(context: ServerContext): Promise<void> {
  await deleteMedia(
    context,
    and(isNull(media.parentId), buildAgeFilter(context, UPLOAD_LIFETIME_MS)),
  );
  const expiredKeys = await failOverdueMedia(
    context,
    'uploading',
    UPLOAD_LIFETIME_MS,
    'upload_expired',
  );
  for (const key of expiredKeys) await context.storage.deleteUpload(key);
}
