import { type Currency, type Language } from '@eloba/contract/common';
import { i18n } from './i18n';

export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  USD: '$',
  EUR: '€',
  AZN: '₼',
  TRY: '₺',
  GBP: '£',
  RUB: '₽',
};

const NO_BREAK_SPACE = '\u00a0';

// Fixed here, because a phone can lack Azerbaijani locale data.
const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  az: { group: NO_BREAK_SPACE, decimal: ',' },
  en: { group: ',', decimal: '.' },
  ru: { group: NO_BREAK_SPACE, decimal: ',' },
};

/** Formats `value` in the app's language, with `minDecimals` to `maxDecimals` decimal places. */
export function formatNumber(value: number, minDecimals = 0, maxDecimals = minDecimals): string {
  const { group, decimal } = SEPARATORS[i18n.language as Language];
  const [wholeDigits = '', allDecimals = ''] = value.toFixed(maxDecimals).split('.');
  const decimals = allDecimals.replace(/0+$/, '').padEnd(minDecimals, '0');
  return wholeDigits.replace(/\B(?=(\d{3})+$)/g, group) + (decimals && decimal + decimals);
}

/** Formats `value` as a field's initial text: unrounded, ungrouped, and empty without a value. */
export function formatNumberInput(value: number | null | undefined): string {
  return String(value ?? '').replace('.', SEPARATORS[i18n.language as Language].decimal);
}

/** Formats an amount with its currency code. A whole amount has no decimals unless asked for. */
export function formatMoney(
  amount: number,
  currency: Currency,
  decimalCount = Number.isInteger(amount) ? 0 : 2,
): string {
  return formatNumber(amount, decimalCount) + NO_BREAK_SPACE + currency;
}
