import type { ConfigContext, ExpoConfig } from 'expo/config';
import englishPrompts from './locales/native/en.json';

/** Adds to app.json what depends on the settings of a build. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;
  const sentry = {
    organization: process.env.SENTRY_ORG,
    project: process.env.SENTRY_PROJECT,
    url: process.env.SENTRY_URL,
  };
  const plugins: ExpoConfig['plugins'] = [
    ...(config.plugins ?? []),
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ];
  // The plugin only uploads source maps and symbols, and fails a build that has no Sentry project.
  if (sentry.organization && sentry.project) plugins.push(['@sentry/react-native/expo', sentry]);

  return {
    ...config,
    // iOS shows these prompts in a language that has no translation.
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...englishPrompts.ios } },
    extra: { ...config.extra, hasGoogleMapsKey: Boolean(googleMapsKey) },
    plugins,
  };
}
