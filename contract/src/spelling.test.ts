import { expect, it } from 'vitest';
import countryNames from './country-names.json' with { type: 'json' };
import { foldSearchText } from './search';
import { foldSpelling } from './spelling';

const LETTERS = 'çəğıİöşüабвгдеёжзийклмнопрстуфхцчшщъыьэюя';

it.each([
  ['letter of the three languages', [...LETTERS, ...LETTERS.toUpperCase()]],
  ['country name', Object.values(countryNames).flatMap(Object.values)],
])('gives every %s the same key as foldSearchText', (_name, texts) => {
  expect(texts.map(foldSpelling)).toEqual(texts.map(foldSearchText));
});
