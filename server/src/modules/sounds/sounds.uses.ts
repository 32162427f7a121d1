import { DAY_MS } from '@eloba/contract/durations';
import { and, desc, eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { sounds, soundUses } from './sounds.tables';

/** Ranks unused licensed music below every used sound, and above unused original sounds. */
export const UNUSED_LICENSED_SCORE = 1;
const TREND_HALF_LIFE_MS = 2 * DAY_MS;
const MAX_SCORED_USES = 500;

type SoundUse = typeof soundUses.$inferSelect;

/**
 * Returns log2 of the sum of 2^(time / half-life) over each author's latest use. A later use
 * weighs more, which orders sounds as decay would, so stored scores never need refreshing.
 */
function computeTrendScore(newestFirst: Pick<SoundUse, 'authorId' | 'usedAt'>[]): number {
  const exponents = new Map<string, number>();
  for (const { authorId, usedAt } of newestFirst) {
    if (!exponents.has(authorId)) exponents.set(authorId, usedAt.getTime() / TREND_HALF_LIFE_MS);
  }
  // Factoring out the largest term keeps the sum within the range of a double.
  const maxExponent = Math.max(...exponents.values());
  let weightSum = 0;
  for (const exponent of exponents.values()) weightSum += 2 ** (exponent - maxExponent);
  return maxExponent + Math.log2(weightSum);
}

async function applyUseChange({ db }: ServerContext, soundId: string, countChange: 1 | -1) {
  const [sound] = await db.select().from(sounds).where(eq(sounds.id, soundId)).for('no key update');
  if (!sound) return;
  const uses = await db
    .select({ authorId: soundUses.authorId, usedAt: soundUses.usedAt })
    .from(soundUses)
    .where(and(eq(soundUses.soundId, soundId), eq(soundUses.isPublic, true)))
    .orderBy(desc(soundUses.usedAt))
    .limit(MAX_SCORED_USES);
  const otherMembersUses = uses.filter(({ authorId }) => authorId !== sound.ownerId);
  const unusedScore = sound.ownerId ? 0 : UNUSED_LICENSED_SCORE;
  await db
    .update(sounds)
    .set({
      useCount: sound.useCount + countChange,
      trendScore: otherMembersUses.length > 0 ? computeTrendScore(otherMembersUses) : unusedScore,
    })
    .where(eq(sounds.id, soundId));
}

/** Counts a live post. Does nothing when the post is already counted. */
export async function addSoundUse(transaction: ServerContext, use: Omit<SoundUse, 'usedAt'>) {
  const [added] = await transaction.db
    .insert(soundUses)
    .values({ ...use, usedAt: transaction.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (added) await applyUseChange(transaction, added.soundId, 1);
}

export async function removeSoundUse(transaction: ServerContext, postId: string) {
  const [removed] = await transaction.db
    .delete(soundUses)
    .where(eq(soundUses.postId, postId))
    .returning();
  if (removed) await applyUseChange(transaction, removed.soundId, -1);
}
