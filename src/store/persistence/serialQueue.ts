export interface SerialQueue {
  /** Starts `task` after every earlier task has settled. A task must not wait for a later one. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runTask(task) {
      const result = lastTask.then(task);
      // The caller handles a rejection through `result`. It must not stop later tasks.
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
