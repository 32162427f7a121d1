import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { convertHeicToJpeg } from './heic';
import { MEDIA_FILES, MediaRejectedError, type TranscodeResult } from './output';

// Above the 200-megapixel sensors of current phones.
const MAX_IMAGE_PIXELS = 210_000_000;
export const IMAGE_MAX_EDGE = 1600;
export const THUMBNAIL_MAX_EDGE = 480;
export const WEBP_OPTIONS = { quality: 78, effort: 2 };
const PLACEHOLDER_MAX_EDGE = 32;

function limitEdge(image: Sharp, maxEdge: number): Sharp {
  return image.resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true });
}

function rejectUndecodableImage(): never {
  throw new MediaRejectedError('media_unsupported');
}

/** Writes the thumbnail of `image` and returns its placeholder hash. */
export async function writeThumbnail(image: Sharp, outputDirectory: string): Promise<string> {
  const thumbnail = await limitEdge(image, THUMBNAIL_MAX_EDGE).webp(WEBP_OPTIONS).toBuffer();
  await writeFile(path.join(outputDirectory, MEDIA_FILES.thumbnail.name), thumbnail);
  const { data, info } = await limitEdge(sharp(thumbnail), PLACEHOLDER_MAX_EDGE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Writes upright sRGB copies. sharp's output has no metadata unless it is asked for. */
export async function transcodeImage(
  inputPath: string,
  outputDirectory: string,
): Promise<TranscodeResult> {
  // `unlimited` admits the many tiles of an iPhone HEIC. Only the header is read here.
  const metadata = await sharp(inputPath, { limitInputPixels: false, unlimited: true })
    .metadata()
    .catch(rejectUndecodableImage);
  if (metadata.width * metadata.height > MAX_IMAGE_PIXELS) {
    throw new MediaRejectedError('image_too_many_pixels');
  }

  const source =
    metadata.compression === 'hevc'
      ? await convertHeicToJpeg(inputPath, metadata.icc).catch(rejectUndecodableImage)
      : inputPath;
  // Some phone cameras write JPEGs that raise harmless decoder warnings.
  const upright = sharp(source, { autoOrient: true, failOn: 'error' });
  const { data, info } = await limitEdge(upright, IMAGE_MAX_EDGE)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .webp(WEBP_OPTIONS)
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUndecodableImage);

  await writeFile(path.join(outputDirectory, MEDIA_FILES.image.name), data);
  // Decoding the WebP costs less than the garbage collections that a buffer of raw pixels causes.
  const placeholder = await writeThumbnail(sharp(data), outputDirectory);
  return { kind: 'image', width: info.width, height: info.height, placeholder };
}
