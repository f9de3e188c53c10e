import { captureException, init } from '@sentry/react-native';

import { sanitizeEvent } from './sanitizeEvent';

/** Installs Sentry's handlers for unhandled errors, and returns the reporter for handled ones. */
export function createSentryReporter(dsn: string): (error: unknown) => void {
  init({
    dsn,
    beforeSend: (event, hint) => sanitizeEvent(event, hint.originalException),
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    // The native SDKs send these events without calling `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return (error) => void captureException(error);
}
