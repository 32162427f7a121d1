import type { MediaFailureCode, MediaKind } from '@eloba/contract/media';

export const MEDIA_FILES = {
  image: { name: 'image.webp', contentType: 'image/webp' },
  thumbnail: { name: 'thumbnail.webp', contentType: 'image/webp' },
  video: { name: 'video.mp4', contentType: 'video/mp4' },
  audio: { name: 'audio.m4a', contentType: 'audio/mp4' },
  document: { name: 'document.pdf', contentType: 'application/pdf' },
} as const;

export type MediaVariant = keyof typeof MEDIA_FILES;

export interface TranscodeResult {
  kind: MediaKind;
  width?: number;
  height?: number;
  placeholder?: string;
  durationSec?: number;
  hasAudio?: boolean;
  /** Peak levels from 0 to 100. */
  waveform?: number[];
}

/** The file itself is unacceptable, so a retry cannot help. */
export class MediaRejectedError extends Error {
  constructor(readonly code: MediaFailureCode) {
    super(`Media rejected: ${code}.`);
  }
}
