import { createTaskRunner } from '../../domain/tasks/taskRunner';
import type { FileLocation } from '../../services/fileStorage';
import type { Store } from '../store';

/**
 * Never rejects, so that clean-up cannot replace the result or the error of the task that it
 * follows. A file that remains holds no data that the app depends on.
 */
export async function deleteUnusedFiles(
  { services }: Store,
  files: readonly FileLocation[],
): Promise<void> {
  const runner = createTaskRunner();
  for (const file of files) {
    await Promise.allSettled([services.fileStorage.deleteFile(file)]);
    if (runner.isYieldDue()) await runner.yieldNow();
  }
}
