// Writes src/country-names.json from the Unicode CLDR data in Node, because Hermes has no
// Intl.DisplayNames. Run: node contract/scripts/generate-country-names.mjs && npm run format
import { writeFileSync } from 'node:fs';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const NON_COUNTRY_CODES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

function getName(code, language) {
  return new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }).of(code);
}

function isCurrentCountry(code) {
  const isCanonical = new Intl.Locale('und', { region: code }).region === code;
  return isCanonical && getName(code, 'en') && !NON_COUNTRY_CODES.includes(code);
}

const entries = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
  .filter(isCurrentCountry)
  .map((code) => [
    code,
    { az: getName(code, 'az'), en: getName(code, 'en'), ru: getName(code, 'ru') },
  ]);

writeFileSync(
  new URL('../src/country-names.json', import.meta.url),
  JSON.stringify(Object.fromEntries(entries)),
);
