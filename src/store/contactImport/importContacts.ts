import type { ImportIssue } from '../../domain/contactImport/importedContact';
import {
  applyImport,
  type ImportCounts,
  type ImportInput,
  type ImportResult,
} from '../../domain/contactMatching/applyImport';
import type { ImportBatch } from '../../domain/contactMatching/importBatch';
import type { ImportEntry } from '../../domain/contactMatching/importEntry';
import type { DataChange } from '../../domain/data/revertChange';
import { createPhaseRunner } from '../../domain/tasks/taskPhases';
import type { TaskOptions, TaskRunner } from '../../domain/tasks/taskRunner';
import { deleteUnusedFiles } from '../files/deleteUnusedFiles';
import { applyChange, getTimestamp } from '../changes';
import { flushWrites } from '../persistence/flushWrites';
import { listPhotoNames } from '../photos/listPhotoNames';
import { getPhotoLocation } from '../photos/savePhoto';
import { createSnapshot } from '../snapshots/createSnapshot';
import type { Store } from '../store';
import { saveImportedPhoto } from './saveImportedPhoto';

/** The fraction of the progress that saving the photos takes. */
const PHOTO_FRACTION = 0.8;
const UNSAVED_PHOTO_REASON = 'The photo was left out: it couldn’t be opened or saved';

export interface ImportSummary extends ImportCounts {
  photoCount: number;
  issues: ImportIssue[];
  /** `undoChange` reverts the whole import with it. */
  change: DataChange;
}

/** Applies `entries` as one change. A rejection, such as a cancellation, changes nothing. */
export async function importContacts(
  store: Store,
  entries: readonly ImportEntry[],
  batch: ImportBatch,
  options: TaskOptions = {},
): Promise<ImportSummary> {
  const photoNamesByEntryId = new Map<string, string>();
  try {
    const photoRunner = createPhaseRunner(options, 0, PHOTO_FRACTION);
    const photoIssues = await savePhotos(store, entries, photoNamesByEntryId, photoRunner);
    await createSnapshot(store, 'beforeImport');

    const createId = (): string => store.services.idGenerator.createId();
    const input = { entries, batch, photoNamesByEntryId, now: getTimestamp(store), createId };
    const runner = createPhaseRunner(options, PHOTO_FRACTION, 1);
    const { counts, issues, change } = await commitImport(store, input, runner);
    // A failed write leaves the change in memory, where the usual retry applies.
    await flushWrites(store);
    return {
      ...counts,
      photoCount: photoNamesByEntryId.size,
      issues: [...photoIssues, ...issues],
      change,
    };
  } finally {
    const usedNames = new Set(listPhotoNames(store.state.data));
    const unusedNames = [...photoNamesByEntryId.values()].filter((name) => !usedNames.has(name));
    await deleteUnusedFiles(store, unusedNames.map(getPhotoLocation));
  }
}

/** Adds each file to `photoNamesByEntryId` at once, so that a cancellation can delete it. */
async function savePhotos(
  store: Store,
  entries: readonly ImportEntry[],
  photoNamesByEntryId: Map<string, string>,
  runner: TaskRunner,
): Promise<ImportIssue[]> {
  const issues: ImportIssue[] = [];
  for (const [index, { id, cards, match }] of entries.entries()) {
    const photo = cards.find((card) => card.photo !== null)?.photo;
    if (!photo || match?.person.photoUri) continue;
    const fileName = await saveImportedPhoto(store, photo);
    if (fileName === null) issues.push({ subject: cards[0].name, reason: UNSAVED_PHOTO_REASON });
    else photoNamesByEntryId.set(id, fileName);
    if (runner.isYieldDue()) await runner.yieldNow(index / entries.length);
  }
  await runner.yieldNow(1);
  return issues;
}

async function commitImport(
  store: Store,
  input: ImportInput,
  runner: TaskRunner,
): Promise<ImportResult & { change: DataChange }> {
  const { data } = store.state;
  const result = await applyImport(data, input, runner);
  // The last point at which a cancellation takes effect.
  await runner.yieldNow(1);
  // A toast's Undo can change the data while the task yields.
  if (store.state.data !== data) return commitImport(store, input, runner);
  return { ...result, change: applyChange(store, result.data) };
}
