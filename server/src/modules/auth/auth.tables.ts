import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../platform/columns';
import { createUserIdColumn } from '../people/people.tables';

/** One row per address. The attempt count outlives a code, so a resend allows no further attempts. */
export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: createTimeColumn().notNull(),
  attemptCount: integer().notNull().default(0),
  attemptsResetAt: createTimeColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceName: text(),
    lastActiveAt: createTimeColumn(),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The keyed hashes of the addresses whose accounts were deleted while banned. */
export const bannedAddresses = pgTable('banned_addresses', { addressHash: text().primaryKey() });
