import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev,mobile/locales}/**/*.test.ts'],
    globalSetup: ['server/test/template-database.ts', 'server/test/production-build.ts'],
    // Each file holds up to a dozen connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
