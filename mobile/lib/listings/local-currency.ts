import type { City } from '@eloba/contract/cities';
import type { Currency } from '@eloba/contract/common';

const COUNTRY_CURRENCIES: Record<string, Currency> = { AZ: 'AZN', GB: 'GBP', RU: 'RUB', TR: 'TRY' };

/** The supported currency that a member in `city` most likely thinks in. */
export function getLocalCurrency(city: City | null): Currency {
  if (!city) return 'AZN';
  return (
    COUNTRY_CURRENCIES[city.countryCode] ?? (city.timeZone.startsWith('Europe/') ? 'EUR' : 'USD')
  );
}
