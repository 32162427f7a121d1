import Big from 'big.js';
import { z } from 'zod';
import { type Currency, currencySchema } from './common';
import { DAY_MS } from './durations';
import { createTextSchema } from './text';

export const foreignCurrencySchema = currencySchema.exclude(['AZN']);
export type ForeignCurrency = z.infer<typeof foreignCurrencySchema>;
export const FOREIGN_CURRENCIES = foreignCurrencySchema.options;

export const RATE_ORIGINS = ['fetched', 'imported', 'moderator'] as const;
export const RATE_HISTORY_DAYS = 30;
// Enough to recover a published figure exactly from the inverse of its inverse.
const DERIVED_RATE_PRECISION = 12;

/** One unit of `base` buys `rate` units of `quote`. */
export const rateSnapshotSchema = z.object({
  base: currencySchema,
  quote: currencySchema,
  rate: z.number(),
  /** The rate on the previous working day. */
  previousRate: z.number().nullable(),
  /** When the figure's origin last confirmed it. */
  fetchedAt: z.string(),
  /** The bulletin's or the entry's date in Baku, as YYYY-MM-DD. */
  date: z.string(),
  origin: z.enum(RATE_ORIGINS),
  sourceName: z.string().nullable(),
});
export type RateSnapshot = z.infer<typeof rateSnapshotSchema>;

export const ratePointSchema = rateSnapshotSchema.omit({
  previousRate: true,
  origin: true,
  sourceName: true,
});
export type RatePoint = z.infer<typeof ratePointSchema>;

const currencyTextSchema = z.string().trim().toUpperCase().pipe(currencySchema);

export const ratesQuerySchema = z.object({ base: currencyTextSchema.default('USD') });

export const rateHistoryQuerySchema = z.object({
  pair: z
    .string()
    .transform((pair) => pair.split('-'))
    .pipe(z.tuple([currencyTextSchema, currencyTextSchema])),
  days: z.coerce.number().int().min(1).max(366).default(RATE_HISTORY_DAYS),
});
export type RateHistoryQuery = z.infer<typeof rateHistoryQuerySchema>;

/** Manats per unit of a foreign currency. */
export const aznValueSchema = z.number().min(0.000001).max(100);

export const enterRateSchema = z.object({
  base: foreignCurrencySchema,
  rate: aznValueSchema,
  sourceName: createTextSchema({ max: 80 }).optional(),
});
export type EnterRateInput = z.infer<typeof enterRateSchema>;

export function isStale(confirmedAt: string, now: number): boolean {
  return now - Date.parse(confirmedAt) > DAY_MS;
}

function divideRates(dividend: number, divisor: number): number {
  return Big(dividend).div(divisor).prec(DERIVED_RATE_PRECISION).toNumber();
}

/** Finds a pair among `snapshots`: directly, as an inverse, or through USD. */
export function findRate(
  snapshots: RateSnapshot[],
  base: Currency,
  quote: Currency,
): RateSnapshot | undefined {
  const findPair = (from: Currency, to: Currency) =>
    snapshots.find((snapshot) => snapshot.base === from && snapshot.quote === to);

  const direct = findPair(base, quote);
  if (direct) return direct;

  const inverse = findPair(quote, base);
  if (inverse) {
    const previousRate = inverse.previousRate && divideRates(1, inverse.previousRate);
    return { ...inverse, base, quote, rate: divideRates(1, inverse.rate), previousRate };
  }

  const usdToBase = findPair('USD', base);
  const usdToQuote = findPair('USD', quote);
  if (!usdToBase || !usdToQuote) return undefined;
  return {
    // A cross rate is as old as the older of its two rates.
    ...(usdToBase.fetchedAt < usdToQuote.fetchedAt ? usdToBase : usdToQuote),
    base,
    quote,
    rate: divideRates(usdToQuote.rate, usdToBase.rate),
    previousRate:
      usdToQuote.previousRate &&
      usdToBase.previousRate &&
      divideRates(usdToQuote.previousRate, usdToBase.previousRate),
  };
}
