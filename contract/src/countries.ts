import { z } from 'zod';
import type { Language, LocalizedNames } from './common';
import countryNames from './country-names.json' with { type: 'json' };
import { foldSpelling } from './spelling';

const COUNTRY_NAMES: Record<string, LocalizedNames> = countryNames;

export const COUNTRY_CODES = Object.keys(COUNTRY_NAMES);

export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => COUNTRY_CODES.includes(code));

export function getCountryName(countryCode: string, language: Language): string {
  return COUNTRY_NAMES[countryCode]?.[language] ?? countryCode;
}

/** Returns the folded names of a country in all three languages. */
export function getCountrySearchText(countryCode: string): string {
  return foldSpelling(Object.values(COUNTRY_NAMES[countryCode] ?? {}).join(' '));
}
