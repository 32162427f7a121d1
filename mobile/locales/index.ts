import * as az from './az';
import * as en from './en';
import * as ru from './ru';

/** Each area translates its own error codes; the app looks them up under one `errors` key. */
function buildTranslation<Areas extends Record<string, { errors: object }>>(areas: Areas) {
  const errors: Record<string, string> = {};
  for (const area of Object.values(areas)) Object.assign(errors, area.errors);
  return { translation: { ...areas, errors } };
}

export const resources = {
  az: buildTranslation(az),
  en: buildTranslation(en),
  ru: buildTranslation(ru),
};
