import { SCHEMA_VERSION } from '../settings/settings';

/** Records as some release wrote them. Their fields depend on that release's `schemaVersion`. */
interface VersionedRecords {
  people: readonly unknown[];
  moments: readonly unknown[];
  circles: readonly unknown[];
  trips: readonly unknown[];
  settings: unknown;
}

export type Migration = (records: VersionedRecords) => VersionedRecords;

/**
 * The entry at index 0 converts version 1 to version 2, and so on. To change the shape of a record,
 * append a migration and increase `SCHEMA_VERSION`. Never edit a released migration.
 */
export const MIGRATIONS: readonly Migration[] = [];

export class NewerSchemaVersionError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than the supported version ${SCHEMA_VERSION}`);
  }
}

/** Converts `records` from `fromVersion` to the current version. It does not validate them. */
export function migrateRecords(
  records: VersionedRecords,
  fromVersion: number,
  migrations = MIGRATIONS,
): VersionedRecords {
  if (!Number.isInteger(fromVersion) || fromVersion < 1) {
    throw new RangeError(`fromVersion must be a positive integer, but is ${fromVersion}`);
  }
  if (fromVersion > migrations.length + 1) throw new NewerSchemaVersionError(fromVersion);
  return migrations.slice(fromVersion - 1).reduce((result, migrate) => migrate(result), records);
}
