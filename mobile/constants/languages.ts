import type { Language } from '@eloba/contract/common';

/** Each language is named in itself, so that anyone can find their own. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'az', label: 'Azərbaycanca' },
  { value: 'en', label: 'English' },
  { value: 'ru', label: 'Русский' },
];
