import { act, renderHook } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { claimAudioFocus } from '@/lib/playback/audio-focus';
import { createAppStore } from '@/store';
import { preferencesChanged } from '@/store/slices/preferences';
import { installTestServices } from '@/test/test-services';
import { useFeedPlayback } from './use-feed-playback';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const VIDEO = { id: 'video', kind: 'video', media: [{}], hasAudio: true, sound: null };
const SILENT_SLIDESHOW = {
  id: 'photos',
  kind: 'photos',
  media: [{}, {}],
  hasAudio: false,
  sound: null,
};
const EXCLUSIVE_MODE = expect.objectContaining({ interruptionMode: 'doNotMix' });

async function renderPlayback(post, preferences = {}) {
  installTestServices();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  const store = createAppStore();
  store.dispatch(preferencesChanged(preferences));
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const hook = renderHook(useFeedPlayback, { initialProps: post, wrapper });
  await act(async () => {});
  return hook;
}

it('autoplays a video with sound', async () => {
  const { result } = await renderPlayback(VIDEO);
  expect(result.current).toMatchObject({ isPlaying: true, isAudible: true });
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(EXCLUSIVE_MODE);
});

it.each([
  ['a muted video', VIDEO, { isMuted: true }],
  ['a silent slideshow', SILENT_SLIDESHOW, {}],
])("plays %s without interrupting another app's music", async (_name, post, preferences) => {
  const { result } = await renderPlayback(post, preferences);
  expect(result.current).toMatchObject({ isPlaying: true, isAudible: false });
  expect(setAudioModeAsync).not.toHaveBeenCalledWith(EXCLUSIVE_MODE);
});

it('is silent while the app is in the background', async () => {
  const { result } = await renderPlayback(VIDEO);
  AppState.currentState = 'background';
  await act(async () => AppState.addEventListener.mock.lastCall[1]('background'));
  expect(result.current).toMatchObject({ isPlaying: false, isAudible: false });
});

it('releases its players for a call and resumes afterwards', async () => {
  const { result } = await renderPlayback(VIDEO);
  const call = await act(async () => claimAudioFocus('call'));
  expect(result.current).toMatchObject({ hasPlayers: false, isAudible: false });
  await act(async () => call.release());
  expect(result.current).toMatchObject({ hasPlayers: true, isAudible: true });
});

it('plays the next post after one was paused', async () => {
  const { result, rerender } = await renderPlayback(VIDEO);
  await act(async () => result.current.togglePause());
  expect(result.current.isPlaying).toBe(false);
  rerender(SILENT_SLIDESHOW);
  expect(result.current.isPlaying).toBe(true);
});

it('is silent while the post is held', async () => {
  const { result } = await renderPlayback(VIDEO);
  await act(async () => result.current.setIsHeld(true));
  expect(result.current).toMatchObject({ isPlaying: false, isAudible: false, isPaused: false });
});
