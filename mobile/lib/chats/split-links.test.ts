import { splitLinks } from './split-links';

it.each([
  ['Bax: https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com)', ['https://www.example.com']],
  ['https://example.com/wiki/Bakı_(şəhər)', ['https://example.com/wiki/Bakı_(şəhər)']],
  [
    'Yaz aysel@example.com, ya da +994 50 123-45-67',
    ['mailto:aysel@example.com', 'tel:+994501234567'],
  ],
  ['javascript:alert(1) intent://open 2+2 +15 000', []],
])('finds the links of %s and keeps its text', (text, expectedUrls) => {
  const segments = splitLinks(text);
  expect(segments.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});
