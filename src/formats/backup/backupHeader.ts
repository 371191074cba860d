import * as v from 'valibot';

import { InvalidBackupError, NewerBackupError } from '../../domain/backup/backupErrors';
import { SCHEMA_VERSION } from '../../domain/settings/settings';
import { timestampSchema } from '../../domain/validation/fieldSchemas';
import { isJsonObject } from '../isJsonObject';
import { BACKUP_FORMAT, type RawBackup } from './backupFormat';

export const HEADER_KEYS = ['format', 'schemaVersion', 'exportedAt', 'settings'] as const;
export const FOREIGN_FILE_REASON = 'It wasn’t exported by Keeper.';

export type HeaderFields = Partial<Record<string, unknown>>;

const schemaVersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

/** Throws as soon as the `fields` read so far show a file that this version cannot import. */
export function checkPartialHeader({ format, schemaVersion }: HeaderFields): void {
  if (format === undefined) return;
  if (format !== BACKUP_FORMAT) throw new InvalidBackupError(FOREIGN_FILE_REASON);
  if (v.is(schemaVersionSchema, schemaVersion) && schemaVersion > SCHEMA_VERSION) {
    throw new NewerBackupError(schemaVersion);
  }
}

export function parseHeader(
  fields: HeaderFields,
): Pick<RawBackup, 'schemaVersion' | 'exportedAt' | 'settings'> {
  const { format, schemaVersion, settings } = fields;
  if (format !== BACKUP_FORMAT) throw new InvalidBackupError(FOREIGN_FILE_REASON);
  if (!v.is(schemaVersionSchema, schemaVersion)) {
    throw new InvalidBackupError('Its “schemaVersion” is missing or isn’t a version number.');
  }
  const exportedAt = v.safeParse(timestampSchema, fields.exportedAt);
  if (!exportedAt.success) {
    throw new InvalidBackupError('Its “exportedAt” is missing or isn’t a date and time.');
  }
  if (!isJsonObject(settings)) throw new InvalidBackupError('It has no “settings”.');
  return { schemaVersion, exportedAt: exportedAt.output, settings };
}
