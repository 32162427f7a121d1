import anyAscii from 'any-ascii';
import { foldSpelling } from './spelling';

/** `foldSpelling` for every alphabet. The app must not import it: any-ascii adds 700 KB. */
export function foldSearchText(text: string): string {
  return foldSpelling(anyAscii(text));
}
