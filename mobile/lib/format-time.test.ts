import { formatDuration, formatLongDate, formatTimeAgo } from './format-time';
import { i18n } from './i18n';

it.each([
  ['az', '20 mart 2027'],
  ['en', '20 March 2027'],
  ['ru', '20 марта 2027'],
])('formats a long date in %s', async (language, expectedText) => {
  await i18n.changeLanguage(language);
  expect(formatLongDate('2027-03-20')).toBe(expectedText);
});

it.each([
  [5.02, '0:05'],
  [59.6, '1:00'],
])('formats %d seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

it.each([
  [-600, 'just now'],
  [5, 'just now'],
  [300, '5 minutes ago'],
])('formats an age of %d seconds as "%s"', async (ageSec, expectedText) => {
  await i18n.changeLanguage('en');
  expect(formatTimeAgo(Date.now() - ageSec * 1000)).toBe(expectedText);
});
