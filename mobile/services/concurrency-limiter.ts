/** Runs at most `limit` tasks at a time, in the order of submission. */
export class ConcurrencyLimiter {
  private activeCount = 0;
  private readonly waiters: (() => void)[] = [];

  constructor(private readonly limit: number) {}

  async runTask<T>(task: () => Promise<T>): Promise<T> {
    if (this.activeCount < this.limit) {
      this.activeCount += 1;
    } else {
      await new Promise<void>((resolve) => this.waiters.push(resolve));
    }
    try {
      return await task();
    } finally {
      const startNextTask = this.waiters.shift();
      if (startNextTask) {
        startNextTask();
      } else {
        this.activeCount -= 1;
      }
    }
  }
}
