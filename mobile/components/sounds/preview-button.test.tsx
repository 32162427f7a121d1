import { fireEvent, render, screen } from '@testing-library/react-native';
import { getClipState } from '@/lib/playback/clip-player';
import { installTestServices } from '@/test/test-services';
import { PreviewButton } from './preview-button';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({
    addListener: () => ({ remove() {} }),
    pause() {},
    remove() {},
    release() {},
  }),
}));

it('stops its preview when its row is removed', () => {
  installTestServices();
  render(<PreviewButton url="file:///sound.m4a" title="Sound" />);
  fireEvent.press(screen.getByRole('button'));
  expect(getClipState('file:///sound.m4a')).not.toBeNull();

  screen.unmount();
  expect(getClipState('file:///sound.m4a')).toBeNull();
});
