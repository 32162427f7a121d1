import { DAY_MS } from '@eloba/contract/durations';
import { foldSearchText } from '@eloba/contract/search';
import type { CreateSoundInput, Sound } from '@eloba/contract/sounds';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import type { MediaAccess } from '../../platform/module';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import type { Viewer } from '../../platform/viewer';
import {
  attachMedia,
  clearAttachedMediaOwner,
  deleteAttachedMedia,
  listAttachedMedia,
} from '../media/media.service';
import type { MediaRow } from '../media/media.tables';
import { recordAuditEntry } from '../moderation/audit.service';
import { users } from '../people/people.tables';
import { getSound, type SoundViewer } from './sounds.queries';
import { savedSounds, sounds } from './sounds.tables';
import { UNUSED_LICENSED_SCORE } from './sounds.uses';

const SOUNDS_PER_MEMBER: RateLimit = { name: 'sounds', max: 50, windowMs: DAY_MS };

export function pickAudioFields({ durationSec, waveform }: MediaRow) {
  return { durationSec: Math.max(1, Math.round(durationSec ?? 0)), waveform: waveform ?? [] };
}

/** Moves a processing sound to `live` or `failed` once its upload has settled. */
export async function settleSound(transaction: ServerContext, id: string): Promise<void> {
  const [audio] = await listAttachedMedia(transaction, { type: 'sound', id });
  if (audio?.status !== 'ready' && audio?.status !== 'failed') return;
  const failureCode = audio.failureCode ?? (audio.kind === 'audio' ? null : 'media_wrong_kind');
  await transaction.db
    .update(sounds)
    .set({ ...pickAudioFields(audio), status: failureCode ? 'failed' : 'live', failureCode })
    .where(and(eq(sounds.id, id), eq(sounds.status, 'processing')));
  if (failureCode) await deleteAttachedMedia(transaction, { type: 'sound', id });
}

function recordLicensedSoundChange(
  transaction: ServerContext,
  moderator: SoundViewer,
  action: 'create' | 'remove',
  { id, title }: Pick<Sound, 'id' | 'title'>,
): Promise<void> {
  const target = { targetType: 'sound', targetId: id, excerpt: title } as const;
  return recordAuditEntry(transaction, moderator, { ...target, action });
}

/** Creates the viewer's original sound or, given an `artist`, licensed music. */
export function createSound(
  context: ServerContext,
  viewer: SoundViewer,
  { title, artist, audioKey, clientId }: CreateSoundInput & { artist?: string },
): Promise<Sound> {
  // Licensed music outlives its moderator's account, so its key omits their id.
  const idempotencyKey = `${artist ? 'licensed' : viewer.id}:${clientId ?? audioKey}`;
  return runInTransaction(context, async (transaction) => {
    const [created] = await transaction.db
      .insert(sounds)
      .values({
        ...(artist ? { artist, trendScore: UNUSED_LICENSED_SCORE } : { ownerId: viewer.id }),
        title,
        audioKey,
        idempotencyKey,
        searchText: foldSearchText(`${title} ${artist ?? ''}`),
        status: 'processing',
        createdAt: context.clock.now(),
      })
      .onConflictDoNothing({ target: sounds.idempotencyKey })
      .returning({ id: sounds.id });

    if (created) {
      const parent = { type: 'sound', id: created.id } as const;
      await attachMedia(transaction, viewer.id, [audioKey], parent);
      if (artist) {
        await clearAttachedMediaOwner(transaction, parent);
        await recordLicensedSoundChange(transaction, viewer, 'create', { id: created.id, title });
      } else {
        await consumeRateLimit(transaction, SOUNDS_PER_MEMBER, viewer.id);
      }
      await settleSound(transaction, created.id);
    }
    const rows = await transaction.db
      .select({ id: sounds.id })
      .from(sounds)
      .where(eq(sounds.idempotencyKey, idempotencyKey));
    return getSound(transaction, viewer, requireRow(rows, 'Sound').id);
  });
}

/** Withdraws the sounds that match `condition`. The posts that use them stay up. */
export async function withdrawSounds(transaction: ServerContext, condition: SQL): Promise<void> {
  const rows = await transaction.db
    .update(sounds)
    .set({ status: 'removed' })
    .where(and(condition, ne(sounds.status, 'removed')))
    .returning({ id: sounds.id });
  for (const { id } of rows) {
    await transaction.db.delete(savedSounds).where(eq(savedSounds.soundId, id));
    await deleteAttachedMedia(transaction, { type: 'sound', id });
  }
}

/** A member withdraws their own sound, and a moderator withdraws licensed music. */
export async function withdrawSound(context: ServerContext, viewer: Viewer, id: string) {
  const { ownerId, title } = await getSound(context, viewer, id);
  if (ownerId ? ownerId !== viewer.id : viewer.role !== 'moderator') {
    throw new ApiError('forbidden', `The caller does not manage sound ${id}.`);
  }
  await runInTransaction(context, async (transaction) => {
    await withdrawSounds(transaction, eq(sounds.id, id));
    if (!ownerId) await recordLicensedSoundChange(transaction, viewer, 'remove', { id, title });
  });
}

export async function saveSound(context: ServerContext, viewer: Viewer, soundId: string) {
  await getSound(context, viewer, soundId);
  await context.db
    .insert(savedSounds)
    .values({ userId: viewer.id, soundId, savedAt: context.clock.now() })
    .onConflictDoNothing();
}

export async function unsaveSound(context: ServerContext, viewer: Viewer, soundId: string) {
  await context.db
    .delete(savedSounds)
    .where(and(eq(savedSounds.userId, viewer.id), eq(savedSounds.soundId, soundId)));
}

export async function getSoundFileAccess(context: ServerContext, id: string): Promise<MediaAccess> {
  const [sound] = await context.db
    .select({ status: sounds.status, isOwnerBanned: users.banned })
    .from(sounds)
    .leftJoin(users, eq(users.id, sounds.ownerId))
    .where(eq(sounds.id, id));
  return sound?.status === 'live' && !sound.isOwnerBanned ? 'public' : 'denied';
}
