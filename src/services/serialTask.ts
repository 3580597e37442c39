/**
 * Returns a function that runs `task` with no overlap. Calls made during a run share one further
 * run. `task` must handle its own errors.
 */
export function createSerialTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;
  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(() => {
        isQueued = false;
        return task();
      });
    }
    return lastRun;
  };
}
