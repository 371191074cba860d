import * as v from 'valibot';

import { timestampSchema } from '../../domain/validation/fieldSchemas';
import type { FileLocation } from '../../services/fileStorage';

/** The content of a summary file, which is what makes a snapshot exist. */
export const snapshotSchema = v.object({
  /** Increases with each snapshot, so the order does not depend on the device's clock. */
  id: v.number(),
  schemaVersion: v.number(),
  reason: v.picklist(['daily', 'beforeImport', 'beforeRestore']),
  /** The local date that the snapshot represents. There is one `daily` snapshot per date. */
  date: v.string(),
  createdAt: timestampSchema,
  personCount: v.number(),
  momentCount: v.number(),
  /** Each file is in the photo directory or, once no person has it, in the snapshot directory. */
  photoNames: v.array(v.string()),
  recordsByteCount: v.number(),
});

export type Snapshot = Readonly<v.InferOutput<typeof snapshotSchema>>;
export type SnapshotReason = Snapshot['reason'];

const SUMMARY_NAME_PATTERN = /^\d+\.summary\.json$/;

export function getSnapshotFile(name: string): FileLocation {
  return { directory: 'snapshots', name };
}

export function getSummaryFile(snapshotId: number): FileLocation {
  return getSnapshotFile(`${snapshotId}.summary.json`);
}

export function getRecordsFile(snapshotId: number): FileLocation {
  return getSnapshotFile(`${snapshotId}.records.jsonl`);
}

export function isSummaryFileName(name: string): boolean {
  return SUMMARY_NAME_PATTERN.test(name);
}
