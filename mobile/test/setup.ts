import 'react-native-gesture-handler/jestSetup';

// Hermes lacks these, so the app must work without them.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
]) {
  delete Intl[name];
}

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  // The mock runs animated styles during render, which the strict logger would report.
  actual.configureReanimatedLogger({ strict: false });
  return {
    ...jest.requireActual('react-native-reanimated/mock'),
    makeMutable: actual.makeMutable,
    useDerivedValue: actual.useDerivedValue,
    useSharedValue: actual.useSharedValue,
    useReducedMotion: () => false,
  };
});
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (name) => (Array.isArray(name) ? name.map(() => '#000000') : '#000000'),
}));
