import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Taps the last match, because a dialog, sheet or pushed screen follows what it covers. */
export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().tap();
}

export function tapExactButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

export function tapTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name }).last().tap();
}

/** Submits a sheet or dialog, and waits until it no longer covers the screen. */
export async function submitDialog(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).last().tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await tapButton(page, new RegExp(`^${label}`));
  await page.getByLabel(label, { exact: true }).fill(value);
  await tapButton(page, /^OK$/);
}

export function getBanner(page: Page): Locator {
  return page.getByRole('region', { name: 'New notification' });
}

export function openBanner(page: Page, name: string): Promise<void> {
  return getBanner(page).getByRole('button', { name }).tap();
}

/** Ignores covered screens, which stay mounted. */
export function expectText(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}
