import { i18n } from '../i18n';
import { formatMemberCount } from './format-member-count';

// test/setup.ts removes Intl.PluralRules, as on Hermes.
it.each([
  [1, '1 участник'],
  [2, '2 участника'],
  [5, '5 участников'],
  [21, '21 участник'],
])('formats a member count of %d in Russian', async (count, expectedText) => {
  await i18n.changeLanguage('ru');
  expect(formatMemberCount(count)).toBe(expectedText);
});
