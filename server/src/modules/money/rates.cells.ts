import { parseDecimal } from '@eloba/contract/decimals';
import { aznValueSchema } from '@eloba/contract/rates';
import Big from 'big.js';
import { ApiError } from '../../platform/errors';
import { parseDate } from './rates.dates';

export function createRatesFileError(problem: string): ApiError {
  return new ApiError('invalid_rates_file', `${problem} No rates were changed.`);
}

/** `location` names the cell in the error message. */
export function readDateCell(text: string, today: string, location: string): string {
  const date = parseDate(text);
  if (!date) {
    throw createRatesFileError(`${location}: "${text}" is not a YYYY-MM-DD or DD.MM.YYYY date.`);
  }
  if (date > today) throw createRatesFileError(`${location}: ${date} is in the future.`);
  return date;
}

/** Reads the price in manats of `unitCount` units, and returns the price of one. */
export function readRateCell(text: string, location: string, unitCount = 1): number {
  const aznValue = Big(parseDecimal(text) ?? 0)
    .div(unitCount)
    .toNumber();
  if (aznValueSchema.safeParse(aznValue).success) return aznValue;
  const { minValue, maxValue } = aznValueSchema;
  throw createRatesFileError(
    `${location}: "${text}" is not a rate from ${minValue} to ${maxValue} AZN per unit.`,
  );
}
