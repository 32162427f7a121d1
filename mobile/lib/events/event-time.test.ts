import { i18n } from '../i18n';
import { formatEventTimes } from './event-time';

const localStartsAt = '2027-03-20T18:00';

it.each([
  ['az', 'Şənbə, 20 mart 2027'],
  ['en', 'Saturday, 20 March 2027'],
  ['ru', 'Суббота, 20 марта 2027'],
])('formats the day in %s', async (language, expectedDay) => {
  await i18n.changeLanguage(language);
  expect(formatEventTimes({ localStartsAt, localEndsAt: null }).day).toBe(expectedDay);
});

it.each([
  [null, '18:00'],
  ['2027-03-20T22:00', '18:00 – 22:00'],
  ['2027-03-21T02:00', '18:00 – 21 March, 02:00'],
])('formats the hours of an event that ends at %s', async (localEndsAt, expectedHours) => {
  await i18n.changeLanguage('en');
  expect(formatEventTimes({ localStartsAt, localEndsAt }).hours).toBe(expectedHours);
});
