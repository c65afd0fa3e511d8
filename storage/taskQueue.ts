type EnqueueTask = <Result>(runTask: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): EnqueueTask {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (runTask) => {
    const result = queueTail.then(runTask);
    queueTail = Promise.allSettled([result]);
    return result;
  };
}

/** Returns a function that enqueues `runTask`. Calls made before the task starts share that run. */
export function coalesceTask(
  enqueueTask: EnqueueTask,
  runTask: () => Promise<void>
): () => Promise<void> {
  let pendingRun: Promise<void> | null = null;
  return () => {
    pendingRun ??= enqueueTask(() => {
      pendingRun = null;
      return runTask();
    });
    return pendingRun;
  };
}
