import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev,mobile/locales}/**/*.test.ts'],
    globalSetup: ['server/test/template-database.ts', 'server/test/production-build.ts'],
    // Each file holds up to a dozen connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Importing the server takes longer than most files' tests, so a worker imports it only once.
    // `vi.mock` therefore has no reliable effect.
    isolate: false,
    // The system tests start several processes each, which is slow on a loaded machine.
    testTimeout: 150_000,
    hookTimeout: 150_000,
  },
});
