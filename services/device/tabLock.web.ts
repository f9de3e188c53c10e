/** Runs `operation` in one tab at a time. Browsers offer locks only on HTTPS and localhost. */
export function runWithTabLock<Result>(
  lockName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  return window.isSecureContext ? navigator.locks.request(lockName, operation) : operation();
}
