import { expect, test } from 'vitest';
import { isNonProductSource, listBundleSources } from './bundle-sources';

const REPOSITORY_ROOT = '/home/dev/eloba/';

test.each([
  '/dev/browser/file-store.ts',
  '/mobile/test/test-services.ts',
  '/mobile/lib/format-time.test.ts',
  '../test/members.ts',
  '../../bench/support/statistics.ts',
  '/home/dev/eloba/e2e/support/device.ts',
])('%s is not product code', (source) => {
  expect(isNonProductSource(source, REPOSITORY_ROOT)).toBe(true);
});

test.each([
  '/mobile/lib/device/file-store.ts',
  '/node_modules/some-library/dev/index.js',
  '../../contract/src/calls.ts',
  '/home/dev/eloba/mobile/index.ts',
])('%s is product code', (source) => {
  expect(isNonProductSource(source, REPOSITORY_ROOT)).toBe(false);
});

test('a directory without source maps is an error rather than a pass', () => {
  expect(() => listBundleSources(import.meta.dirname)).toThrow('has no source map');
});
