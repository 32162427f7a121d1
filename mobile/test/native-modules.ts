// Mocks of the native modules that jest-expo does not cover. Import this file before the app.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-incall-manager', () => ({}));
jest.mock('react-native-webrtc', () => ({}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));

jest.mock('expo-secure-store', () => {
  const { getItem, setItem, removeItem } = jest
    .requireActual('./test-services')
    .createMemoryStorage();
  return { getItemAsync: getItem, setItemAsync: setItem, deleteItemAsync: removeItem };
});

jest.mock('expo-camera', () => {
  const permission = [{ granted: true }, jest.fn(), jest.fn()];
  return {
    CameraView: 'CameraView',
    useCameraPermissions: () => permission,
    useMicrophonePermissions: () => permission,
  };
});

/** Like Expo's shared objects, a player throws when it is used after its component unmounts. */
function mockUsePlayer() {
  const { useReleasingSharedObject } = jest.requireActual('expo-modules-core');
  return useReleasingSharedObject(() => {
    const { proxy, revoke } = Proxy.revocable(
      { addListener: () => ({ remove() {} }), play() {}, pause() {}, release: () => revoke() },
      {},
    );
    return proxy;
  }, []);
}

jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  setAudioModeAsync: async () => {},
  useAudioPlayer: mockUsePlayer,
  useAudioRecorder: mockUsePlayer,
}));

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  setVideoCacheSizeAsync: async () => {},
  useVideoPlayer: mockUsePlayer,
}));

// A list renders no rows until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureView = () => ({ x: 0, y: 0, width: 390, height: 400 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureView,
    measureFirstChildLayout: measureView,
    measureItemLayout: measureView,
  };
});
