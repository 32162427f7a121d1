import { openURL } from 'expo-linking';
import { CodedError } from './api/app-error';

const ALLOWED_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;

/** Opens a link that a member or moderator entered. Other schemes could launch any app. */
export async function openLink(url: string): Promise<void> {
  if (!ALLOWED_LINK_PATTERN.test(url)) throw new CodedError('forbidden');
  await openURL(url);
}
