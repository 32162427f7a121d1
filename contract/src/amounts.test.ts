import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAmount } from './amounts';

describe('parseAmount', () => {
  it.each([
    ['10 000,50', 10000.5],
    ['10,000.50', 10000.5],
    ['10.000,50', 10000.5],
    ['200,50', 200.5],
    ['1,500', 1500],
    ['1.500', 1500],
    [' 200. ', 200],
    [',5', 0.5],
  ])('reads %j as %d', (text, expectedAmount) => {
    expect(parseAmount(text)).toBe(expectedAmount);
  });

  it.each(['', '.', '-5', '1e3', '0.500', '1234.567', '1,2,3', '1.000.50', '20 50'])(
    'refuses the ambiguous or malformed %j',
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );

  it('reads back an amount in the format of any locale', () => {
    const locales = fc.constantFrom('az', 'en', 'ru', 'de', 'fr', 'tr', 'de-CH');
    fc.assert(
      fc.property(fc.nat(), locales, (cents, locale) => {
        expect(parseAmount((cents / 100).toLocaleString(locale))).toBe(cents / 100);
      }),
      { seed: 1 },
    );
  });
});
