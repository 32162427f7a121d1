import { FOREIGN_CURRENCIES, type ForeignCurrency, RATE_HISTORY_DAYS } from '@eloba/contract/rates';
import { providerQuotes } from '@eloba/server/modules/money/money.tables';
import { getBakuDate, getBakuMidnight } from '@eloba/server/modules/money/rates.dates';
import { listRatesSince, storeRates } from '@eloba/server/modules/money/rates.service';
import type { ServerContext } from '@eloba/server/platform/context';

const AZN_VALUES = { USD: 1.7, EUR: 1.95, TRY: 0.0345, GBP: 2.28, RUB: 0.0203 };

/** Invented figures. `feeFixed` is in dollars and is converted for the other currencies. */
const PROVIDERS = [
  { provider: 'Western Union (sample)', feeFixed: 3, feePercent: 0.5, fxMarginPercent: 1 },
  { provider: 'Zolotaya Korona (sample)', feeFixed: 0, feePercent: 0, fxMarginPercent: 2.4 },
  { provider: 'Card transfer (sample)', feeFixed: 1, feePercent: 1.5, fxMarginPercent: 1.5 },
  { provider: 'Bank transfer (sample)', feeFixed: 25, feePercent: 0, fxMarginPercent: 0.4 },
];

function getSampleValue(currency: ForeignCurrency, date: string): number {
  if (currency === 'USD') return AZN_VALUES.USD;
  const phase = Date.parse(date) / 4e8 + FOREIGN_CURRENCIES.indexOf(currency);
  const variation = 0.012 * Math.sin(phase) + 0.003 * Math.sin(5 * phase);
  return Number((AZN_VALUES[currency] * (1 + variation)).toPrecision(5));
}

async function loadSampleRates(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const storedRates = await listRatesSince(context, getBakuDate(now, RATE_HISTORY_DAYS));
  for (let daysBefore = 0; daysBefore < RATE_HISTORY_DAYS; daysBefore++) {
    const date = getBakuDate(now, daysBefore);
    if (storedRates.some((rate) => rate.date === date)) return;
    await storeRates(
      context,
      FOREIGN_CURRENCIES.map((currency) => ({
        currency,
        date,
        aznValue: getSampleValue(currency, date),
        origin: 'imported',
        sourceName: 'Sample rates, not real',
        fetchedAt: daysBefore === 0 ? now : getBakuMidnight(date),
      })),
    );
  }
}

async function loadSampleProviders(context: ServerContext): Promise<void> {
  for (const sourceCurrency of FOREIGN_CURRENCIES) {
    for (const fees of PROVIDERS) {
      const feeFixed = Math.round((fees.feeFixed * AZN_VALUES.USD) / AZN_VALUES[sourceCurrency]);
      await context.db
        .insert(providerQuotes)
        .values({ ...fees, sourceCurrency, feeFixed, updatedAt: context.clock.now() });
    }
  }
}

export async function loadSampleMoney(context: ServerContext): Promise<void> {
  if (!context.config.RATES_SOURCE_URL) await loadSampleRates(context);
  if ((await context.db.$count(providerQuotes)) === 0) await loadSampleProviders(context);
}
