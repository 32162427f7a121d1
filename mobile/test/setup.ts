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
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  makeMutable: jest.requireActual('react-native-reanimated').makeMutable,
  useDerivedValue: jest.requireActual('react-native-reanimated').useDerivedValue,
  useSharedValue: jest.requireActual('react-native-reanimated').useSharedValue,
  useReducedMotion: () => false,
}));
// The mock runs animated styles during render, which the strict logger would report.
jest.requireActual('react-native-reanimated').configureReanimatedLogger({ strict: false });
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (name) => (Array.isArray(name) ? name.map(() => '#000000') : '#000000'),
}));
