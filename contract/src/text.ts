import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// The longest emoji sequences take about 15 UTF-16 code units.
const MAX_CODE_UNITS_PER_CHARACTER = 16;
// PostgreSQL stores neither NUL nor unpaired surrogates.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Counts grapheme clusters, so a flag emoji counts as one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Cuts by code points, because `String.slice` can leave an unpaired surrogate. */
export function truncateText(text: string, maxCodePoints: number): string {
  return [...text].slice(0, maxCodePoints).join('');
}

interface TextLimits {
  min?: number;
  max: number;
}

function getTextErrorCode(text: string, { min = 0, max }: TextLimits): string | undefined {
  if (text.length > max * MAX_CODE_UNITS_PER_CHARACTER) return `too_long:${max}`;
  if (UNSTORABLE_CHARACTER.test(text)) return 'invalid_characters';
  if (text.length > max && countCharacters(text) > max) return `too_long:${max}`;
  if (min > 0 && text.length === 0) return 'required';
  if (min > 1 && countCharacters(text) < min) return `too_short:${min}`;
  return undefined;
}

/** Builds the schema for any user-supplied string: trimmed, storable and limited in characters. */
export function createTextSchema(limits: TextLimits) {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message = getTextErrorCode(text, limits);
      if (message) context.addIssue({ code: 'custom', message });
    });
}
