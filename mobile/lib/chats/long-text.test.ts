import { isLongText } from './long-text';

it.each([
  ['12 short lines', false, 'a\n'.repeat(12).trim()],
  ['13 short lines', true, 'a\n'.repeat(13).trim()],
  ['600 characters on one line', true, 'a'.repeat(600)],
])('treats %s as long: %s', (_name, expected, text) => {
  expect(isLongText(text)).toBe(expected);
});
