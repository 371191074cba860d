export const BACKUP_FORMAT = 'relationship-keeper-backup';
export const BACKUP_MIME_TYPE = 'application/json';
export const RECORD_LIST_NAMES = ['people', 'circles', 'moments', 'trips'] as const;

export type RecordListName = (typeof RECORD_LIST_NAMES)[number];

/** A backup whose header is valid and whose records are not yet migrated or validated. */
export interface RawBackup extends Record<RecordListName, unknown[]> {
  schemaVersion: number;
  exportedAt: string;
  settings: unknown;
}

export function isRecordListName(key: unknown): key is RecordListName {
  return RECORD_LIST_NAMES.some((name) => name === key);
}
