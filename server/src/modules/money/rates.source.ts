import { readFile, stat } from 'node:fs/promises';
import type { ServerContext } from '../../platform/context';
import { parseBulletin } from './rates.bulletin';
import { createRatesFileError } from './rates.cells';
import { parseRateHistory } from './rates.csv';
import { getBakuDate, getBakuMidnight } from './rates.dates';
import { listRatesSince, storeRates } from './rates.service';

const MAX_SOURCE_BYTES = 1024 ** 2;
const FETCH_TIMEOUT_MS = 15_000;
const MAX_CURRENT_BULLETIN_AGE_DAYS = 7;
const BACKFILL_DAYS = 30;

/** Imports a bulletin or a CSV history as a whole, and returns the number of rates in it. */
export async function importRatesFile(context: ServerContext, filePath: string): Promise<number> {
  const stats = await stat(filePath).catch(() => undefined);
  if (!stats?.isFile()) throw createRatesFileError(`${filePath} is not a file.`);
  if (stats.size > MAX_SOURCE_BYTES) throw createRatesFileError(`${filePath} exceeds 1 MiB.`);

  const text = new TextDecoder().decode(await readFile(filePath));
  const parseEntries = text.trimStart().startsWith('<') ? parseBulletin : parseRateHistory;
  const entries = parseEntries(text, getBakuDate(context.clock.now()));
  if (entries.length === 0) throw createRatesFileError(`${filePath} holds no rates.`);

  await storeRates(
    context,
    entries.map((entry) => ({
      ...entry,
      origin: 'imported',
      fetchedAt: getBakuMidnight(entry.date),
    })),
  );
  return entries.length;
}

async function downloadBulletin(urlTemplate: string, date: string): Promise<string> {
  const url = urlTemplate.replaceAll('{date}', date.split('-').reverse().join('.'));
  const response = await fetch(url, { signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`RATES_SOURCE_URL answered with status ${response.status}.`);

  let body = Buffer.alloc(0);
  for await (const chunk of response.body ?? []) {
    body = Buffer.concat([body, chunk]);
    if (body.length > MAX_SOURCE_BYTES) throw new Error('RATES_SOURCE_URL sent more than 1 MiB.');
  }
  return new TextDecoder().decode(body);
}

/** Stores the bulletin in force on `date`. A failure is logged and leaves the stored rates alone. */
async function fetchRates(context: ServerContext, date: string): Promise<void> {
  const urlTemplate = context.config.RATES_SOURCE_URL;
  if (!urlTemplate) return;
  const now = context.clock.now();
  const today = getBakuDate(now);
  const oldestCurrentDate = getBakuDate(now, MAX_CURRENT_BULLETIN_AGE_DAYS);

  try {
    const entries = parseBulletin(await downloadBulletin(urlTemplate, date), today);
    await storeRates(
      context,
      entries.map((entry) => {
        const isCurrent = date === today && entry.date >= oldestCurrentDate;
        const fetchedAt = isCurrent ? now : getBakuMidnight(entry.date);
        return { ...entry, origin: 'fetched', fetchedAt };
      }),
    );
  } catch (err) {
    context.logger.warn({ err, date }, 'Fetching rates failed');
  }
}

export function refreshRates(context: ServerContext): Promise<void> {
  return fetchRates(context, getBakuDate(context.clock.now()));
}

export async function backfillRates(context: ServerContext): Promise<void> {
  if (!context.config.RATES_SOURCE_URL?.includes('{date}')) return;
  const now = context.clock.now();
  const storedRates = await listRatesSince(context, getBakuDate(now, BACKFILL_DAYS));
  for (let daysBefore = 1; daysBefore <= BACKFILL_DAYS; daysBefore++) {
    const date = getBakuDate(now, daysBefore);
    if (!storedRates.some((rate) => rate.date === date)) await fetchRates(context, date);
  }
}
