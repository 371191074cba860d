import type { ContactDraft } from '../../domain/contactImport/contactDraft';
import {
  MAX_CONTACTS_PER_FILE,
  TOO_MANY_CONTACTS_MESSAGE,
} from '../../domain/contactImport/contactFileLimits';
import type { ImportedContacts, ImportIssue } from '../../domain/contactImport/importedContact';
import { normalizeContact } from '../../domain/contactImport/normalizeContact';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { TaskRunner } from '../../domain/tasks/taskRunner';
import { ContactFileError } from './contactFileError';

/** The fraction of the progress that reading the records takes. Normalising takes the rest. */
export const FILE_READ_FRACTION = 0.8;

export interface ReadContext {
  today: CalendarDate;
  runner: TaskRunner;
}

export interface PositionedDraft {
  /** Where the record is in the file, such as "Row 12". */
  position: string;
  draft: ContactDraft;
}

/** What a format's reader finds in a file. */
export interface DraftList {
  drafts: PositionedDraft[];
  /** Issues that belong to no draft. */
  issues: ImportIssue[];
}

export function checkContactCount(count: number): void {
  if (count > MAX_CONTACTS_PER_FILE) throw new ContactFileError(TOO_MANY_CONTACTS_MESSAGE);
}

/** One issue for the whole file, which names the kinds of detail that have no field in Keeper. */
export function listUnsupportedDetailIssues(detailNames: ReadonlySet<string>): ImportIssue[] {
  if (detailNames.size === 0) return [];
  const reason = `Keeper has no field for these, so they were left out: ${[...detailNames].join(', ')}`;
  return [{ subject: 'Other details', reason }];
}

export async function normalizeDraftList(
  { drafts, issues: fileIssues }: DraftList,
  { today, runner }: ReadContext,
): Promise<ImportedContacts> {
  const result: ImportedContacts = { contacts: [], issues: [] };
  let completedCount = 0;
  for (const { draft, position } of drafts) {
    const { contact, issues } = normalizeContact(draft, position, today);
    if (contact) result.contacts.push(contact);
    for (const issue of issues) result.issues.push(issue);
    completedCount += 1;
    if (runner.isYieldDue()) {
      const fraction = completedCount / drafts.length;
      await runner.yieldNow(FILE_READ_FRACTION + (1 - FILE_READ_FRACTION) * fraction);
    }
  }
  return { contacts: result.contacts, issues: result.issues.concat(fileIssues) };
}
