import { i18n } from '../i18n';
import { formatCount } from './format-count';

beforeAll(() => i18n.changeLanguage('en'));

it.each([
  [999, '999'],
  [1000, '1K'],
  [1290, '1.2K'],
  [999_999, '999K'],
  [2_500_000, '2.5M'],
])('formats %i as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});
