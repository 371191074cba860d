import { JSONParser, TokenType } from '@streamparser/json';

import { BACKUP_FORMAT } from '../backup/backupFormat';
import { ContactFileError, UNSUPPORTED_FILE_MESSAGE } from '../contacts/contactFileError';
import { FILE_READ_FRACTION, type ReadContext } from '../contacts/draftList';
import type { TextSource } from '../contacts/textSource';
import {
  getProperties,
  indexByUuid,
  type JsonObject,
  toArray,
  toObject,
  toText,
} from './monicaRecord';

/** The parts of an export that the import reads. The maps are keyed by uuid. */
export interface MonicaAccount {
  contacts: unknown[];
  ownerContactId: unknown;
  relationships: JsonObject[];
  activities: Map<unknown, JsonObject>;
  photos: Map<unknown, JsonObject>;
  contactFieldTypes: Map<unknown, JsonObject>;
  lifeEventTypes: Map<unknown, JsonObject>;
}

interface Collection {
  type?: string;
  records: unknown[];
}

const SUPPORTED_VERSION_PATTERN = /^1\.0/;
const MAX_NESTING_DEPTH = 64;
/** Small enough to parse within one time slice on an engine without a JIT compiler. */
const PARSE_BYTE_COUNT = 4 * 1024;
const USED_COLLECTION_TYPES = ['user', 'contact', 'relationship', 'activity', 'photo'];
const PATHS = [
  '$.format',
  '$.version',
  '$.account.uuid',
  '$.account.instance',
  '$.account.data.*.type',
  '$.account.data.*.values.*',
];

/** Streams the export, so that documents, logs and the journal are discarded as they are read. */
export async function parseMonicaAccount(
  source: TextSource,
  { runner }: ReadContext,
): Promise<MonicaAccount> {
  const header: Partial<Record<string, unknown>> = {};
  const collectionsByIndex = new Map<unknown, Collection>();
  const parser = createDepthLimitedParser();
  parser.onValue = ({ key, value, stack }) => {
    // The stack holds the keys of the root, `account`, `data`, and the collection's index.
    const collectionIndex = stack[3]?.key;
    if (collectionIndex === undefined) {
      header[String(key)] = value;
      checkPartialHeader(header);
      return;
    }
    const collection = collectionsByIndex.get(collectionIndex) ?? { records: [] };
    collectionsByIndex.set(collectionIndex, collection);
    if (key === 'type') collection.type = toText(value);
    else if (!collection.type || USED_COLLECTION_TYPES.includes(collection.type)) {
      collection.records.push(value);
    }
  };

  for (let text = await source.read(); text !== null; text = await source.read()) {
    const bytes = new TextEncoder().encode(text);
    for (let offset = 0; offset < bytes.length; offset += PARSE_BYTE_COUNT) {
      try {
        parser.write(bytes.subarray(offset, offset + PARSE_BYTE_COUNT));
      } catch (error) {
        // The parser's own message can quote the file, which may hold a two-factor key.
        throw error instanceof ContactFileError ? error : createDamagedFileError(header);
      }
      if (runner.isYieldDue()) await runner.yieldNow(source.getProgress() * FILE_READ_FRACTION);
    }
  }
  if (!parser.isEnded) throw createDamagedFileError(header);
  if (!isMonicaHeader(header)) throw new ContactFileError(UNSUPPORTED_FILE_MESSAGE);
  return createAccount([...collectionsByIndex.values()], toObject(header.instance));
}

/** The parser's stack grows with each level, so unbounded nesting would exhaust the memory. */
function createDepthLimitedParser(): JSONParser {
  const parser = new JSONParser({ paths: PATHS, keepStack: false });
  let depth = 0;
  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > MAX_NESTING_DEPTH) throw new ContactFileError(UNSUPPORTED_FILE_MESSAGE);
  };
  return parser;
}

/** `uuid` is the account's. It tells an export from other JSON that has a `version`. */
function isMonicaHeader({ version, uuid }: JsonObject): boolean {
  return typeof version === 'string' && (version.includes('-preview') || uuid !== undefined);
}

function checkPartialHeader(header: JsonObject): void {
  if (header.format === BACKUP_FORMAT) {
    throw new ContactFileError(
      'This is a Keeper backup. To restore it, use “Import backup” in Settings.',
    );
  }
  const version = toText(header.version);
  if (isMonicaHeader(header) && !SUPPORTED_VERSION_PATTERN.test(version)) {
    throw new ContactFileError(
      `This Monica export has version ${version.slice(0, 40)}, which Keeper can’t read. Export your contacts from Monica as vCard instead.`,
    );
  }
}

function createDamagedFileError(header: JsonObject): ContactFileError {
  return new ContactFileError(
    isMonicaHeader(header)
      ? 'This Monica export is damaged or incomplete. Download it from Monica again.'
      : UNSUPPORTED_FILE_MESSAGE,
  );
}

function createAccount(collections: readonly Collection[], instance: JsonObject): MonicaAccount {
  const listRecords = (type: string): unknown[] =>
    collections.flatMap((collection) => (collection.type === type ? collection.records : []));
  return {
    contacts: listRecords('contact'),
    ownerContactId: getProperties(listRecords('user')[0]).me_contact,
    relationships: listRecords('relationship').map(getProperties),
    activities: indexByUuid(listRecords('activity')),
    photos: indexByUuid(listRecords('photo')),
    contactFieldTypes: indexByUuid(toArray(instance.contact_field_types)),
    lifeEventTypes: indexByUuid(toArray(instance.life_event_types)),
  };
}
