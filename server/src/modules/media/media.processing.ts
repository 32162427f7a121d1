import { createWriteStream } from 'node:fs';
import { mkdir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { mediaUpdatedEvent } from '@eloba/contract/media';
import { and, eq, type SQL } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { dispatchDomainEvent } from '../../platform/module';
import { enqueueJob, type Job } from '../../platform/queue/jobs';
import { publishEvent } from '../../platform/realtime/publisher';
import { runInWorkDirectory } from '../../platform/temporary-files';
import {
  MEDIA_FILES,
  MediaRejectedError,
  type TranscodeResult,
} from '../../platform/transcoder/output';
import { transcodeFile } from '../../platform/transcoder/transcode-file';
import { removeAudioTrack } from '../../platform/transcoder/video';
import { media, type MediaRow } from './media.tables';

export const processMediaJob: Job<{ key: string }> = { name: 'media_process' };

type Outcome = Partial<MediaRow> & { status: 'ready' | 'failed' };

/** Moves the media that match `condition` to `processing` and queues their jobs. */
export async function startProcessing(context: ServerContext, condition: SQL | undefined) {
  await runInTransaction(context, async (transaction) => {
    const rows = await transaction.db
      .update(media)
      .set({ status: 'processing', failureCode: null, statusChangedAt: context.clock.now() })
      .where(condition)
      .returning({ key: media.key });
    for (const { key } of rows) await enqueueJob(transaction, processMediaJob, { key });
  });
}

/** Records `outcome` and returns true, unless the status has changed since `current` was read. */
export async function settleMedia(context: ServerContext, current: MediaRow, outcome: Outcome) {
  return runInTransaction(context, async (transaction) => {
    const [row] = await transaction.db
      .update(media)
      .set({ ...outcome, statusChangedAt: context.clock.now() })
      .where(and(eq(media.key, current.key), eq(media.status, current.status)))
      .returning();
    if (!row) return false;

    const { key, status, failureCode, ownerId, parentType, parentId } = row;
    if (ownerId) {
      await publishEvent(transaction, [ownerId], mediaUpdatedEvent, { key, status, failureCode });
    }
    if (parentType && parentId) {
      await dispatchDomainEvent(transaction, 'mediaSettled', { parentType, parentId });
    }
    return true;
  });
}

/** Processes a ready video again, to remove its audio track. */
export function startAudioRemoval(context: ServerContext, key: string): Promise<void> {
  return startProcessing(context, and(eq(media.key, key), eq(media.status, 'ready')));
}

function toFailedOutcome(context: ServerContext, err: unknown): Outcome {
  if (err instanceof MediaRejectedError) return { status: 'failed', failureCode: err.code };
  context.logger.error({ err }, 'Media processing failed');
  return { status: 'failed', failureCode: 'processing_failed' };
}

/** A transcoder failure is an outcome. A storage failure throws, so that the queue retries. */
async function transcodeUpload(
  context: ServerContext,
  { key, kind }: MediaRow,
  workDirectory: string,
): Promise<Outcome> {
  // `kind` is null until the first pass has succeeded.
  const isAudioRemoval = kind === 'video';
  const inputPath = path.join(workDirectory, 'upload');
  const outputDirectory = path.join(workDirectory, 'output');
  await mkdir(outputDirectory);
  if (isAudioRemoval) {
    const video = await context.storage.readFile(key, MEDIA_FILES.video.name);
    await pipeline(video, createWriteStream(inputPath));
  } else {
    await context.storage.copyUpload(key, inputPath);
  }

  const transcode = isAudioRemoval ? removeAudioTrack : transcodeFile;
  let result: TranscodeResult;
  try {
    result = await transcode(inputPath, outputDirectory);
  } catch (error) {
    return toFailedOutcome(context, error);
  }

  const fileSizes: Record<string, number> = {};
  for (const fileName of await readdir(outputDirectory)) {
    const filePath = path.join(outputDirectory, fileName);
    fileSizes[fileName] = (await stat(filePath)).size;
    await context.storage.writeFile(key, fileName, filePath);
  }
  const storedBytes = Object.values(fileSizes).reduce((total, size) => total + size, 0);
  return { ...result, status: 'ready', fileSizes, storedBytes };
}

export async function processMedia(context: ServerContext, { key }: { key: string }) {
  const [row] = await context.db.select().from(media).where(eq(media.key, key));
  if (row?.status === 'processing') {
    const outcome = await runInWorkDirectory((directory) =>
      transcodeUpload(context, row, directory),
    );
    await settleMedia(context, row, outcome);
  }

  const [latestRow] = await context.db.select().from(media).where(eq(media.key, key));
  // The raw upload still holds location metadata.
  if (latestRow?.status === 'ready') await context.storage.deleteUpload(key);
  // The media was deleted while this job was writing its files.
  if (!latestRow || latestRow.status === 'deleted') await context.storage.deleteFiles(key);
}
