import anyAscii from 'any-ascii';

const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/['`]/g, ''],
  [/[^a-z0-9]+/g, ' '],
  [/dzh|dj|zh|ch|j/g, 'c'],
  [/sh/g, 's'],
  [/kh|x/g, 'h'],
  [/gh|q/g, 'g'],
  [/w/g, 'v'],
  // The letter ə is written a, e, ya or ye in other alphabets.
  [/y?[ae]/g, 'a'],
  [/y/g, 'i'],
  [/([a-z])\1+/g, '$1'],
];

/**
 * Reduces text to a key that is equal across Azerbaijani, plain Latin and Cyrillic spellings.
 * The key holds only a-z, 0-9 and spaces, so it is safe inside a LIKE pattern.
 */
export function foldSearchText(text: string): string {
  let key = anyAscii(text).toLowerCase();
  for (const [pattern, replacement] of SPELLING_RULES) {
    key = key.replace(pattern, replacement);
  }
  return key.trim();
}
