/**
 * Wraps `task`, which must not reject, so that runs never overlap. Calls made during a run share one
 * further run, and each call resolves when a run that started after it has finished.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(() => {
        isRunQueued = false;
        return task();
      });
    }
    return lastRun;
  };
}
