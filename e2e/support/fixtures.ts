import type { Language } from '@eloba/contract/common';
import { acceptMediaTokenInQuery } from '@eloba/dev/server/media-token';
import type { ApiClient } from '@eloba/server/test/api-client';
import { startTestServer, type TestServer } from '@eloba/server/test/test-server';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { serveApp } from './app-export';
import { createDevicePage, type DeviceOptions } from './device';

export { expect };

export interface Fixtures {
  language: Language;
  serverSettings: Record<string, string>;
  /** The real API and worker, with a database of this test's own. */
  server: TestServer;
  /** Opens `path` on a new device, signed in as `member` or signed out. */
  openApp(member: ApiClient | null, path?: string, options?: Partial<DeviceOptions>): Promise<Page>;
}

export const test = baseTest.extend<Fixtures, { appUrl: string }>({
  language: ['en', { option: true }],
  serverSettings: [{}, { option: true }],

  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const app = await serveApp();
      await provide(app.url);
      await app.close();
    },
    { scope: 'worker' },
  ],

  async server({ appUrl, serverSettings }, provide) {
    const server = await startTestServer({
      settings: { CORS_ORIGINS: appUrl, ...serverSettings },
      hasWorker: true,
      configureApp: acceptMediaTokenInQuery,
    });
    await provide(server);
    await server.close();
  },

  async openApp({ browser, server, appUrl, language }, provide) {
    const pages: Page[] = [];
    const uncaughtErrors: string[] = [];
    await provide(async (member, path = '/', options = {}) => {
      const page = await createDevicePage(browser, {
        baseURL: appUrl,
        apiUrl: server.url,
        member,
        language,
        ...options,
      });
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));
      await page.goto(path);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(uncaughtErrors).toEqual([]);
  },
});
