import * as Sentry from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';

/** Does nothing without a `dsn`. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) {
    return;
  }
  Sentry.init({
    dsn,
    beforeSend: scrubEvent,
    sendDefaultPii: false,
    // Native crashes bypass beforeSend, and breadcrumbs hold URLs with coordinates and searches.
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    // Introspection copies strings from memory into native crash reports.
    enableMemoryIntrospection: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
}
