import { z } from 'zod';

/** Reads a rate or percentage. These have no thousands, so a comma is always the decimal mark. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)(E[+-]\d\d)?$/.test(normalized) ? Number(normalized) : null;
}

export const decimalTextSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || parseDecimal(text) !== null, 'invalid_decimal')
  .transform(parseDecimal);
