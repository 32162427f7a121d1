import type { Page } from '@playwright/test';

/** Taps the last match, because a dialog, sheet or pushed screen follows what it covers. */
export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().tap();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}
