import { MAX_UPLOAD_BYTES } from '@eloba/contract/media';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createMemoryFileStore } from '@/test/memory-file-store';
import { installTestServices } from '@/test/test-services';
import { pickVideo } from './pick-video';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function pickAsset(asset) {
  const files = createMemoryFileStore();
  files.writeFile('clip.mov', new Uint8Array(8));
  installTestServices({ files });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'clip.mov', ...asset }] });
  return pickVideo('account');
}

it('accepts a video that was cut at the limit', async () => {
  expect(await pickAsset({ duration: 180_040 })).toMatchObject({ size: 8 });
});

it.each([
  [{ duration: 181_000 }, 'video_too_long'],
  [{ fileSize: MAX_UPLOAD_BYTES + 1 }, 'media_too_large'],
  [{ uri: 'empty.mov' }, 'media_empty'],
])('refuses %j with %s before any upload', async (asset, code) => {
  await expect(pickAsset(asset)).rejects.toMatchObject({ code });
});
