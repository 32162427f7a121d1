// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import 'dayjs/locale/az';
import 'dayjs/locale/ru';
import { type Language, languageSchema } from '@eloba/contract/common';
import dayjs from 'dayjs';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from '@/locales';

export function getDeviceLanguage(): Language {
  return languageSchema.catch('az').parse(getLocales()[0]?.languageCode);
}

export const i18n = createInstance();

i18n.on('languageChanged', (language) => dayjs.locale(language));
void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
