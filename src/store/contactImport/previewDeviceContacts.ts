import type { ImportedContacts } from '../../domain/contactImport/importedContact';
import { normalizeContact } from '../../domain/contactImport/normalizeContact';
import { formatCount } from '../../domain/formatting/formatCount';
import { createPhaseRunner, scaleProgress } from '../../domain/tasks/taskPhases';
import type { TaskOptions } from '../../domain/tasks/taskRunner';
import type { Store } from '../store';
import { createImportPreview, type ImportPreview, READ_FRACTION } from './importPreview';

const LIST_FRACTION = 0.7;

/** Reads the phone's address book, to which the user must have granted access. */
export async function previewDeviceContacts(
  store: Store,
  options: TaskOptions = {},
): Promise<ImportPreview> {
  const list = await store.services.deviceContacts.listContacts(
    scaleProgress(options, 0, LIST_FRACTION),
  );
  const runner = createPhaseRunner(options, LIST_FRACTION, READ_FRACTION);
  const imported: ImportedContacts = { contacts: [], issues: [] };
  if (list.unreadableCount > 0) {
    const subject = formatCount(list.unreadableCount, 'contact');
    imported.issues.push({ subject, reason: 'Skipped: the phone couldn’t read the details' });
  }

  for (const [index, deviceContact] of list.contacts.entries()) {
    const { id, note, groupNames, photoUri, ...fields } = deviceContact;
    const photo = photoUri === null ? null : { uri: photoUri };
    const draft = { ...fields, sourceId: id, notes: note, circleNames: groupNames, photo };
    const { contact, issues } = normalizeContact(draft, `Contact ${index + 1}`, store.state.today);
    if (contact) imported.contacts.push(contact);
    imported.issues.push(...issues);
    if (runner.isYieldDue()) await runner.yieldNow(index / list.contacts.length);
  }
  return createImportPreview(store, imported, options);
}
