import { randomBytes } from 'node:crypto';
import { MAX_UPLOAD_BYTES, type MediaKind, RETRYABLE_FAILURE_CODES } from '@eloba/contract/media';
import { and, eq, inArray, isNull, ne, notInArray, sum } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { acquireTransactionLock } from '../../platform/database';
import { ApiError, requireRow } from '../../platform/errors';
import type { MediaParentType } from '../../platform/module';
import { deleteMedia } from './media.cleanup';
import { startProcessing } from './media.processing';
import { media, type MediaRow } from './media.tables';

const STORAGE_QUOTA_BYTES = 20 * 1024 ** 3;

/** The record that a media file belongs to. Its module decides who may fetch the file. */
export interface MediaParent {
  type: MediaParentType;
  id: string;
}

function buildParentFilter(parent: MediaParent) {
  return and(eq(media.parentType, parent.type), eq(media.parentId, parent.id));
}

function buildOwnerFilter(ownerId: string) {
  return and(eq(media.ownerId, ownerId), ne(media.status, 'deleted'));
}

/** Reserves `uploadBytes` of the owner's quota and returns the key of the new upload. */
export async function reserveUpload(context: ServerContext, ownerId: string, uploadBytes: number) {
  if (uploadBytes === 0) throw new ApiError('media_empty', 'Upload-Length is 0.');
  if (uploadBytes > MAX_UPLOAD_BYTES) {
    throw new ApiError('media_too_large', `Upload-Length exceeds ${MAX_UPLOAD_BYTES} bytes.`);
  }
  return runInTransaction(context, async ({ db }) => {
    await acquireTransactionLock(db, `storage_quota:${ownerId}`);
    const [usage] = await db
      .select({ bytes: sum(media.storedBytes) })
      .from(media)
      .where(buildOwnerFilter(ownerId));
    if (Number(usage?.bytes) + uploadBytes > STORAGE_QUOTA_BYTES) {
      throw new ApiError(
        'storage_quota_exceeded',
        `An account stores ${STORAGE_QUOTA_BYTES} bytes at most.`,
      );
    }
    const key = randomBytes(16).toString('hex');
    const statusChangedAt = context.clock.now();
    await db.insert(media).values({
      key,
      ownerId,
      uploadBytes,
      storedBytes: uploadBytes,
      status: 'uploading',
      statusChangedAt,
    });
    return key;
  });
}

export function completeUpload(context: ServerContext, key: string): Promise<void> {
  return startProcessing(context, and(eq(media.key, key), eq(media.status, 'uploading')));
}

export async function getOwnMedia(context: ServerContext, ownerId: string, key: string) {
  const rows = await context.db
    .select()
    .from(media)
    .where(and(eq(media.key, key), buildOwnerFilter(ownerId)));
  return requireRow(rows, 'Media');
}

export async function deleteUnattachedMedia(context: ServerContext, ownerId: string, key: string) {
  const { parentId } = await getOwnMedia(context, ownerId, key);
  if (parentId) throw new ApiError('media_in_use', `Media ${key} is attached to a record.`);
  // A record that attaches the file after the check above keeps it.
  await deleteMedia(context, and(eq(media.key, key), isNull(media.parentId)));
}

/**
 * Binds the owner's uploads to `parent`, in any status, and returns them in the order of `keys`.
 * The parent's module receives `mediaSettled` for each one that settles later.
 */
export async function attachMedia(
  transaction: ServerContext,
  ownerId: string,
  keys: string[],
  parent: MediaParent,
): Promise<MediaRow[]> {
  const isRequested = and(inArray(media.key, keys), buildOwnerFilter(ownerId));
  const rows = await transaction.db
    .select()
    .from(media)
    .where(isRequested)
    .orderBy(media.key)
    .for('update');
  const orderedRows = keys.map((key, index) => {
    const row = rows.find((candidate) => candidate.key === key);
    if (!row) throw new ApiError('upload_expired', `The caller has no upload with key ${key}.`);
    const hasOtherParent =
      row.parentId && (row.parentId !== parent.id || row.parentType !== parent.type);
    if (hasOtherParent || keys.indexOf(key) !== index) {
      throw new ApiError('media_in_use', `Media ${key} is already attached.`);
    }
    return row;
  });
  await transaction.db
    .update(media)
    .set({ parentType: parent.type, parentId: parent.id })
    .where(isRequested);
  return orderedRows;
}

/** Like `attachMedia`, for a parent without a processing state: each must be a ready `kind`. */
export async function attachReadyMedia(
  transaction: ServerContext,
  ownerId: string,
  keys: string[],
  parent: MediaParent,
  kind: MediaKind,
): Promise<MediaRow[]> {
  const rows = await attachMedia(transaction, ownerId, keys, parent);
  for (const { key, ...row } of rows) {
    if (row.failureCode) throw new ApiError(row.failureCode, `Media ${key} failed to process.`);
    if (row.status !== 'ready') {
      throw new ApiError('media_not_ready', `Media ${key} is ${row.status}.`);
    }
    if (row.kind !== kind) {
      throw new ApiError('media_wrong_kind', `Media ${key} is ${row.kind}, not ${kind}.`);
    }
  }
  return rows;
}

export function listAttachedMedia(
  context: ServerContext,
  parent: MediaParent,
): Promise<MediaRow[]> {
  return context.db.select().from(media).where(buildParentFilter(parent));
}

/** Processes again those media of `parent` that failed through no fault of the file. */
export function retryAttachedMedia(context: ServerContext, parent: MediaParent): Promise<void> {
  const isRetryable = inArray(media.failureCode, RETRYABLE_FAILURE_CODES);
  return startProcessing(context, and(buildParentFilter(parent), isRetryable));
}

export function deleteAttachedMedia(context: ServerContext, parent: MediaParent): Promise<void> {
  return deleteMedia(context, buildParentFilter(parent));
}

/** Makes the ready uploads `keys` the only media of `parent`, which the caller has locked. */
export async function replaceAttachedMedia(
  transaction: ServerContext,
  ownerId: string,
  keys: string[],
  parent: MediaParent,
  kind: MediaKind,
): Promise<MediaRow[]> {
  const rows = await attachReadyMedia(transaction, ownerId, keys, parent, kind);
  await deleteMedia(transaction, and(buildParentFilter(parent), notInArray(media.key, keys)));
  return rows;
}

/** `replaceAttachedMedia` for a parent with at most one file, such as an avatar or a cover. */
export async function replaceAttachedFile(
  transaction: ServerContext,
  ownerId: string,
  key: string | null,
  parent: MediaParent,
  kind: MediaKind = 'image',
): Promise<void> {
  await replaceAttachedMedia(transaction, ownerId, key ? [key] : [], parent, kind);
}

/** Releases the media of `parent` from their uploader's account and quota. */
export async function clearAttachedMediaOwner(context: ServerContext, parent: MediaParent) {
  await context.db.update(media).set({ ownerId: null }).where(buildParentFilter(parent));
}
