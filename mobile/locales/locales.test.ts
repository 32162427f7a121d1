import { ERROR_STATUSES } from '@eloba/contract/errors';
import { create as parseFont } from 'fontkit';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { resources } from '.';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;
const PLURAL_FORMS = {
  az: ['one', 'other'],
  en: ['one', 'other'],
  ru: ['one', 'few', 'many', 'other'],
};

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

const getTexts = (language) => Object.fromEntries(flattenEntries(resources[language].translation));
const listPlaceholders = (text = '') => [...new Set(text.match(/{{\w+/g))].sort().join();
const englishTexts = getTexts('en');

describe.each(['az', 'en', 'ru'])('%s', (language) => {
  const texts = getTexts(language);

  it('has every key and plural form', () => {
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
    );
    expect(Object.keys(texts).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of the English text', () => {
    const mismatchedKeys = Object.keys(texts).filter(
      (key) =>
        listPlaceholders(texts[key]) !==
        listPlaceholders(englishTexts[key.replace(PLURAL_SUFFIX, '_other')]),
    );
    expect(mismatchedKeys).toEqual([]);
  });

  it('translates every error code', () => {
    expect(Object.keys(ERROR_STATUSES).filter((code) => !texts[`errors.${code}`])).toEqual([]);
  });
});

it.each(['400Regular', '500Medium', '600SemiBold', '700Bold'])(
  'has every glyph in Montserrat %s',
  (weight) => {
    const fontPath = require.resolve(
      `@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`,
    );
    const font = parseFont(readFileSync(fontPath));
    const characters = new Set('Əə Ğğ İı Şş Привет ₼ ₺ ₽' + JSON.stringify(resources));
    const missingCharacters = [...characters].filter(
      (character) => !font.hasGlyphForCodePoint(character.codePointAt(0)),
    );
    expect(missingCharacters).toEqual([]);
  },
);
