/** A phone runs one instance of the app, so `operation` needs no lock. */
export function runWithTabLock<Result>(
  _lockName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  return operation();
}
