import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '../../domain/tasks/taskRunner';

interface CancellableTask {
  fraction: number;
  /** Returns the options for a new task, which is cancelled when the component unmounts. */
  startTask(): TaskOptions;
  cancelTask(): void;
}

export function useCancellableTask(): CancellableTask {
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    fraction,
    startTask() {
      controllerRef.current = new AbortController();
      setFraction(0);
      return {
        signal: controllerRef.current.signal,
        // Whole percentages limit a task to 100 renders.
        onProgress: (exactFraction) => setFraction(Math.floor(exactFraction * 100) / 100),
      };
    },
    cancelTask: () => controllerRef.current?.abort(),
  };
}
