import type { Language, LocalizedNames } from '@eloba/contract/common';
import type { NotificationTexts } from './notifications.tables';

/** A string, such as a member's name or words, is the same in every language. */
type NotificationText = string | LocalizedNames;

function getTranslation(text: NotificationText, language: Language): string {
  return typeof text === 'string' ? text : text[language];
}

export function buildTexts(
  title: NotificationText,
  body: NotificationText = '',
): NotificationTexts {
  const buildText = (language: Language) => ({
    title: getTranslation(title, language),
    body: getTranslation(body, language),
  });
  return { az: buildText('az'), en: buildText('en'), ru: buildText('ru') };
}
