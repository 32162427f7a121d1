// The Azerbaijani and Russian letters that remain outside a-z once diacritics are removed.
// prettier-ignore
const LATIN_SPELLINGS: Record<string, string> = {
  ə: 'e', ı: 'i', а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ж: 'zh', з: 'z', и: 'i', й: 'y',
  к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'kh',
  ц: 'ts', ч: 'ch', ш: 'sh', щ: 'shch', ъ: '', ы: 'y', ь: '', э: 'e', ю: 'yu', я: 'ya',
};

const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/['`’\u0300-\u036f]/g, ''],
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

function transliterateLetter(letter: string): string {
  const baseLetter = letter.normalize('NFD').charAt(0);
  return LATIN_SPELLINGS[letter] ?? LATIN_SPELLINGS[baseLetter] ?? baseLetter;
}

/**
 * Reduces text to a key that is equal across Azerbaijani, plain Latin and Russian spellings.
 * The key holds only a-z, 0-9 and spaces, so it is safe inside a LIKE pattern.
 */
export function foldSpelling(text: string): string {
  let key = text.toLowerCase().replace(/[^ -~]/g, transliterateLetter);
  for (const [pattern, replacement] of SPELLING_RULES) {
    key = key.replace(pattern, replacement);
  }
  return key.trim();
}
