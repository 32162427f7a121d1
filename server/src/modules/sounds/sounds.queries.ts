import { idSchema, type Page, type PageQuery, type SearchQuery } from '@eloba/contract/common';
import type { Sound } from '@eloba/contract/sounds';
import { and, desc, eq, getTableColumns, isNull, ne, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import {
  buildCursorFilter,
  buildPage,
  cursorTimeSchema,
  decodeCursor,
} from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import type { Viewer } from '../../platform/viewer';
import { users } from '../people/people.tables';
import { buildAudibleSoundFilter, toSoundSummary } from './sounds.summary';
import { savedSounds, type SoundRow, sounds } from './sounds.tables';

const MAX_MATCHED_OWNERS = 100;
const trendCursorSchema = z.tuple([z.number(), cursorTimeSchema, idSchema]);

export type SoundViewer = Pick<Viewer, 'id' | 'role'>;

function selectSounds(context: ServerContext, viewer: SoundViewer) {
  return context.db
    .select({
      ...getTableColumns(sounds),
      ownerName: users.displayName,
      savedAt: savedSounds.savedAt,
    })
    .from(sounds)
    .leftJoin(users, eq(users.id, sounds.ownerId))
    .leftJoin(
      savedSounds,
      and(eq(savedSounds.soundId, sounds.id), eq(savedSounds.userId, viewer.id)),
    );
}

function toSound(
  context: ServerContext,
  row: SoundRow & { ownerName: string | null; savedAt: Date | null },
): Sound {
  const { ownerId, audioKey, useCount, waveform, status, failureCode } = row;
  return {
    ...toSoundSummary(context, row),
    ownerId,
    audioKey,
    useCount,
    waveform,
    status,
    failureCode,
    isSaved: row.savedAt !== null,
  };
}

/** Returns a live sound. Whoever manages it also sees it while it is processing or failed. */
export async function getSound(
  context: ServerContext,
  viewer: SoundViewer,
  id: string,
): Promise<Sound> {
  const isManaged = or(
    eq(sounds.ownerId, viewer.id),
    viewer.role === 'moderator' ? isNull(sounds.ownerId) : undefined,
  );
  const isVisible = or(
    buildAudibleSoundFilter(viewer.id),
    and(isManaged, ne(sounds.status, 'removed')),
  );
  const rows = await selectSounds(context, viewer).where(and(eq(sounds.id, id), isVisible));
  return toSound(context, requireRow(rows, 'Sound'));
}

// An owner is matched by their current name, so that an earlier name never leads to them.
function buildSoundSearchFilter(query: string | undefined) {
  if (!query) return undefined;
  const ownerIds = sql`select ${users.id} from ${users}
    where ${buildSearchFilter(users.searchText, query)} limit ${MAX_MATCHED_OWNERS}`;
  return or(
    buildSearchFilter(sounds.searchText, query),
    sql`${sounds.ownerId} = any(array(${ownerIds}))`,
  );
}

/** Lists the sounds that match `q`, or all of them, most trending first. */
export async function listSounds(
  context: ServerContext,
  viewer: Viewer,
  query: SearchQuery,
): Promise<Page<Sound>> {
  const cursor = query.cursor ? decodeCursor(query.cursor, trendCursorSchema) : undefined;
  const isAfterCursor =
    cursor &&
    sql`(${sounds.trendScore}, ${sounds.createdAt}, ${sounds.id})
      < (${cursor[0]}::float8, ${cursor[1]}::timestamptz, ${cursor[2]}::uuid)`;
  const rows = await selectSounds(context, viewer)
    .where(and(buildAudibleSoundFilter(viewer.id), buildSoundSearchFilter(query.q), isAfterCursor))
    .orderBy(desc(sounds.trendScore), desc(sounds.createdAt), desc(sounds.id))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.trendScore, row.createdAt, row.id],
    (row) => toSound(context, row),
  );
}

export async function listSavedSounds(
  context: ServerContext,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<Sound>> {
  const isAfterCursor = buildCursorFilter(query.cursor, savedSounds.savedAt, savedSounds.soundId);
  const rows = await selectSounds(context, viewer)
    .where(
      and(eq(savedSounds.userId, viewer.id), buildAudibleSoundFilter(viewer.id), isAfterCursor),
    )
    .orderBy(desc(savedSounds.savedAt), desc(savedSounds.soundId))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.savedAt ?? row.createdAt, row.id],
    (row) => toSound(context, row),
  );
}

export async function listLicensedSounds(
  context: ServerContext,
  viewer: Viewer,
  query: SearchQuery,
): Promise<Page<Sound>> {
  const rows = await selectSounds(context, viewer)
    .where(
      and(
        isNull(sounds.ownerId),
        eq(sounds.status, 'live'),
        buildSearchFilter(sounds.searchText, query.q),
        buildCursorFilter(query.cursor, sounds.createdAt, sounds.id),
      ),
    )
    .orderBy(desc(sounds.createdAt), desc(sounds.id))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.createdAt, row.id],
    (row) => toSound(context, row),
  );
}

export async function exportSoundData({ db }: ServerContext, userId: string) {
  const { id, title, status, durationSec, useCount, createdAt } = sounds;
  return {
    sounds: await db
      .select({ id, title, status, durationSec, useCount, createdAt })
      .from(sounds)
      .where(eq(sounds.ownerId, userId)),
    savedSounds: await db
      .select({ soundId: id, title, savedAt: savedSounds.savedAt })
      .from(savedSounds)
      .innerJoin(sounds, eq(sounds.id, savedSounds.soundId))
      .where(eq(savedSounds.userId, userId)),
  };
}
