import * as v from 'valibot';

import { NewerSchemaVersionError } from '../../domain/data/migrations';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { DEFAULT_DEVICE_STATE, type DeviceState } from '../../domain/settings/deviceState';
import { SCHEMA_VERSION } from '../../domain/settings/settings';
import {
  type ByCollection,
  COLLECTION_NAMES,
  type CollectionName,
  mapCollections,
} from './collections';

export const MANIFEST_KEY = 'manifest';

/** File work that a commit makes necessary. It is stored with the commit, so it survives a crash. */
export interface PendingWork {
  /** The records are erased, but snapshots, drafts or cached files may remain. */
  readonly isErasePending: boolean;
  /** The date of the latest change that no daily snapshot holds. */
  readonly snapshotDueDate: CalendarDate | null;
}

export const NO_PENDING_WORK: PendingWork = { isErasePending: false, snapshotDueDate: null };

/** Names the pages that make up the stored data. Writing it is the only commit point. */
export interface Manifest {
  schemaVersion: number;
  pageKeys: ByCollection<string[]>;
  deviceState: DeviceState;
  pendingWork: PendingWork;
}

/** Precedes the first pages, so that pages without a manifest always mean damaged storage. */
export const INITIAL_MANIFEST: Manifest = {
  schemaVersion: SCHEMA_VERSION,
  pageKeys: mapCollections(() => []),
  deviceState: DEFAULT_DEVICE_STATE,
  pendingWork: NO_PENDING_WORK,
};

const PAGE_KEY_PATTERN = new RegExp(`^(?:${COLLECTION_NAMES.join('|')}):\\d+$`);

const versionSchema = v.object({ schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });

const contentSchema = v.object({
  pageKeys: v.object(mapCollections(() => v.array(v.string()))),
  deviceState: v.looseObject({}),
  pendingWork: v.object({ isErasePending: v.boolean(), snapshotDueDate: v.nullable(v.string()) }),
});

export function parseManifest(text: string): Manifest {
  const json: unknown = JSON.parse(text);
  // The version comes first, because a later release may change the rest of the manifest.
  const { schemaVersion } = v.parse(versionSchema, json);
  if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaVersionError(schemaVersion);
  const { pageKeys, deviceState, pendingWork } = v.parse(contentSchema, json);
  return {
    schemaVersion,
    pageKeys,
    deviceState: { ...DEFAULT_DEVICE_STATE, ...deviceState },
    pendingWork,
  };
}

export function createPageKey(collectionName: CollectionName, pageNumber: number): string {
  return `${collectionName}:${pageNumber}`;
}

export function isPageKey(key: string): boolean {
  return PAGE_KEY_PATTERN.test(key);
}

export function getPageNumber(pageKey: string): number {
  return Number(pageKey.slice(pageKey.indexOf(':') + 1));
}
