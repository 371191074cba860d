import { createTaskRunner, type TaskOptions, type TaskRunner } from './taskRunner';

/** Returns options that report progress from 0 to 1 as `start` to `end` of the whole task. */
export function scaleProgress(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}

export function createPhaseRunner(options: TaskOptions, start: number, end: number): TaskRunner {
  return createTaskRunner(scaleProgress(options, start, end));
}
