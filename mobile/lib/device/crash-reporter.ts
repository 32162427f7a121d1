import * as Sentry from '@sentry/react-native';

/** Starts Sentry when `dsn` is set, and returns the function that reports a handled error. */
export function startCrashReporter(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return () => {};
  // Breadcrumbs record URLs and tapped labels, which can hold search or message text.
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return (error) => void Sentry.captureException(error);
}
