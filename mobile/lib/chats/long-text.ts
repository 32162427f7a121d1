export const COLLAPSED_LINE_COUNT = 12;
// Longer than the collapsed lines on any phone, so expanding always shows more.
const MIN_COLLAPSED_LENGTH = 600;

export function isLongText(text: string): boolean {
  return text.length >= MIN_COLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
}
