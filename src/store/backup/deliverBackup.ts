import type { ExportRecord } from '../../domain/settings/deviceState';
import { BACKUP_MIME_TYPE } from '../../formats/backup/backupFormat';
import { updateDeviceState } from '../changes';
import type { Store } from '../store';
import type { ExportedBackup } from './exportBackup';

// The file stays in the cache until the next export, because the app that receives a shared file
// may read it after the share sheet has closed.

export async function shareBackup(store: Store, backup: ExportedBackup): Promise<void> {
  await store.services.fileSharing.shareFile(backup.file, BACKUP_MIME_TYPE);
  recordExport(store, backup, 'shared');
}

export async function saveBackup(
  store: Store,
  backup: ExportedBackup,
): Promise<'saved' | 'cancelled'> {
  const status = await store.services.fileSharing.saveFile(backup.file, BACKUP_MIME_TYPE);
  if (status === 'saved') recordExport(store, backup, 'saved');
  return status;
}

function recordExport(store: Store, backup: ExportedBackup, method: ExportRecord['method']): void {
  const { exportedAt, contents } = backup;
  const { data, deviceState } = store.state;
  const { lastExport } = deviceState;
  const isAlreadySaved = lastExport?.exportedAt === exportedAt && lastExport.method === 'saved';
  updateDeviceState(store, {
    lastExport: isAlreadySaved
      ? lastExport
      : { exportedAt, method, personCount: contents.personCount },
    firstUnexportedChangeAt: data === backup.data ? null : exportedAt,
  });
}
