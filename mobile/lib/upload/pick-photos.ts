import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { showErrorToast } from '../toast';
import type { LocalFile } from './file-store';
import { importLocalFile } from './local-files';

const MAX_PHOTO_EDGE = 1600;
const PHOTO_QUALITY = 0.85;
const TYPES_WITH_TRANSPARENCY = ['image/png', 'image/webp', 'image/gif'];

interface PickedPhoto {
  uri: string;
  mimeType?: string;
}

async function downsizePhoto({ uri, mimeType = '' }: PickedPhoto): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded size is upright, whereas a picker can report the size before rotation.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    const scale = MAX_PHOTO_EDGE / Math.max(width, height);
    if (scale >= 1) return uri;
    const image = await context.resize({ width: Math.round(width * scale) }).renderAsync();
    const format = TYPES_WITH_TRANSPARENCY.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
    const result = await image.saveAsync({ format, compress: PHOTO_QUALITY });
    image.release();
    return result.uri;
  } finally {
    context.release();
  }
}

/** Stores a downsized copy. A photo that the device cannot decode is left for the server. */
export async function importPhoto(accountId: string, photo: PickedPhoto): Promise<LocalFile> {
  return importLocalFile(accountId, await downsizePhoto(photo).catch(() => photo.uri));
}

/**
 * Opens the system photo picker. Returns an empty list when the member cancels. A photo that
 * cannot be stored is reported and skipped, so that the rest of the selection is kept.
 */
export async function pickPhotos(accountId: string, maxCount: number): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  const files: LocalFile[] = [];
  // One at a time, because a decoded photo takes about 50 MB.
  for (const asset of assets?.slice(0, maxCount) ?? []) {
    const file = await importPhoto(accountId, asset).catch(showErrorToast);
    if (file) files.push(file);
  }
  return files;
}
