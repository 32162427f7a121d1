import Big from 'big.js';
import type { ProviderFees } from './providers';

type Fees = Pick<ProviderFees, 'feeFixed' | 'feePercent' | 'fxMarginPercent'>;

/** `recipient` is in AZN, and the costs are in the source currency. */
export interface TransferEstimate {
  recipient: number;
  rate: number;
  fee: number;
  /** What the rate costs against the mid rate. Negative when the rate is better. */
  hiddenCost: number;
  totalCost: number;
}

function roundMoney(amount: Big): number {
  return amount.round(2, Big.roundHalfUp).toNumber();
}

/** Estimates a transfer at a stated fee and rate. Returns null when the fee takes the whole amount. */
export function estimateOffer(
  amount: number,
  midRate: number,
  offer: { fee: Big | number; rate: Big | number },
): TransferEstimate | null {
  const fee = Big(offer.fee);
  if (fee.gte(amount)) return null;
  const recipient = Big(amount).minus(fee).times(offer.rate);
  const totalCost = Big(amount).minus(recipient.div(midRate));
  return {
    recipient: roundMoney(recipient),
    rate: Big(offer.rate).toNumber(),
    fee: roundMoney(fee),
    hiddenCost: roundMoney(totalCost.minus(fee)),
    totalCost: roundMoney(totalCost),
  };
}

export function estimateTransfer(amount: number, midRate: number, fees: Fees) {
  return estimateOffer(amount, midRate, {
    fee: Big(amount).times(fees.feePercent).div(100).plus(fees.feeFixed),
    rate: Big(100).minus(fees.fxMarginPercent).div(100).times(midRate),
  });
}

/** Sorts providers by what the recipient gets, highest first, with unavailable ones last. */
export function compareProviders<Quote extends Fees>(
  amount: number,
  midRate: number,
  quotes: Quote[],
) {
  return quotes
    .map((quote) => ({ quote, estimate: estimateTransfer(amount, midRate, quote) }))
    .sort((left, right) => (right.estimate?.recipient ?? -1) - (left.estimate?.recipient ?? -1));
}
