import type { ImportedContacts, ImportIssue } from '../../domain/contactImport/importedContact';
import type { ImportEntry } from '../../domain/contactMatching/importEntry';
import { matchContacts } from '../../domain/contactMatching/matchContacts';
import { scaleProgress } from '../../domain/tasks/taskPhases';
import type { TaskOptions } from '../../domain/tasks/taskRunner';
import type { Store } from '../store';

/** The fraction of the progress that reading the source takes. Matching takes the rest. */
export const READ_FRACTION = 0.8;

export interface ImportPreview {
  entries: ImportEntry[];
  /** What reading the source skipped or shortened. */
  issues: ImportIssue[];
}

export async function createImportPreview(
  store: Store,
  { contacts, issues }: ImportedContacts,
  options: TaskOptions,
): Promise<ImportPreview> {
  const people = store.state.data.people.values();
  const entries = await matchContacts(contacts, people, scaleProgress(options, READ_FRACTION, 1));
  return { entries, issues };
}

/** Returns the preview's issues, without those about people who are not in `selectedEntries`. */
export function listPreviewIssues(
  { entries, issues }: ImportPreview,
  selectedEntries: readonly ImportEntry[],
): ImportIssue[] {
  const listNames = (entry: ImportEntry): string[] => entry.cards.map(({ name }) => name);
  const allNames = new Set(entries.flatMap(listNames));
  const selectedNames = new Set(selectedEntries.flatMap(listNames));
  return issues.filter(({ subject }) => selectedNames.has(subject) || !allNames.has(subject));
}
