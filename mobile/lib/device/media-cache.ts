import { Directory, Paths } from 'expo-file-system';
import { clearVideoCacheAsync, setVideoCacheSizeAsync } from 'expo-video';

// expo-video's default of 1 GB is too much for a cheap phone.
const MAX_CACHE_BYTES = 200 * 1024 ** 2;
const PLAYER_RELEASE_DELAY_MS = 2000;
// Expo's modules leave full-size photos, refused videos and cancelled recordings in these.
const CAPTURE_DIRECTORY_NAMES = [
  'Audio',
  'Camera',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
];

/** Must run before the first video player is created. */
export function limitVideoCache(): Promise<void> {
  return setVideoCacheSizeAsync(MAX_CACHE_BYTES);
}

async function clearVideoCache(): Promise<void> {
  try {
    await clearVideoCacheAsync();
  } catch {
    // expo-video refuses while a player exists, and the feed can still be unmounting.
    await new Promise((resolve) => setTimeout(resolve, PLAYER_RELEASE_DELAY_MS));
    await clearVideoCacheAsync();
  }
}

/** Deletes the cached copies of what the member has watched, picked and recorded. */
export async function clearMediaCache(): Promise<void> {
  for (const name of CAPTURE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await clearVideoCache();
}
