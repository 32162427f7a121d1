import type { Page } from '@playwright/test';

/** Starts on the Marketplace, and ends on the page of the pending job. */
export async function submitJob(page: Page, title: string) {
  await page.getByRole('button', { name: 'New listing' }).tap();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('radio', { name: 'Food and hotels' }).tap();
  await page.getByRole('button', { name: 'Send for review' }).tap();
  await page.getByText('Hidden until a moderator checks it').waitFor();
}
