export const BACKUP_FORMAT = 'relationship-keeper-backup';
export const BACKUP_MIME_TYPE = 'application/json';
export const COLLECTION_NAMES = ['people', 'circles', 'moments', 'trips'] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** A backup whose header is valid and whose records are not yet migrated or validated. */
export interface RawBackup extends Record<CollectionName, unknown[]> {
  schemaVersion: number;
  exportedAt: string;
  settings: unknown;
}

export function isCollectionName(key: unknown): key is CollectionName {
  return COLLECTION_NAMES.some((name) => name === key);
}
