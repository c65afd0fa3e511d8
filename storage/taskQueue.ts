export type EnqueueTask = <Result>(runTask: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): EnqueueTask {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (runTask) => {
    const result = queueTail.then(runTask);
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
