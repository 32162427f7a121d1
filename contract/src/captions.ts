const MAX_TAGS_PER_POST = 30;

// Explicit ranges, because older Hermes versions lack Unicode property escapes:
// Latin with its extensions, combining marks, Cyrillic and Arabic letters.
const TAG_CHARACTERS =
  '\\w\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u0300-\\u036f\\u0400-\\u04ff\\u0620-\\u0669\\u066e-\\u06d3';
const LINK_OR_TAG_PATTERN = new RegExp(`https?://\\S+|#([${TAG_CHARACTERS}]{1,50})`, 'g');
// Within a tag: not a digit, an underscore, a combining mark, or a hard or soft sign.
const LETTER_PATTERN = /[^\u0300-\u036f\d_\u0660-\u0669ъь]/i;

export interface CaptionSegment {
  text: string;
  /** The normalised name, when the segment is a hashtag. */
  tagName?: string;
}

function normalizeTagName(tagName: string): string {
  // toLowerCase() turns İ into two code points.
  return tagName.replace(/İ/g, 'i').toLowerCase();
}

/** Splits `caption` into plain text and hashtags. Joining the segments gives `caption` again. */
export function splitCaption(caption: string): CaptionSegment[] {
  const tagMatches = [...caption.matchAll(LINK_OR_TAG_PATTERN)]
    .filter(([, tagName]) => tagName && LETTER_PATTERN.test(tagName))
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
