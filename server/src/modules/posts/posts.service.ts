import type { CreatePostInput, Post } from '@eloba/contract/posts';
import { and, eq, ne, or } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { acquireTransactionLock } from '../../platform/database';
import { ApiError, requireRow } from '../../platform/errors';
import { findGroupRole } from '../groups/groups.access';
import { attachMedia, retryAttachedMedia } from '../media/media.service';
import { assertSoundUsable } from '../sounds/sounds.summary';
import { countBlockedComments } from './comments.service';
import { toPost } from './posts.format';
import { selectPosts } from './posts.queries';
import { refreshPostStatus } from './posts.status';
import { posts } from './posts.tables';
import { buildVisiblePostFilter } from './posts.visibility';

/** Returns a visible post, or the viewer's own post while it is processing or has failed. */
export async function getPost(context: ServerContext, viewerId: string, id: string): Promise<Post> {
  const isOwnPost = and(eq(posts.authorId, viewerId), ne(posts.status, 'removed'));
  const isVisible = or(isOwnPost, buildVisiblePostFilter(viewerId));
  const rows = await selectPosts(context.db, viewerId, isVisible).where(eq(posts.id, id));
  const post = toPost(context, requireRow(rows, 'Post').tuple);
  if (post.commentCount === 0) return post;
  const blockedCount = await countBlockedComments(context, viewerId, id);
  return { ...post, commentCount: post.commentCount - blockedCount };
}

async function findPostIdByClientId(
  transaction: ServerContext,
  authorId: string,
  clientId: string,
) {
  await acquireTransactionLock(transaction.db, `create_post:${authorId}:${clientId}`);
  const [post] = await transaction.db
    .select({ id: posts.id })
    .from(posts)
    .where(and(eq(posts.authorId, authorId), eq(posts.clientId, clientId)));
  return post?.id;
}

export function createPost(
  context: ServerContext,
  authorId: string,
  input: CreatePostInput,
): Promise<Post> {
  const { clientId, groupId, soundId, mediaKeys } = input;
  return runInTransaction(context, async (transaction) => {
    const existingId = clientId && (await findPostIdByClientId(transaction, authorId, clientId));
    if (existingId) return getPost(transaction, authorId, existingId);

    if (groupId && !(await findGroupRole(transaction, authorId, groupId))) {
      throw new ApiError('post_group_not_joined', 'The caller is not a member of groupId.');
    }
    if (soundId) await assertSoundUsable(transaction, authorId, soundId, input.soundStartSec);

    const rows = await transaction.db
      .insert(posts)
      .values({ ...input, authorId, status: 'processing', createdAt: context.clock.now() })
      .returning({ id: posts.id });
    const { id } = requireRow(rows, 'Post');
    await attachMedia(transaction, authorId, mediaKeys, { type: 'post', id });
    await refreshPostStatus(transaction, id);
    return getPost(transaction, authorId, id);
  });
}

/** Processes a failed post's media again. Throws its failure code when the files are at fault. */
export function retryPost(context: ServerContext, viewerId: string, id: string): Promise<Post> {
  return runInTransaction(context, async (transaction) => {
    const { authorId } = await getPost(transaction, viewerId, id);
    if (authorId !== viewerId) throw new ApiError('forbidden', 'Only the author can retry a post.');

    await retryAttachedMedia(transaction, { type: 'post', id });
    await refreshPostStatus(transaction, id);
    const post = await getPost(transaction, viewerId, id);
    if (post.failureCode) throw new ApiError(post.failureCode, 'The post needs different files.');
    return post;
  });
}
