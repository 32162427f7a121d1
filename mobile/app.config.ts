import type { ConfigContext, ExpoConfig } from 'expo/config';
import englishPrompts from './locales/native/en.json';

/** Adds to app.json what depends on the settings of a build. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { GOOGLE_MAPS_API_KEY, SENTRY_ORG, SENTRY_PROJECT, SENTRY_URL } = process.env;
  const plugins: ExpoConfig['plugins'] = [
    ...(config.plugins ?? []),
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ];
  // The plugin only uploads source maps and symbols, and fails a build that has no Sentry project.
  if (SENTRY_ORG && SENTRY_PROJECT) {
    const project = { organization: SENTRY_ORG, project: SENTRY_PROJECT, url: SENTRY_URL };
    plugins.push(['@sentry/react-native/expo', project]);
  }

  return {
    ...config,
    // iOS shows these prompts in a language that has no translation.
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...englishPrompts.ios } },
    extra: { ...config.extra, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
    plugins,
  };
}
