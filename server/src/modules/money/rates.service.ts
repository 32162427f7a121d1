import { CURRENCIES, type Currency } from '@eloba/contract/common';
import {
  type EnterRateInput,
  FOREIGN_CURRENCIES,
  type RateHistoryQuery,
  type RatePoint,
  type RateSnapshot,
} from '@eloba/contract/rates';
import Big from 'big.js';
import { desc, gte, sql } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import type { Viewer } from '../../platform/viewer';
import { recordAuditEntry } from '../moderation/audit.service';
import { type RateRow, rates } from './money.tables';
import { getBakuDate, getBakuMidnight } from './rates.dates';

// Novruz closes the central bank for up to nine days. An older rate gives no "day's change".
const MAX_BULLETIN_GAP_DAYS = 10;
// PostgreSQL takes 65,535 parameters in one statement.
const ROWS_PER_INSERT = 5000;

/** Upserts rates. A bulletin never replaces a moderator's entry of the same date. */
export function storeRates(context: ServerContext, rows: (typeof rates.$inferInsert)[]) {
  return runInTransaction(context, async ({ db }) => {
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      await db
        .insert(rates)
        .values(rows.slice(start, start + ROWS_PER_INSERT))
        .onConflictDoUpdate({
          target: [rates.currency, rates.date],
          set: {
            aznValue: sql`excluded.azn_value`,
            origin: sql`excluded.origin`,
            sourceName: sql`excluded.source_name`,
            fetchedAt: sql`excluded.fetched_at`,
          },
          setWhere: sql`(excluded.origin = 'moderator' or ${rates.origin} <> 'moderator')
            and (excluded.azn_value <> ${rates.aznValue} or excluded.fetched_at > ${rates.fetchedAt})`,
        });
    }
  });
}

export function enterRate(
  context: ServerContext,
  moderator: Viewer,
  { base, rate, sourceName }: EnterRateInput,
): Promise<void> {
  const now = context.clock.now();
  return runInTransaction(context, async (transaction) => {
    await storeRates(transaction, [
      {
        currency: base,
        date: getBakuDate(now),
        aznValue: rate,
        origin: 'moderator',
        sourceName: sourceName || null,
        fetchedAt: now,
      },
    ]);
    await recordAuditEntry(transaction, moderator, {
      action: 'update',
      targetType: 'rate',
      excerpt: [`1 ${base} = ${rate} AZN`, sourceName].filter(Boolean).join(' · '),
    });
  });
}

export function listRatesSince(context: ServerContext, date: string): Promise<RateRow[]> {
  return context.db.select().from(rates).where(gte(rates.date, date)).orderBy(desc(rates.date));
}

/** Returns each currency's newest row dated before `date`, newest first. */
function listNewestRates(context: ServerContext, date = 'infinity'): Promise<RateRow[]> {
  const isNewest = sql`(${rates.currency}, ${rates.date}) in (
    select code, (select max(date) from ${rates} where currency = code and date < ${date})
    from unnest(${sql.param(FOREIGN_CURRENCIES)}::text[]) as code)`;
  return context.db.select().from(rates).where(isNewest).orderBy(desc(rates.date));
}

/** Derives a pair from the first row of each currency. The ratio equals the cross rate through USD. */
function derivePair(rows: RateRow[], base: Currency, quote: Currency) {
  const baseRow = rows.find((row) => row.currency === base);
  const quoteRow = rows.find((row) => row.currency === quote);
  const baseValue = base === 'AZN' ? 1 : baseRow?.aznValue;
  const quoteValue = quote === 'AZN' ? 1 : quoteRow?.aznValue;
  const isQuoteOlder = !baseRow || (quoteRow && quoteRow.fetchedAt < baseRow.fetchedAt);
  const olderRow = isQuoteOlder ? quoteRow : baseRow;
  if (!baseValue || !quoteValue || !olderRow) return undefined;

  const { date, origin, sourceName, fetchedAt } = olderRow;
  const rate = Big(baseValue).div(quoteValue).toNumber();
  return { base, quote, rate, date, origin, sourceName, fetchedAt: fetchedAt.toISOString() };
}

export async function listRateSnapshots(
  context: ServerContext,
  base: Currency,
): Promise<RateSnapshot[]> {
  const currentRows = await listNewestRates(context);
  const newestDate = currentRows[0]?.date;
  if (!newestDate) return [];
  const oldestComparableDate = getBakuDate(getBakuMidnight(newestDate), MAX_BULLETIN_GAP_DAYS);
  const earlierRows = await listNewestRates(context, newestDate);
  const previousRows = earlierRows.filter((row) => row.date >= oldestComparableDate);

  return CURRENCIES.filter((quote) => quote !== base).flatMap((quote) => {
    const pair = derivePair(currentRows, base, quote);
    const previousRate = derivePair(previousRows, base, quote)?.rate ?? null;
    return pair ? [{ ...pair, previousRate }] : [];
  });
}

/** Lists a pair's rate on each date that has an entry for either currency, oldest first. */
export async function listRateHistory(
  context: ServerContext,
  { pair, days }: RateHistoryQuery,
): Promise<RatePoint[]> {
  const allRows = await listRatesSince(context, getBakuDate(context.clock.now(), days - 1));
  const rows = allRows.filter((row) => pair.includes(row.currency));
  const dates = [...new Set(rows.map((row) => row.date))].reverse();
  return dates.flatMap((date) => {
    const rowsInForce = rows.filter((row) => row.date <= date);
    const point = derivePair(rowsInForce, ...pair);
    return point ? [{ ...point, date }] : [];
  });
}

/** Returns manats per unit for each currency that has a rate. */
export async function getAznValues(
  context: ServerContext,
): Promise<Partial<Record<Currency, number>>> {
  const rows = await listNewestRates(context);
  return { AZN: 1, ...Object.fromEntries(rows.map((row) => [row.currency, row.aznValue])) };
}
