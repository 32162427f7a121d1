import { timestamp, uuid } from 'drizzle-orm/pg-core';

export function createIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** Millisecond precision lets a value survive a round trip through a JavaScript Date. */
export function createTimeColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}
