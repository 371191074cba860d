import type { TaskOptions } from '../../src/domain/tasks/taskRunner';
import { stageBackup, type StagedBackup } from '../../src/store/backup/stageBackup';
import type { Store } from '../../src/store/store';

/** Stages `content` as if the user had picked a file that holds it. */
export async function stageContent(
  store: Store,
  content: string | Uint8Array,
  options?: TaskOptions,
): Promise<StagedBackup> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const file = { directory: 'cache', name: 'picked' } as const;
  await store.services.fileStorage.writeBytes(file, bytes);
  return stageBackup(store, { file, byteCount: bytes.length }, options);
}
