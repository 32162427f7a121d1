import type { SoundSummary } from '@eloba/contract/sounds';
import { and, type AnyColumn, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { buildMediaUrl } from '../media/media.urls';
import { users } from '../people/people.tables';
import { buildVisibleUserFilter } from '../people/people.visibility';
import { type SoundRow, sounds } from './sounds.tables';

type ViewerId = string | Placeholder | SQL;

export type SoundSummaryRow = Pick<
  SoundRow,
  'id' | 'title' | 'artist' | 'sourcePostId' | 'audioKey' | 'durationSec'
> & { ownerName: string | null };

/** True when the viewer may hear the `sounds` row. Its owner must be left-joined as `users`. */
export function buildAudibleSoundFilter(viewerId: ViewerId): SQL {
  return sql`(${sounds.status} = 'live'
    and (${sounds.ownerId} is null or ${buildVisibleUserFilter(viewerId)}))`;
}

/** A subquery for a select list. It gives null when the viewer may not hear the sound. */
export function buildSoundSummaryColumn(soundId: AnyColumn | SQL, viewerId: ViewerId) {
  const subquery = sql`
    select json_build_object(
      'id', ${sounds.id}, 'title', ${sounds.title}, 'artist', ${sounds.artist},
      'sourcePostId', ${sounds.sourcePostId}, 'audioKey', ${sounds.audioKey},
      'durationSec', ${sounds.durationSec}, 'ownerName', ${users.displayName})
    from ${sounds} left join ${users} on ${users.id} = ${sounds.ownerId}
    where ${sounds.id} = ${soundId} and ${buildAudibleSoundFilter(viewerId)}`;
  // In a one-table select, Drizzle drops the table name from columns that are not nested.
  return sql<SoundSummaryRow | null>`(${subquery})`;
}

export function toSoundSummary(context: ServerContext, row: SoundSummaryRow): SoundSummary {
  return {
    id: row.id,
    title: row.title,
    artist: row.artist ?? row.ownerName ?? '',
    isOriginal: row.artist === null,
    sourcePostId: row.sourcePostId,
    audioUrl: buildMediaUrl(context, row.audioKey, 'audio'),
    durationSec: row.durationSec,
  };
}

/** Throws unless the member may add the sound to a post, starting at `startSec`. */
export async function assertSoundUsable(
  context: ServerContext,
  userId: string,
  soundId: string,
  startSec = 0,
): Promise<void> {
  const [sound] = await context.db
    .select({ durationSec: sounds.durationSec })
    .from(sounds)
    .leftJoin(users, eq(users.id, sounds.ownerId))
    .where(and(eq(sounds.id, soundId), buildAudibleSoundFilter(userId)));
  if (!sound) throw new ApiError('sound_unavailable', `Sound ${soundId} is not live.`);
  if (startSec >= sound.durationSec) {
    throw new ApiError('invalid_request', `soundStartSec must be below ${sound.durationSec}.`, {
      soundStartSec: `too_large:${sound.durationSec - 1}`,
    });
  }
}
