import { formatNumber } from '../format-number';

const SIGNIFICANT_DIGITS = 5;
const MIN_DECIMALS = 2;

/** Formats a rate with five significant digits, so that 0.02029 is not shown as 0.02. */
export function formatRate(rate: number): string {
  const decimalCount = SIGNIFICANT_DIGITS - 1 - Math.floor(Math.log10(rate));
  return formatNumber(rate, MIN_DECIMALS, Math.max(MIN_DECIMALS, decimalCount));
}
