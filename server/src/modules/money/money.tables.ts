import { type ForeignCurrency, RATE_ORIGINS } from '@eloba/contract/rates';
import { sql } from 'drizzle-orm';
import { date, numeric, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../platform/columns';

/** The stored source of every rate: manats per unit of a currency, by Baku date. */
export const rates = pgTable(
  'rates',
  {
    currency: text().$type<ForeignCurrency>().notNull(),
    date: date().notNull(),
    aznValue: numeric({ mode: 'number' }).notNull(),
    origin: text({ enum: RATE_ORIGINS }).notNull(),
    sourceName: text(),
    fetchedAt: createTimeColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.currency, table.date] })],
);

export type RateRow = typeof rates.$inferSelect;
export type RateEntry = Pick<RateRow, 'currency' | 'date' | 'aznValue'>;

export const providerQuotes = pgTable(
  'provider_quotes',
  {
    id: createIdColumn(),
    clientId: text().unique('provider_quotes_client_id_unique'),
    provider: text().notNull(),
    sourceCurrency: text().$type<ForeignCurrency>().notNull(),
    feeFixed: numeric({ mode: 'number' }).notNull(),
    feePercent: numeric({ mode: 'number' }).notNull(),
    fxMarginPercent: numeric({ mode: 'number' }).notNull(),
    updatedAt: createTimeColumn().notNull(),
  },
  (table) => [
    uniqueIndex('provider_quotes_name_index').on(sql`lower(provider)`, table.sourceCurrency),
  ],
);

export type ProviderQuoteRow = typeof providerQuotes.$inferSelect;
