import '@/test/native-modules';
import { act, render, screen } from '@testing-library/react-native';
import { claimAudioFocus } from '@/lib/playback/audio-focus';
import { createMemoryFileStore } from '@/test/memory-file-store';
import { installTestServices } from '@/test/test-services';
import { VideoPreview } from './video-preview';

jest.mock('@/hooks/common/use-is-screen-visible', () => ({ useIsScreenVisible: () => true }));

const countPlayers = () => screen.UNSAFE_root.findAllByType('VideoView').length;

it.each(['recording', 'call'])('has no player for the duration of a %s', async (kind) => {
  installTestServices({ files: createMemoryFileStore() });
  render(<VideoPreview file={{ path: 'clip.mp4', size: 1 }} contentFit="cover" />);

  const claim = await act(async () => claimAudioFocus(kind));
  expect(countPlayers()).toBe(0);
  await act(async () => claim.release());
  expect(countPlayers()).toBe(1);
});
