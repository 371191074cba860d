import type { AppRecords } from '../data/appData';
import { mergeRecords } from './mergeRecords';

export type ImportMode = 'merge' | 'replace';

/** Returns the records that the device holds after importing `backup`. */
export function getImportedRecords(
  local: AppRecords,
  backup: AppRecords,
  mode: ImportMode,
): AppRecords {
  return mode === 'replace' ? backup : mergeRecords(local, backup);
}
