import { clearVideoCacheAsync, setVideoCacheSizeAsync } from 'expo-video';

// expo-video's default of 1 GB is too much for a cheap phone.
const MAX_CACHE_BYTES = 200 * 1024 ** 2;
const PLAYER_RELEASE_DELAY_MS = 2000;

/** Must run before the first video player is created. */
export function limitVideoCache(): Promise<void> {
  return setVideoCacheSizeAsync(MAX_CACHE_BYTES);
}

export async function clearVideoCache(): Promise<void> {
  try {
    await clearVideoCacheAsync();
  } catch {
    // expo-video refuses while a player exists, and the feed can still be unmounting.
    await new Promise((resolve) => setTimeout(resolve, PLAYER_RELEASE_DELAY_MS));
    await clearVideoCacheAsync();
  }
}
