import type { VisualMedia } from '@eloba/contract/media';
import type { Post } from '@eloba/contract/posts';
import type { SoundSummary } from '@eloba/contract/sounds';
import { i18n } from '../i18n';

// Media up to this width-to-height ratio is close enough to a phone's shape to be cropped.
const MAX_CROPPED_ASPECT_RATIO = 0.6;

export function getContentFit({ width, height }: VisualMedia): 'cover' | 'contain' {
  return width / height <= MAX_CROPPED_ASPECT_RATIO ? 'cover' : 'contain';
}

/** Returns the sound that needs a player of its own. A video plays its original sound itself. */
export function getAddedSound({ id, sound }: Post): SoundSummary | null {
  return sound?.sourcePostId === id ? null : sound;
}

/** Returns the position in a sound that has looped from `startSec` for `elapsedSec`. */
export function getSoundPosition(
  durationSec: number,
  startSec: number,
  elapsedSec: number,
): number {
  return startSec + (elapsedSec % Math.max(1, durationSec - startSec));
}

export function isAudiblePost(post: Post): boolean {
  return post.hasAudio || post.sound !== null;
}

/** False for a single silent photo, which has nothing to play or pause. */
export function isPlayablePost(post: Post): boolean {
  return post.kind === 'video' || post.media.length > 1 || isAudiblePost(post);
}

/** The post's name for screen readers. */
export function describePost({ kind, author }: Post): string {
  return i18n.t(kind === 'video' ? 'posts.videoBy' : 'posts.photosBy', {
    name: author.displayName,
  });
}
