import anyAscii from 'any-ascii';
import { splitCaption } from './captions';

/** Returns a key that ignores letter case, diacritics and the alphabet: #Bakı equals #BAKI. */
export function getTagKey(tagName: string): string {
  return anyAscii(tagName).toLowerCase().replace(/\W/g, '');
}

/** Returns the names of the distinct tags in `caption`, by key. */
export function extractTags(caption: string): Map<string, string> {
  const tagNames = splitCaption(caption).flatMap(({ tagName }) => tagName ?? []);
  return new Map(tagNames.filter(getTagKey).map((tagName) => [getTagKey(tagName), tagName]));
}
