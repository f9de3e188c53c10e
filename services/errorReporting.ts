type ErrorReporter = (error: unknown) => void;

let currentReporter: ErrorReporter = console.warn;

export function setErrorReporter(reporter: ErrorReporter): void {
  currentReporter = reporter;
}

/** Reports a handled error, such as a failed sync. */
export function reportError(error: unknown): void {
  currentReporter(error);
}
