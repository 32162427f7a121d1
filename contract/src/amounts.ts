import { z } from 'zod';

const MAX_AMOUNT = 1_000_000_000_000;

const DECIMAL_PART = /[.,](\d{0,2})$/;
const WHOLE_PART = /^\d*$|^[1-9]\d{0,2}(?<separator>[ .,'])\d{3}(\k<separator>\d{3})*$/;

/**
 * Reads a typed amount of money with any common separators, or returns null. No supported currency
 * has three decimals, so `1,500` and `1.500` are both 1500.
 */
export function parseAmount(text: string): number | null {
  const normalized = text.trim().replace(/\s+/g, ' ').replaceAll('’', "'");
  const decimalPart = normalized.match(DECIMAL_PART);
  const wholePart = normalized.slice(0, decimalPart?.index).match(WHOLE_PART);
  if (!wholePart || !/\d/.test(normalized)) return null;
  if (decimalPart && decimalPart[0][0] === wholePart.groups?.separator) return null;
  return Number(`${wholePart[0].replace(/\D/g, '')}.${decimalPart?.[1] || '0'}`);
}

/** An amount of money in a request. */
export const amountSchema = z
  .number()
  .min(0)
  .max(MAX_AMOUNT)
  .refine((amount) => Number(amount.toFixed(2)) === amount, 'invalid_amount');

/** Typed text in a form, where an empty field means no amount. */
export const optionalAmountTextSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || parseAmount(text) !== null, 'invalid_amount')
  .transform(parseAmount)
  .pipe(amountSchema.nullable());

export const amountTextSchema = optionalAmountTextSchema.pipe(z.number());
