import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './support/chromium';
import type { Fixtures } from './support/fixtures';
import { TOUR_VARIANTS } from './support/tour-variants';

// Each worker's server holds up to a dozen connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 6;
// A page lives for seconds, which is too short to repay optimising compilers or early collections.
const V8_FLAGS = '--no-maglev --no-turbofan --min-semi-space-size=32 --initial-old-space-size=256';

const tourLanguages = new Set(TOUR_VARIANTS.map((variant) => variant.language));

export default defineConfig<Fixtures>({
  globalSetup: './support/global-setup.ts',
  outputDir: './output/results',
  reporter: 'list',
  fullyParallel: true,
  // A test waits for about a third of its time.
  workers: Math.min(Math.ceil(availableParallelism() * 1.5), MAX_WORKER_COUNT),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { ...LAUNCH_OPTIONS, args: [...LAUNCH_OPTIONS.args, `--js-flags=${V8_FLAGS}`] },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testIgnore: 'screens/**' },
    ...[...tourLanguages].map((language) => ({
      name: `tour-${language}`,
      testDir: './screens',
      timeout: 600_000,
      use: { language },
    })),
  ],
});
