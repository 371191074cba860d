import { createTaskRunner, type TaskOptions, type TaskRunner } from '../../domain/tasks/taskRunner';

/** Returns a runner whose progress from 0 to 1 is reported as `start` to `end` of the whole task. */
export function createPhaseRunner(options: TaskOptions, start: number, end: number): TaskRunner {
  return createTaskRunner({
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  });
}
