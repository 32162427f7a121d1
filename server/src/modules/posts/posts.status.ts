import { RETRYABLE_FAILURE_CODES } from '@eloba/contract/media';
import { postUpdatedEvent } from '@eloba/contract/posts';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { dispatchDomainEvent } from '../../platform/module';
import { publishEvent } from '../../platform/realtime/publisher';
import { startAudioRemoval } from '../media/media.processing';
import { listAttachedMedia } from '../media/media.service';
import type { MediaRow } from '../media/media.tables';
import { pickVisualFields } from '../media/media.urls';
import { type PostRow, posts } from './posts.tables';
import { addPostTags } from './tags.service';

type StatusChange = Pick<PostRow, 'status' | 'failureCode'> & Partial<PostRow>;

/** A transaction that also locks the post's media rows must lock those first, as the worker does. */
export async function lockPost(
  transaction: ServerContext,
  id: string,
): Promise<PostRow | undefined> {
  const [post] = await transaction.db
    .select()
    .from(posts)
    .where(eq(posts.id, id))
    .for('no key update');
  return post;
}

export async function applyStatusChange(
  transaction: ServerContext,
  post: PostRow,
  change: StatusChange,
) {
  await transaction.db.update(posts).set(change).where(eq(posts.id, post.id));
  const { status, failureCode } = change;
  await publishEvent(transaction, [post.authorId], postUpdatedEvent, {
    id: post.id,
    status,
    failureCode,
  });
}

/** True for a video that still has the audio that its author replaced, which must not be served. */
function hasReplacedAudio(post: PostRow, file: MediaRow): boolean {
  return post.soundId !== null && file.kind === 'video' && file.hasAudio;
}

function deriveStatus(post: PostRow, files: MediaRow[], now: Date): StatusChange {
  const failureCodes = files.flatMap((file) => file.failureCode ?? []);
  const permanentCode = failureCodes.find((code) => !RETRYABLE_FAILURE_CODES.includes(code));
  const failureCode = permanentCode ?? failureCodes[0];
  if (failureCode) return { status: 'failed', failureCode };
  if (files.some((file) => file.status !== 'ready' || hasReplacedAudio(post, file))) {
    return { status: 'processing', failureCode: null };
  }

  const video = files.length === 1 ? files.find((file) => file.kind === 'video') : undefined;
  if (!video && files.some((file) => file.kind !== 'image')) {
    return { status: 'failed', failureCode: 'post_media_invalid' };
  }
  return {
    status: 'live',
    failureCode: null,
    kind: video ? 'video' : 'photos',
    media: files.map(pickVisualFields),
    durationSec: video ? Math.max(1, Math.round(video.durationSec ?? 0)) : null,
    hasAudio: post.soundId === null && video?.hasAudio === true,
    createdAt: now,
  };
}

/** Sets an unpublished post's status from that of its media, and publishes it when all are ready. */
export async function refreshPostStatus(transaction: ServerContext, id: string): Promise<void> {
  const post = await lockPost(transaction, id);
  if (post?.status !== 'processing' && post?.status !== 'failed') return;

  const files = await listAttachedMedia(transaction, { type: 'post', id });
  files.sort((left, right) => post.mediaKeys.indexOf(left.key) - post.mediaKeys.indexOf(right.key));
  for (const file of files) {
    if (hasReplacedAudio(post, file)) await startAudioRemoval(transaction, file.key);
  }
  const change = deriveStatus(post, files, transaction.clock.now());
  if (change.status === post.status && change.failureCode === post.failureCode) return;

  await applyStatusChange(transaction, post, change);
  if (change.status !== 'live') return;
  await addPostTags(transaction, [post]);
  await dispatchDomainEvent(transaction, 'postPublished', { postId: id });
}
