import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compareProviders, estimateOffer, estimateTransfer } from './transfers';

const NO_FEES = { feeFixed: 0, feePercent: 0, fxMarginPercent: 0 };
const createHundredths = (max) => fc.nat(max * 100).map((hundredths) => hundredths / 100);
const feesArbitrary = fc.record({
  feeFixed: createHundredths(100),
  feePercent: createHundredths(50),
  fxMarginPercent: createHundredths(50),
});

describe('estimateTransfer', () => {
  it('gives 329.87 AZN for 200 USD at 1.70 with fees of 3, 0.5% and a 1% margin', () => {
    const fees = { feeFixed: 3, feePercent: 0.5, fxMarginPercent: 1 };
    expect(estimateTransfer(200, 1.7, fees)).toEqual({
      recipient: 329.87,
      rate: 1.683,
      fee: 4,
      hiddenCost: 1.96,
      totalCost: 5.96,
    });
  });

  it('rounds an exact half up, where binary floats round down', () => {
    expect(estimateTransfer(1, 1.005, NO_FEES).recipient).toBe(1.01);
  });

  it('is unavailable when the amount equals the fees', () => {
    expect(estimateTransfer(10, 1.7, { ...NO_FEES, feeFixed: 9, feePercent: 10 })).toBeNull();
  });

  it('costs at least the fee and at most the amount', () => {
    fc.assert(
      fc.property(createHundredths(10_000), feesArbitrary, (amount, fees) => {
        const estimate = estimateTransfer(amount, 0.02029, fees);
        fc.pre(estimate !== null);
        expect(estimate.totalCost).toBeGreaterThanOrEqual(estimate.fee);
        expect(estimate.totalCost).toBeLessThanOrEqual(amount);
      }),
      { seed: 1 },
    );
  });
});

it('finds the hidden cost of an offer without a fee', () => {
  expect(estimateOffer(170, 1.7, { fee: 0, rate: 1.6 })).toMatchObject({
    recipient: 272,
    hiddenCost: 10,
  });
});

it('ranks providers by the recipient amount, with unavailable ones last', () => {
  const quotes = [50, 5, 1].map((feeFixed) => ({ ...NO_FEES, feeFixed }));
  const recipients = compareProviders(10, 2, quotes).map(({ estimate }) => estimate?.recipient);
  expect(recipients).toEqual([18, 10, undefined]);
});
