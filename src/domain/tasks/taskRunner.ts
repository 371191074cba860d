/** Reports the completed fraction of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through its AbortSignal');
  }
}

/** A rejection handler for a task whose cancellation is expected. It rethrows any other error. */
export function ignoreCancellation(error: unknown): void {
  if (!(error instanceof TaskCancelledError)) throw error;
}

/** Half of a 16 ms frame, which leaves the other half for rendering. */
const TIME_SLICE_MS = 8;

export interface TaskRunner {
  /** Cheap enough for every iteration: `if (runner.isYieldDue()) await runner.yieldNow(0.5)`. */
  isYieldDue(): boolean;
  /** Reports `fraction`, lets the event loop run, and throws `TaskCancelledError` if aborted. */
  yieldNow(fraction?: number): Promise<void>;
}

/** Splits long work into time slices, so that the screen stays responsive and Cancel works. */
export function createTaskRunner({ signal, onProgress }: TaskOptions = {}): TaskRunner {
  let sliceStartTime = performance.now();
  return {
    isYieldDue: () => performance.now() - sliceStartTime >= TIME_SLICE_MS,
    async yieldNow(fraction) {
      if (fraction !== undefined) onProgress?.(fraction);
      await waitForEventLoop();
      if (signal?.aborted) throw new TaskCancelledError();
      sliceStartTime = performance.now();
    },
  };
}

/**
 * React Native delays a timer to the next frame, and on Android holds it while the app is in the
 * background. An idle callback has neither delay. Node, which runs the scripts, has only timers.
 */
function waitForEventLoop(): Promise<unknown> {
  return new Promise((resolve) => {
    if (typeof requestIdleCallback === 'undefined') setTimeout(resolve, 0);
    else requestIdleCallback(resolve, { timeout: TIME_SLICE_MS });
  });
}
