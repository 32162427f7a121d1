import type { SoundSummary } from '@eloba/contract/sounds';
import { i18n } from '../i18n';

/** A video's own audio has no title of its author's, so it is named in the app's language. */
export function getSoundTitle(sound: SoundSummary): string {
  return sound.sourcePostId ? i18n.t('sounds.originalSound') : sound.title;
}
