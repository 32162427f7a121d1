import type { Language } from '@eloba/contract/common';
import type { ApiClient } from '@eloba/server/test/api-client';
import type { Browser, BrowserContextOptions } from '@playwright/test';

export interface DeviceOptions extends BrowserContextOptions {
  apiUrl: string;
  /** Starts the app signed in as this member. */
  member?: ApiClient | null;
  language?: Language;
}

/** Opens a blank page in a phone-sized browser context of its own. */
export async function createDevicePage(browser: Browser, options: DeviceOptions) {
  const { apiUrl, member, language = 'en', ...contextOptions } = options;
  const storedValues: Record<string, string> = { 'api-url': apiUrl };
  if (member?.token) {
    const account = await member.patch('/me', { language });
    storedValues.token = member.token;
    storedValues.account = JSON.stringify({ version: 1, value: account });
  }

  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: language,
    timezoneId: 'Europe/Berlin',
    ...contextOptions,
  });
  await context.addInitScript((values) => {
    // Only on the first load: a reload is an app restart, which keeps the device's state.
    if (location.protocol === 'http:' && !sessionStorage.getItem('api-url')) {
      Object.assign(sessionStorage, values);
    }
  }, storedValues);
  return context.newPage();
}
