import { SECOND_MS } from '@eloba/contract/durations';
import { MAX_UPLOAD_BYTES, MAX_VIDEO_SECONDS } from '@eloba/contract/media';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { CodedError } from '../api/app-error';
import type { LocalFile } from './file-store';
import { importLocalFile } from './local-files';

/** Opens the system picker, and refuses a video that the server would refuse after the upload. */
export async function pickVideo(accountId: string): Promise<LocalFile | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    shouldDownloadFromNetwork: true,
  });
  const video = assets?.[0];
  if (!video) return undefined;
  const durationSec = Math.round((video.duration ?? 0) / SECOND_MS);
  // A container that states no duration is left for the server to measure.
  if (Number.isFinite(durationSec) && durationSec > MAX_VIDEO_SECONDS) {
    throw new CodedError('video_too_long');
  }
  if ((video.fileSize ?? 0) > MAX_UPLOAD_BYTES) throw new CodedError('media_too_large');
  return importLocalFile(accountId, video.uri);
}
