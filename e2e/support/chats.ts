import type { Page } from '@playwright/test';
import { getButton } from './controls';

export const getMessageInput = (page: Page) => page.getByRole('textbox', { name: 'Message' });
export const getMessageLog = (page: Page) => page.getByRole('log');

/** Locates the delivery icons with `status` in the open thread. */
export function getDeliveryIcons(page: Page, status: string | RegExp) {
  return getMessageLog(page).getByRole('img', { name: status, exact: true });
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getMessageInput(page).fill(text);
  await getButton(page, 'Send').tap();
}
