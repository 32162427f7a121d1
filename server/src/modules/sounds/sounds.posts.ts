import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { media } from '../media/media.tables';
import { setPostOriginalSound } from '../posts/posts.sounds';
import { posts } from '../posts/posts.tables';
import { pickAudioFields, withdrawSounds } from './sounds.service';
import { sounds } from './sounds.tables';
import { addSoundUse, removeSoundUse } from './sounds.uses';

/** Offers a public video's audio to others. The sound shares the video's media and its lifetime. */
async function createOriginalSound(transaction: ServerContext, post: typeof posts.$inferSelect) {
  if (post.kind !== 'video' || post.groupId || !post.allowsOriginalSound) return undefined;
  const [video] = await transaction.db
    .select()
    .from(media)
    .where(and(inArray(media.key, post.mediaKeys), eq(media.hasAudio, true)));
  if (!video) return undefined;

  const rows = await transaction.db
    .insert(sounds)
    .values({
      ...pickAudioFields(video),
      ownerId: post.authorId,
      title: 'Original sound',
      sourcePostId: post.id,
      audioKey: video.key,
      status: 'live',
      createdAt: transaction.clock.now(),
    })
    .returning({ id: sounds.id });
  const { id } = requireRow(rows, 'Sound');
  await setPostOriginalSound(transaction, post.id, id);
  return id;
}

export async function handlePostPublished(
  transaction: ServerContext,
  { postId }: { postId: string },
) {
  const rows = await transaction.db.select().from(posts).where(eq(posts.id, postId));
  const post = requireRow(rows, 'Post');
  const soundId = post.soundId ?? (await createOriginalSound(transaction, post));
  if (!soundId) return;
  await addSoundUse(transaction, {
    postId,
    soundId,
    authorId: post.authorId,
    isPublic: post.groupId === null,
  });
}

export async function handlePostRemoving(
  transaction: ServerContext,
  { postId }: { postId: string },
) {
  await removeSoundUse(transaction, postId);
  await withdrawSounds(transaction, eq(sounds.sourcePostId, postId));
}
