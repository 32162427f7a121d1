import { formatNumberInput } from './format-number';
import { i18n } from './i18n';

it.each([
  ['az', 1500.25, '1500,25'],
  ['en', 1500.25, '1500.25'],
  ['ru', null, ''],
])('formats a number input in %s: %p as "%s"', async (language, value, expectedText) => {
  await i18n.changeLanguage(language);
  expect(formatNumberInput(value)).toBe(expectedText);
});
