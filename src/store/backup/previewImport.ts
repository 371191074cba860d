import { countRecordChanges, type RecordChanges } from '../../domain/backup/countRecordChanges';
import { getImportedRecords, type ImportMode } from '../../domain/backup/importMode';
import { toAppRecords } from '../../domain/data/appData';
import { createTaskRunner, type TaskOptions } from '../../domain/tasks/taskRunner';
import type { Store } from '../store';
import type { StagedBackup } from './stageBackup';

export type BackupPreview = Record<ImportMode, RecordChanges>;

/** Counts what each mode would add, update and remove. */
export async function previewImport(
  store: Store,
  backup: StagedBackup,
  options: TaskOptions = {},
): Promise<BackupPreview> {
  const runner = createTaskRunner(options);
  await runner.yieldNow();
  const local = toAppRecords(store.state.data);

  async function countChanges(mode: ImportMode): Promise<RecordChanges> {
    await runner.yieldNow();
    return countRecordChanges(local, getImportedRecords(local, backup.records, mode), runner);
  }

  const preview = { merge: await countChanges('merge'), replace: await countChanges('replace') };
  await runner.yieldNow();
  return preview;
}
