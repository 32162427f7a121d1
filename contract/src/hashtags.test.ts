import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitCaption } from './captions';
import { extractTags, getTagKey } from './hashtags';

describe('extractTags', () => {
  it.each([
    ['#Novruz mübarək!', ['novruz']],
    ['Salam #İstanbul, #Gəncə.', ['istanbul', 'gəncə']],
    ['#чай#пахлава', ['чай', 'пахлава']],
    ['#tea #TEA', ['tea']],
    ['Room #12, #, #ь and #_', []],
    ['https://example.com/page#section', []],
  ])('finds the tags of %s', (caption, expected) => {
    expect([...extractTags(caption).values()]).toEqual(expected);
  });

  it('keeps the first 30 tags', () => {
    const caption = Array.from({ length: 40 }, (_, index) => `#tag${index}`).join(' ');
    expect(extractTags(caption).size).toBe(30);
  });
});

it.each([
  ['Bakı', 'BAKI'],
  ['Новруз', 'novruz'],
])('gives %s and %s the same key', (left, right) => {
  expect(getTagKey(left)).toBe(getTagKey(right));
});

it('splits any caption without losing text', () => {
  const unit = fc.constantFrom('#', ' ', '\n', 'a', 'İ', 'ə', 'я', '1', '🇦🇿', 'http://');
  const property = fc.property(fc.string({ unit, size: 'medium' }), (caption) => {
    expect(
      splitCaption(caption)
        .map(({ text }) => text)
        .join(''),
    ).toBe(caption);
  });
  fc.assert(property, { seed: 1 });
});
