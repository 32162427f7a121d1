import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { posts } from './posts.tables';

/** Links a video to the original sound that was made from its own audio. */
export async function setPostOriginalSound(
  transaction: ServerContext,
  postId: string,
  soundId: string,
): Promise<void> {
  await transaction.db.update(posts).set({ soundId, soundStartSec: 0 }).where(eq(posts.id, postId));
}
