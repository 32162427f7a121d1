import { idSchema, type PageQuery } from '@eloba/contract/common';
import { foldSearchText } from '@eloba/contract/search';
import { and, gt, type SQL, sql } from 'drizzle-orm';
import { type PgColumn, type PgTable, unionAll } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { decodeCursor } from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import { FULL_NAME_KEY, LAST_NAME_KEY, NAME_KEY_LENGTH } from './people.tables';

const MIN_ID = '00000000-0000-0000-0000-000000000000';
// Sorts after every character of a name key.
const MAX_CHARACTER = '~';
/** The key that starts with the query, by rank. The rank after these holds every other match. */
const PREFIX_KEYS = [FULL_NAME_KEY, LAST_NAME_KEY];

export const nameKeySchema = z.string().regex(/^[a-z0-9 ]*$/);

/** A table that indexes `FULL_NAME_KEY` and `LAST_NAME_KEY`, and the rows of it to search. */
interface NameSource {
  table: PgTable & { searchText: PgColumn };
  userId: PgColumn;
  condition: SQL | undefined;
}

interface MatchPosition {
  rank: number;
  nameKey: string;
  id: string;
}

export function getMatchSortKey({ match }: { match: MatchPosition }) {
  return [match.rank, match.nameKey, match.id];
}

function decodeMatchCursor(cursor: string, prefix: string): MatchPosition {
  const rankSchema = z.int().min(0).max(PREFIX_KEYS.length);
  const schema = z.tuple([rankSchema, nameKeySchema.startsWith(prefix), idSchema]);
  const [rank, nameKey, id] = decodeCursor(cursor, schema);
  return { rank, nameKey, id };
}

// Subqueries hide the bounds from the planner, which would sort all matches when it expects few.
function buildPrefixRange(key: SQL, userId: PgColumn, prefix: string, after: MatchPosition): SQL {
  return sql`(${key}, ${userId}) > ((select ${after.nameKey}::text), (select ${after.id}::uuid))
    and ${key} < (select ${prefix + MAX_CHARACTER}::text)`;
}

/**
 * Selects the next `limit + 1` members whose name has every word of `q`:
 * names that start with `q`, an exact match first, then last names that do, then the others.
 * Join `users` to `subquery`, and order by the values of `columns`.
 */
export function selectNameMatches(
  { db }: ServerContext,
  q: string,
  { cursor, limit }: PageQuery,
  { table, userId, condition }: NameSource,
) {
  const prefix = foldSearchText(q).slice(0, NAME_KEY_LENGTH);
  const start = { rank: 0, nameKey: prefix, id: MIN_ID };
  const position = cursor ? decodeMatchCursor(cursor, prefix) : start;

  function selectRank(rank: number) {
    const key = PREFIX_KEYS[rank];
    const after = rank === position.rank ? position : start;
    const isMatch = key
      ? buildPrefixRange(key, userId, prefix, after)
      : and(buildSearchFilter(table.searchText, q), gt(userId, after.id));
    const hasNoBetterRank = PREFIX_KEYS.slice(0, rank).map(
      (betterKey) => sql`not starts_with(${betterKey}, ${prefix})`,
    );
    const isSkipped = prefix === '' || rank < position.rank;
    return db
      .select({
        rank: sql<number>`${rank}::integer`.as('rank'),
        nameKey: sql<string>`${key ?? prefix}::text collate "C"`.as('name_key'),
        id: sql<string>`${userId}`.as('match_id'),
      })
      .from(table)
      .where(isSkipped ? sql`false` : and(isMatch, ...hasNoBetterRank, condition))
      .orderBy(...(key ? [key, userId] : [userId]))
      .limit(limit + 1);
  }

  // PostgreSQL runs limited branches of a UNION ALL in order, and stops once the page is full.
  const subquery = unionAll(selectRank(0), selectRank(1), selectRank(2))
    .limit(limit + 1)
    .as('match');
  return { subquery, columns: { rank: subquery.rank, nameKey: subquery.nameKey, id: subquery.id } };
}
