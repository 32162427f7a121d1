import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './support/chromium';
import type { Fixtures } from './support/fixtures';
import { TOUR_VARIANTS } from './support/tour-variants';

const tourLanguages = new Set(TOUR_VARIANTS.map((variant) => variant.language));

export default defineConfig<Fixtures>({
  globalSetup: './support/global-setup.ts',
  outputDir: './output/results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'flows', testIgnore: 'screens/**' },
    ...[...tourLanguages].map((language) => ({
      name: `tour-${language}`,
      testDir: './screens',
      timeout: 300_000,
      use: { language },
    })),
  ],
});
