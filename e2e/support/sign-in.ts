import type { TestServer } from '@eloba/server/test/test-server';
import type { Page } from '@playwright/test';

export async function requestCode(page: Page, address: string) {
  await page.getByLabel('Email or phone number').fill(address);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await page.getByLabel('Six-digit code').waitFor();
}

export async function signIn(page: Page, server: TestServer, address: string) {
  await requestCode(page, address);
  await page.getByLabel('Six-digit code').fill(server.getLatestCode());
}

export async function completeOnboarding(page: Page, displayName: string, city: string) {
  const continueButton = page.getByRole('button', { name: 'Continue' });
  await continueButton.tap();
  await page.getByLabel('Display name').fill(displayName);
  await continueButton.tap();
  await page.getByLabel('Search cities').fill(city);
  await page.getByRole('radio', { name: city }).tap();
  await continueButton.tap();
  await page.getByRole('button', { name: 'Start using Eloba' }).tap();
}
