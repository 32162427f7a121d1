import { type ExtraConfigColumn, index, timestamp, uuid } from 'drizzle-orm/pg-core';

export function createIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** Millisecond precision lets a value survive a round trip through a JavaScript Date. */
export function createTimeColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** A trigram index. Each search reads its whole pending list, so that is 64 kB instead of 4 MB. */
export function createSearchIndex(name: string, column: ExtraConfigColumn) {
  return index(name).using('gin', column.op('gin_trgm_ops')).with({ gin_pending_list_limit: 64 });
}
