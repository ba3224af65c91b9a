const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Schedules one retry at a time, doubling the delay after each until `reset` is called. */
export class RetryTimer {
  private delayMs = INITIAL_DELAY_MS;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  schedule(retry: () => void): void {
    clearTimeout(this.timeout);
    this.timeout = setTimeout(retry, this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  reset(): void {
    clearTimeout(this.timeout);
    this.delayMs = INITIAL_DELAY_MS;
  }
}
