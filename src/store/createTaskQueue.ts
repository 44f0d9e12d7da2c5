/**
 * Returns a function that runs `task` after its earlier runs have ended. A
 * failure is logged under `taskName` and never rejects: the next run retries.
 */
export function createTaskQueue(
  taskName: string,
  task: () => Promise<void>,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  return () => {
    lastRun = lastRun
      .then(task)
      .catch(error => console.warn(`${taskName} failed`, error));
    return lastRun;
  };
}
