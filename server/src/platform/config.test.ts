import { expect, it } from 'vitest';
import { TEST_SETTINGS } from '../../test/test-services';
import { loadConfig } from './config';

it('names every missing or invalid setting in one line', () => {
  expect(() => loadConfig({ ...TEST_SETTINGS, SECRET_KEY: 'short', PORT: 'http' })).toThrow(
    'Invalid settings: DATABASE_URL is required; SECRET_KEY must have at least 32 characters; PORT is invalid.',
  );
});
