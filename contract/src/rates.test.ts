import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS } from './durations';
import { findRate, isStale } from './rates';

const USD_SNAPSHOTS = [
  { base: 'USD', quote: 'EUR', rate: 0.8, previousRate: 1, fetchedAt: '2027-01-02' },
  { base: 'USD', quote: 'TRY', rate: 40, previousRate: 30, fetchedAt: '2027-01-01' },
];

it('derives a cross rate through USD', () => {
  expect(findRate(USD_SNAPSHOTS, 'EUR', 'TRY')).toMatchObject({ rate: 50, previousRate: 30 });
});

it('dates a cross rate by its older part', () => {
  expect(findRate(USD_SNAPSHOTS, 'EUR', 'TRY').fetchedAt).toBe('2027-01-01');
});

it('recovers a published rate exactly from its inverse', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 9_999_999 }), (millionths) => {
      const publishedRate = millionths / 1e6;
      const snapshots = [{ base: 'AZN', quote: 'RUB', rate: 1 / publishedRate }];
      expect(findRate(snapshots, 'RUB', 'AZN').rate).toBe(publishedRate);
    }),
    { seed: 1 },
  );
});

it('marks a figure stale only after 24 hours', () => {
  const confirmedAt = new Date(0).toISOString();
  expect([isStale(confirmedAt, DAY_MS), isStale(confirmedAt, DAY_MS + 1)]).toEqual([false, true]);
});
