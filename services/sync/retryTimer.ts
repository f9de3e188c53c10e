const INITIAL_DELAY_MS = 1_000;
const MAXIMUM_DELAY_MS = 15_000;

/** Repeats an operation with exponential backoff. */
export class RetryTimer {
  private delayMs = INITIAL_DELAY_MS;
  private timeout: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly operation: () => void) {}

  scheduleRetry(): void {
    this.cancelRetry();
    this.timeout = setTimeout(() => this.runPendingRetry(), this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAXIMUM_DELAY_MS);
  }

  runPendingRetry(): void {
    if (this.timeout === null) return;
    this.cancelRetry();
    this.operation();
  }

  resetDelay(): void {
    this.delayMs = INITIAL_DELAY_MS;
  }

  cancelRetry(): void {
    if (this.timeout !== null) clearTimeout(this.timeout);
    this.timeout = null;
  }
}
