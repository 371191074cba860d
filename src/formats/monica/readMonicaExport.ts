import type { ImportIssue } from '../../domain/contactImport/importedContact';
import { addToGroup } from '../../domain/data/addToGroup';
import { capitalize } from '../contacts/capitalize';
import {
  checkContactCount,
  type DraftList,
  listUnsupportedDetailIssues,
  type PositionedDraft,
  type ReadContext,
} from '../contacts/draftList';
import type { TextSource } from '../contacts/textSource';
import {
  getProperties,
  type JsonObject,
  listCollection,
  listCollectionValues,
  toObject,
  toText,
} from './monicaRecord';
import { parseMonicaAccount } from './parseMonicaAccount';
import { getContactName, readMonicaContact } from './readMonicaContact';

/** Reads the JSON export of Monica 4, with each contact's history. */
export async function readMonicaExport(
  source: TextSource,
  context: ReadContext,
): Promise<DraftList> {
  const account = await parseMonicaAccount(source, context);
  checkContactCount(account.contacts.length);
  const namesByUuid = new Map(
    account.contacts.map((contact) => {
      const { uuid, properties } = toObject(contact);
      return [uuid, getContactName(toObject(properties))];
    }),
  );
  const relationshipLinesByUuid = groupRelationshipLines(account.relationships, namesByUuid);

  const drafts: PositionedDraft[] = [];
  const issues: ImportIssue[] = [];
  const unsupportedDetailNames = new Set<string>();
  for (const [index, contact] of account.contacts.entries()) {
    const position = `Contact ${index + 1}`;
    const draft = readMonicaContact(contact, { account, namesByUuid, relationshipLinesByUuid });
    if (draft.sourceId === account.ownerContactId) {
      issues.push({
        subject: draft.name || position,
        reason: 'Skipped: this is your own profile in Monica',
      });
    } else {
      drafts.push({ position, draft });
      listUnsupportedDetails(contact).forEach((name) => unsupportedDetailNames.add(name));
    }
    if (context.runner.isYieldDue()) await context.runner.yieldNow();
  }
  return { drafts, issues: [...issues, ...listUnsupportedDetailIssues(unsupportedDetailNames)] };
}

function groupRelationshipLines(
  relationships: readonly JsonObject[],
  namesByUuid: ReadonlyMap<unknown, string>,
): Map<unknown, string[]> {
  const linesByUuid = new Map<unknown, string[]>();
  for (const { type, contact_is, of_contact } of relationships) {
    const relativeName = namesByUuid.get(of_contact);
    if (!relativeName) continue;
    const label = capitalize(toText(type).replaceAll('_', ' ')) || 'Related';
    addToGroup(linesByUuid, contact_is, `${label}: ${relativeName}`);
  }
  return linesByUuid;
}

function listUnsupportedDetails(contact: unknown): string[] {
  const avatarId = toObject(getProperties(contact).avatar).avatar_photo;
  const presenceByName = {
    'street addresses': listCollection(contact, 'address').some(({ street }) => street),
    debts: listCollectionValues(contact, 'debt').length > 0,
    documents: listCollectionValues(contact, 'document').length > 0,
    'extra photos': listCollectionValues(contact, 'photo').some((uuid) => uuid !== avatarId),
    'details of gift ideas': listCollection(contact, 'gift').some(
      ({ status, comment, url, amount }) => status === 'idea' && (comment || url || amount),
    ),
    'descriptions of tasks and reminders': [
      ...listCollection(contact, 'task'),
      ...listCollection(contact, 'reminder'),
    ].some(({ description, completed }) => description && !completed),
  };
  return Object.entries(presenceByName).flatMap(([name, isPresent]) => (isPresent ? name : []));
}
