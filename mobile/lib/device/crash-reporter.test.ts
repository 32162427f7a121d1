import * as Sentry from '@sentry/react-native';
import { startCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('starts Sentry without breadcrumbs or personal data', () => {
  startCrashReporter('https://key@example.com/1');
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ sendDefaultPii: false, maxBreadcrumbs: 0 }),
  );
});

it('reports nothing without a DSN', () => {
  startCrashReporter(undefined)(new Error('Render failed.'));
  expect(Sentry.captureException).not.toHaveBeenCalled();
});
