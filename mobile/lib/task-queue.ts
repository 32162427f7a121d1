/** Returns a function that runs its tasks one at a time. A failed task does not stop later ones. */
export function createTaskQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = tail.then(task, task);
    tail = result;
    return result;
  };
}

/** Returns a function that queues `task`. Calls made before the task starts share one run. */
export function coalesceTask(task: () => Promise<void>, enqueueTask = createTaskQueue()) {
  let queuedRun: Promise<void> | undefined;
  return () =>
    (queuedRun ??= enqueueTask(() => {
      queuedRun = undefined;
      return task();
    }));
}
