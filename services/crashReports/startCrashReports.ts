import { setErrorReporter } from '../errorReporting';

/** Loads Sentry without blocking the launch. Errors reported meanwhile are sent once it loads. */
export function startCrashReports(dsn: string): void {
  const reporterPromise = import('./sentry')
    .then(({ createSentryReporter }) => createSentryReporter(dsn))
    // A browser downloads Sentry on demand, which fails offline.
    .catch(() => console.warn);
  setErrorReporter((error) => void reporterPromise.then((sendError) => sendError(error)));
}
