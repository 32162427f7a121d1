import anyAscii from 'any-ascii';

const MAX_TAGS_PER_POST = 30;

// Explicit ranges, because older Hermes versions lack Unicode property escapes:
// Latin with its extensions, combining marks, Cyrillic and Arabic letters.
const TAG_CHARACTERS =
  '\\w\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u0300-\\u036f\\u0400-\\u04ff\\u0620-\\u0669\\u066e-\\u06d3';
const LINK_OR_TAG_PATTERN = new RegExp(`https?://\\S+|#([${TAG_CHARACTERS}]{1,50})`, 'g');

export interface CaptionSegment {
  text: string;
  /** The normalised name, when the segment is a hashtag. */
  tagName?: string;
}

/** Returns a key that ignores letter case, diacritics and the alphabet: #Bakı equals #BAKI. */
export function getTagKey(tagName: string): string {
  return anyAscii(tagName).toLowerCase().replace(/\W/g, '');
}

function normalizeTagName(tagName: string): string {
  // toLowerCase() turns İ into two code points.
  return tagName.replace(/İ/g, 'i').toLowerCase();
}

/** Splits `caption` into plain text and hashtags. Joining the segments gives `caption` again. */
export function splitCaption(caption: string): CaptionSegment[] {
  const tagMatches = [...caption.matchAll(LINK_OR_TAG_PATTERN)]
    .filter(([, tagName]) => tagName && /[a-z]/.test(getTagKey(tagName)))
    .slice(0, MAX_TAGS_PER_POST);

  const segments: CaptionSegment[] = [];
  let offset = 0;
  for (const { 0: text, index } of tagMatches) {
    segments.push({ text: caption.slice(offset, index) });
    segments.push({ text, tagName: normalizeTagName(text.slice(1)) });
    offset = index + text.length;
  }
  segments.push({ text: caption.slice(offset) });
  return segments.filter(({ text }) => text !== '');
}

/** Returns the names of the distinct tags in `caption`, by key. */
export function extractTags(caption: string): Map<string, string> {
  const tagNames = splitCaption(caption).flatMap(({ tagName }) => tagName ?? []);
  return new Map(tagNames.map((tagName) => [getTagKey(tagName), tagName]));
}
