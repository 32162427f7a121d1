import { setAudioModeAsync } from 'expo-audio';
import { installTestServices } from '@/test/test-services';
import { claimAudioFocus, getAudioFocusKind } from './audio-focus';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}) }));

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(async () => {
  installTestServices();
  claimAudioFocus('call').release();
  await flushPromises();
  jest.clearAllMocks();
});

it('calls onLoss of the previous holder', () => {
  const onLoss = jest.fn();
  claimAudioFocus('feed', onLoss);
  claimAudioFocus('playback');
  expect(onLoss).toHaveBeenCalledTimes(1);
});

it.each(['feed', 'playback', 'recording'])('refuses a %s claim during a call', (kind) => {
  claimAudioFocus('call');
  expect(claimAudioFocus(kind)).toBeNull();
});

it('ignores the release of a lost claim', () => {
  const lostClaim = claimAudioFocus('playback');
  claimAudioFocus('recording');
  lostClaim.release();
  expect(getAudioFocusKind()).toBe('recording');
});

it('restores the loudspeaker mode for the feed after a recording', async () => {
  const recording = claimAudioFocus('recording');
  await recording.ready;
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({ allowsRecording: true });
  recording.release();
  await claimAudioFocus('feed').ready;
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
});

it('does not set the audio mode once a call has the focus', async () => {
  claimAudioFocus('playback').release();
  claimAudioFocus('call');
  await flushPromises();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});
