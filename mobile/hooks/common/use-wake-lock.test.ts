import { renderHook } from '@testing-library/react-native';
import { useWakeLock } from './use-wake-lock';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

it('holds the lock until its last user is inactive or unmounted', () => {
  const recording = renderHook(useWakeLock, { initialProps: true });
  const upload = renderHook(useWakeLock, { initialProps: true });

  recording.rerender(false);
  expect(mockActiveTags.size).toBe(1);
  upload.unmount();
  expect(mockActiveTags.size).toBe(0);
});
