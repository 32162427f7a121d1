import { i18n } from '../i18n';
import { formatRate } from './format-rate';

it.each([
  ['en', 0.02029, '0.02029'],
  ['en', 0.00897152, '0.0089715'],
  ['en', 1.7, '1.70'],
  ['ru', 111.46378, '111,46'],
])('formats a rate in %s: %d as %s', async (language, rate, expectedText) => {
  await i18n.changeLanguage(language);
  expect(formatRate(rate)).toBe(expectedText);
});
