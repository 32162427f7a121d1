import { FOREIGN_CURRENCIES, foreignCurrencySchema } from '@eloba/contract/rates';
import { parse } from 'csv-parse/sync';
import type { RateEntry } from './money.tables';
import { createRatesFileError, readDateCell, readRateCell } from './rates.cells';

const DATE_HEADING = /^(date|tarix|дата)$/i;
const DELIMITER = /[,;\t|]/;

function isHeaderLine(line: string): boolean {
  const headings = line.split(DELIMITER).map((cell) => cell.replaceAll('"', '').trim());
  const hasCurrency = FOREIGN_CURRENCIES.some((currency) => line.toUpperCase().includes(currency));
  return hasCurrency && headings.some((heading) => DATE_HEADING.test(heading));
}

function splitCells(line: string, delimiter: string | undefined, location: string): string[] {
  try {
    return parse(line, { delimiter, trim: true })[0] ?? [];
  } catch {
    throw createRatesFileError(`${location} has an unmatched quotation mark.`);
  }
}

function readRow(cells: string[], headings: string[], today: string, location: string) {
  // An unquoted decimal comma in a comma-separated file shifts every later value.
  const hasUnnamedValue = cells.some((cell, index) => index > 0 && cell && !headings[index]);
  if (hasUnnamedValue || cells.length <= headings.findLastIndex(Boolean)) {
    throw createRatesFileError(`${location} does not have one cell for each heading.`);
  }
  const dateText = cells[headings.findIndex((heading) => DATE_HEADING.test(heading))] ?? '';
  const date = readDateCell(dateText, today, location);

  return cells.flatMap((cell, index): RateEntry[] => {
    const currency = foreignCurrencySchema.safeParse(headings[index]?.toUpperCase()).data;
    if (!currency || !cell) return [];
    return [{ currency, date, aznValue: readRateCell(cell, `${location}, ${currency}`) }];
  });
}

/** Reads a history with a date column and one column of manats per unit for each currency. */
export function parseRateHistory(csv: string, today: string): RateEntry[] {
  const lines = csv.split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex(isHeaderLine);
  const headerLine = lines[headerIndex];
  if (!headerLine) {
    throw createRatesFileError('The file is not UTF-8 CSV with a header such as "date,USD,EUR".');
  }
  const delimiter = headerLine.match(DELIMITER)?.[0];
  const headings = splitCells(headerLine, delimiter, 'The header');

  const entries = new Map<string, RateEntry>();
  for (const [offset, line] of lines.slice(headerIndex + 1).entries()) {
    const location = `Line ${headerIndex + offset + 2}`;
    const cells = splitCells(line, delimiter, location);
    if (!cells.some(Boolean)) continue;
    for (const entry of readRow(cells, headings, today, location)) {
      const key = `${entry.currency} on ${entry.date}`;
      if ((entries.get(key) ?? entry).aznValue !== entry.aznValue) {
        throw createRatesFileError(`${location} gives a second, different rate for ${key}.`);
      }
      entries.set(key, entry);
    }
  }
  return [...entries.values()];
}
