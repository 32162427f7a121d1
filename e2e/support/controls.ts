import type { Page } from '@playwright/test';

/** Taps the last match, because a dialog, sheet or pushed screen follows what it covers. */
export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().tap();
}
