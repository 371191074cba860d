import type { DraftDate } from '../../domain/contactImport/contactDraft';
import { quoteValue } from '../../domain/contactImport/valueLimiter';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { CollectedDraft } from '../contacts/collectedDraft';
import { KEEPER_PRODUCT_ID } from '../contacts/contactSerializer';
import { joinNameParts } from '../contacts/joinNameParts';
import { readDate } from '../contacts/readDate';
import { readEmbeddedPhoto } from '../contacts/readEmbeddedPhoto';
import { getPropertyLabel } from './getPropertyLabel';
import type { VCardProperty } from './parseProperty';

/** What the properties of one card add up to. */
export interface Card {
  draft: CollectedDraft;
  structuredName: string;
  isGroup: boolean;
  /** The UIDs of a group's members. */
  memberIds: string[];
  labelsByGroup: Map<string, string>;
  /** Shared by all cards of a file. */
  unsupportedDetailNames: Set<string>;
  today: CalendarDate;
}

type PropertyReader = (property: VCardProperty, card: Card) => void;

const UUID_PREFIX_PATTERN = /^urn:uuid:/i;
const URI_SCHEME_PATTERN = /^(?:tel|mailto):/i;
/** A comma separates several names in one component of N. */
const NAME_SEPARATOR_PATTERN = /, ?/g;
const ANDROID_EVENT_LABELS: Partial<Record<string, string>> = { 1: 'Anniversary', 3: 'Birthday' };

function readCardDate(text: string, label: string, card: Card): DraftDate | null {
  return readDate(text, { label, latestDate: card.today }, card.draft.warnings);
}

function readDateProperty(property: VCardProperty, label: string, card: Card): DraftDate | null {
  const date = readCardDate(property.value, label, card);
  const omittedYear = Number(property.parameters['x-apple-omit-year']);
  return date && date.year === omittedYear ? { ...date, year: null } : date;
}

function addDate(property: VCardProperty, defaultLabel: string, card: Card): void {
  const label = getPropertyLabel(property, card.labelsByGroup) || defaultLabel;
  const date = readDateProperty(property, label, card);
  const yearly = property.parameters['x-keeper-repeat'] !== 'never';
  if (date) card.draft.dates.push({ label, date, yearly });
}

const readAnniversary: PropertyReader = (property, card) => addDate(property, 'Anniversary', card);

const readKind: PropertyReader = ({ value }, card) => {
  card.isGroup = value.trim().toLowerCase() === 'group';
};

const readMember: PropertyReader = ({ value }, card) => {
  card.memberIds.push(value.trim().replace(UUID_PREFIX_PATTERN, ''));
};

const readCategories: PropertyReader = ({ values }, { draft }) => {
  for (const value of values) draft.circleNames.push(value);
};

function createLabeledValueReader(listName: 'phones' | 'emails'): PropertyReader {
  return (property, { draft, labelsByGroup }) => {
    draft[listName].push({
      label: getPropertyLabel(property, labelsByGroup),
      value: property.value.replace(URI_SCHEME_PATTERN, ''),
    });
  };
}

/** Android writes nicknames and events as rows of its contacts database. */
const readAndroidRow: PropertyReader = (
  { values: [kind, value = '', type = '', customLabel] },
  card,
) => {
  const { draft } = card;
  if (kind === 'vnd.android.cursor.item/nickname') draft.nickname ||= value;
  if (kind !== 'vnd.android.cursor.item/contact_event') return;
  const label = ANDROID_EVENT_LABELS[type] ?? (customLabel || 'Important date');
  const date = readCardDate(value, label, card);
  if (label === 'Birthday') draft.birthday ??= date;
  else if (date) draft.dates.push({ label, date });
};

const READERS: Record<string, PropertyReader> = {
  fn: ({ value }, { draft }) => {
    const name = value.trim();
    draft.name ||= name;
    if (name && name !== draft.name) {
      draft.warnings.push(`The card’s other name ${quoteValue(name)} was left out`);
    }
  },
  n: ({ values: [familyName, givenName, middleName] }, card) => {
    card.structuredName ||= joinNameParts([givenName, middleName, familyName]).replace(
      NAME_SEPARATOR_PATTERN,
      ' ',
    );
  },
  org: ({ value }, { draft }) => {
    draft.company ||= value.trim();
  },
  nickname: ({ values }, { draft }) => {
    draft.nickname ||= values
      .map((value) => value.trim())
      .filter(Boolean)
      .join(', ');
  },
  uid: ({ value }, { draft }) => {
    draft.sourceId = value.trim().replace(UUID_PREFIX_PATTERN, '');
  },
  prodid: ({ value }, { draft }) => {
    draft.isKeeperExport = value === KEEPER_PRODUCT_ID;
  },
  tel: createLabeledValueReader('phones'),
  email: createLabeledValueReader('emails'),
  adr: (property, { draft, labelsByGroup, unsupportedDetailNames }) => {
    const { values } = property;
    if (values[1] || values[2]) unsupportedDetailNames.add('street addresses');
    const label = getPropertyLabel(property, labelsByGroup);
    draft.addresses.push({ label, city: values[3] ?? null, country: values[6] ?? null });
  },
  note: ({ value }, { draft }) => {
    if (!draft.notes) draft.notes = value;
    else if (draft.notes !== value) draft.notes += `\n\n${value}`;
  },
  photo: ({ value }, { draft }) => {
    draft.photo ??= readEmbeddedPhoto(value, draft.warnings);
  },
  bday: (property, card) => {
    card.draft.birthday ??= readDateProperty(property, 'The birthday', card);
  },
  anniversary: readAnniversary,
  'x-anniversary': readAnniversary,
  'x-ms-anniversary': readAnniversary,
  'x-evolution-anniversary': readAnniversary,
  'x-kaddressbook-x-anniversary': readAnniversary,
  'x-abdate': (property, card) => addDate(property, 'Important date', card),
  deathdate: (property, card) => {
    card.draft.isDeceased ||= property.value.trim() !== '';
    addDate(property, 'Day of death', card);
  },
  'x-android-custom': readAndroidRow,
  categories: readCategories,
  'x-group-membership': readCategories,
  kind: readKind,
  'x-addressbookserver-kind': readKind,
  member: readMember,
  'x-addressbookserver-member': readMember,
  'x-keeper-how-met': ({ value }, { draft }) => {
    draft.howMet = value;
  },
  'x-keeper-interest': ({ value }, { draft }) => draft.interests.push(value),
  'x-keeper-gift-idea': ({ value }, { draft }) => draft.giftIdeas.push(value),
  'x-keeper-size': ({ values: [label = '', value = ''] }, { draft }) =>
    draft.sizes.push({ label, value }),
  'x-keeper-interval-days': ({ value }, { draft }) => {
    draft.contactIntervalDays = Number(value);
  },
  'x-keeper-last-contact': (property, card) => {
    card.draft.lastContactAt = readDateProperty(property, 'Last talked', card);
  },
  'x-keeper-archived': ({ value }, { draft }) => {
    draft.isArchived = value === 'TRUE';
  },
  'x-keeper-deceased': ({ value }, { draft }) => {
    draft.isDeceased = value === 'TRUE';
  },
};

/** Keyed by property name in lower case. */
export const PROPERTY_READERS: ReadonlyMap<string, PropertyReader> = new Map(
  Object.entries(READERS),
);
