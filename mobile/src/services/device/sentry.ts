import * as Sentry from '@sentry/react-native';

import { scrubEvent } from '../crashScrubbing';
import type { CrashReporter } from '../types';

/** Starts Sentry, which also captures unhandled errors. Without `dsn`, nothing is sent. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Sessions would report every launch, with an installation id, even when nothing fails.
    enableAutoSessionTracking: false,
    // Breadcrumbs hold URLs, console output and the labels of touched elements, and native crash
    // reports attach them without passing through `beforeSend`.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: scrubEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
