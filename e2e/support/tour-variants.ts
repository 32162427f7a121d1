import { type Language, LANGUAGES } from '@eloba/contract/common';

const SCREEN_HEIGHTS: Record<string, number> = { 320: 640, 390: 844 };

const ALL_VARIANT_NAMES = LANGUAGES.flatMap((language) =>
  ['light-390', 'dark-390', 'light-320', 'dark-320'].map((look) => `${language}-${look}`),
);

function parseVariant(name: string) {
  if (!ALL_VARIANT_NAMES.includes(name)) {
    throw new Error(`TOUR must be "all" or a list of: ${ALL_VARIANT_NAMES.join(', ')}.`);
  }
  const [language, colorScheme, width] = name.split('-') as [Language, 'light' | 'dark', string];
  return {
    name,
    language,
    colorScheme,
    viewport: { width: Number(width), height: SCREEN_HEIGHTS[width] },
  };
}

const selection = process.env.TOUR ?? 'en-light-390';

export const TOUR_VARIANTS = (selection === 'all' ? ALL_VARIANT_NAMES : selection.split(',')).map(
  parseVariant,
);
