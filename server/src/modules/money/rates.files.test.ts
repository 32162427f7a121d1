import { describe, expect, it } from 'vitest';
import { buildBulletin } from '../../../test/rates';
import { parseBulletin } from './rates.bulletin';
import { parseRateHistory } from './rates.csv';

const TODAY = '2027-01-08';

describe('parseBulletin', () => {
  it('divides a value by its nominal', () => {
    expect(parseBulletin(buildBulletin('2026-10-16', { RUB: 2.029 }), TODAY)).toEqual([
      { currency: 'RUB', date: '2026-10-16', aznValue: 0.02029 },
    ]);
  });

  it('skips a currency with an empty value', () => {
    const entries = parseBulletin(buildBulletin(TODAY, { USD: 1.7, TRY: '' }), TODAY);
    expect(entries.map((entry) => entry.currency)).toEqual(['USD']);
  });

  it('refuses a truncated bulletin', () => {
    const xml = buildBulletin(TODAY, { USD: 1.7, EUR: 1.9 }).slice(0, -60);
    expect(() => parseBulletin(xml, TODAY)).toThrow('not a bulletin');
  });
});

describe('parseRateHistory', () => {
  it.each([
    ['a clean file', 'date,EUR,USD\n2026-09-02,1.968,1.7\n'],
    [
      'a spreadsheet export',
      '\uFEFFMəzənnələr;;\r\n;;\r\nTarix;eur; USD \r\n02.09.2026;1,968;1,7\r\n;;\r\n',
    ],
    ['quoted decimal commas', '"date","EUR","USD"\n"2.9.26","1,968","1,7"'],
    ['tabs and an extra column', 'Дата\tEUR\tJPY\tUSD\n2026-09-02\t1.968\t\t1.7'],
  ])('reads %s', (_description, csv) => {
    expect(parseRateHistory(csv, TODAY)).toEqual([
      { currency: 'EUR', date: '2026-09-02', aznValue: 1.968 },
      { currency: 'USD', date: '2026-09-02', aznValue: 1.7 },
    ]);
  });

  it.each([
    ['2026-09-02,abc', 'Line 3, USD: "abc" is not a rate'],
    ['2026-09-02,0', 'Line 3, USD: "0" is not a rate'],
    ['2026-09-02,1,7', 'Line 3 does not have one cell for each heading'],
    ['01/02/2026,1.7', 'Line 3: "01/02/2026" is not a YYYY-MM-DD or DD.MM.YYYY date'],
    ['31.02.2026,1.7', 'Line 3: "31.02.2026" is not'],
    ['2027-01-09,1.7', 'Line 3: 2027-01-09 is in the future'],
    ['2026-09-01,1.8', 'Line 3 gives a second, different rate'],
  ])('names the bad row %s', (row, expectedMessage) => {
    expect(() => parseRateHistory(`date,USD\n2026-09-01,1.7\n${row}`, TODAY)).toThrow(
      expectedMessage,
    );
  });
});
