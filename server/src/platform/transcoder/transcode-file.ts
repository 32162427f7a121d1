import { stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import { transcodeAudio } from './audio';
import { transcodeDocument } from './document';
import { probeMedia } from './ffmpeg';
import { transcodeImage } from './image';
import { MediaRejectedError, type TranscodeResult } from './output';
import { transcodeVideo } from './video';

const MAX_IMAGE_BYTES = 100 * 1024 ** 2;
const MAX_DOCUMENT_BYTES = 20 * 1024 ** 2;
const IMAGE_TYPE_PATTERN = /^image\/(jpeg|a?png|webp|gif|avif|tiff|hei[cf])/;
const TIMED_TYPE_PATTERN = /^(video\/|audio\/|application\/ogg)/;

async function assertFileSize(filePath: string, maxBytes: number): Promise<void> {
  if ((await stat(filePath)).size > maxBytes) throw new MediaRejectedError('media_too_large');
}

/** Writes the servable files of an upload to `outputDirectory`. The content decides the type. */
export async function transcodeFile(
  inputPath: string,
  outputDirectory: string,
): Promise<TranscodeResult> {
  const mimeType = (await fileTypeFromFile(inputPath))?.mime ?? '';

  if (IMAGE_TYPE_PATTERN.test(mimeType)) {
    await assertFileSize(inputPath, MAX_IMAGE_BYTES);
    return transcodeImage(inputPath, outputDirectory);
  }
  if (mimeType === 'application/pdf') {
    await assertFileSize(inputPath, MAX_DOCUMENT_BYTES);
    return transcodeDocument(inputPath, outputDirectory);
  }
  if (TIMED_TYPE_PATTERN.test(mimeType)) {
    const probe = await probeMedia(inputPath);
    const { video, audio } = probe;
    if (video) return transcodeVideo(inputPath, outputDirectory, { ...probe, video });
    if (audio) return transcodeAudio(inputPath, outputDirectory, { ...probe, audio });
  }
  throw new MediaRejectedError('media_unsupported');
}
