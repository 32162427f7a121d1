import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countCharacters, createTextSchema } from './text';

const getErrorCode = (limits, text) =>
  createTextSchema(limits).safeParse(text).error?.issues[0].message;

describe('createTextSchema', () => {
  it('counts a flag as one character', () => {
    expect(countCharacters('🇦🇿')).toBe(1);
  });

  it('accepts text exactly when its visible length is within the limit', () => {
    const characters = fc.array(fc.constantFrom('ə', 'Ж', '🇦🇿', '👨‍👩‍👧'), { maxLength: 20 });
    fc.assert(
      fc.property(characters, (parts) => {
        const expectedCode = parts.length > 5 ? 'too_long:5' : undefined;
        expect(getErrorCode({ max: 5 }, parts.join(''))).toBe(expectedCode);
      }),
      { seed: 1 },
    );
  });

  it('treats whitespace as a missing value', () => {
    expect(getErrorCode({ min: 1, max: 5 }, '  \n')).toBe('required');
  });

  it.each(['a\0b', 'a\uD800'])('refuses the unstorable string %j', (text) => {
    expect(getErrorCode({ max: 5 }, text)).toBe('invalid_characters');
  });

  it('refuses one character with thousands of combining marks', () => {
    expect(getErrorCode({ max: 5 }, 'a' + '\u0301'.repeat(5000))).toBe('too_long:5');
  });
});
