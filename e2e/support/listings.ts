import type { Page } from '@playwright/test';
import { tapButton } from './controls';

/** Fills the editor's two required fields. */
export async function fillListing(page: Page, title: string, category: string) {
  await page.getByLabel('Title').fill(title);
  await tapButton(page, 'Category');
  await page.getByRole('dialog').getByRole('radio', { name: category }).tap();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Starts on the Marketplace, and ends on the page of the pending job. */
export async function submitJob(page: Page, title: string) {
  await tapButton(page, 'New listing');
  await fillListing(page, title, 'Food and hotels');
  await tapButton(page, 'Send for review');
  await page.getByText('Hidden until a moderator checks it').waitFor();
}
