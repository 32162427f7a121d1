import { type Language, LANGUAGES } from '@eloba/contract/common';

const SCREEN_HEIGHTS: Record<string, number> = { 320: 640, 390: 844 };
// Android's largest font size setting.
const LARGE_FONT_SCALE = 2;
const VARIANT_PATTERN = new RegExp(`^(${LANGUAGES.join('|')})-(light|dark)-(320|390)(-large)?$`);

const ALL_VARIANT_NAMES = [
  // It comes first, so that the tour moves between screens at the normal text size.
  'ru-light-390-large',
  ...LANGUAGES.flatMap((language) =>
    ['light-390', 'dark-390', 'dark-320', 'light-320'].map((suffix) => `${language}-${suffix}`),
  ),
];

function parseVariant(name: string) {
  const [, language, colorScheme, width, largeSuffix] = name.match(VARIANT_PATTERN) ?? [];
  if (!language) {
    throw new Error(`TOUR must be "all" or a list of names that match ${VARIANT_PATTERN}: ${name}`);
  }
  return {
    name,
    language: language as Language,
    colorScheme: colorScheme as 'light' | 'dark',
    viewport: { width: Number(width), height: SCREEN_HEIGHTS[width] },
    fontScale: largeSuffix ? LARGE_FONT_SCALE : 1,
  };
}

const selection = process.env.TOUR ?? 'en-light-390';

export const TOUR_VARIANTS = (selection === 'all' ? ALL_VARIANT_NAMES : selection.split(',')).map(
  parseVariant,
);
