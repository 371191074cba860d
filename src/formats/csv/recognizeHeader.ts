import type { CsvField } from '../../domain/contactImport/csvColumn';
import { foldText } from '../../domain/text/foldText';

/** Whole headers, as `toHeaderKey` writes them. */
const KEYS_BY_FIELD: Partial<Record<CsvField, string>> = {
  name: 'name names fullname displayname contactname anzeigename vollstandigername nom nomcomplet nombre nombrecompleto nome naam',
  firstName: 'firstname givenname first forename vorname prenom voornaam',
  middleName: 'middlename additionalname middle weiterevornamen',
  lastName:
    'lastname familyname surname last nachname familienname nomdefamille apellido apellidos cognome sobrenome achternaam',
  nickname: 'nickname nick spitzname surnom apodo',
  company: 'company companyname organization organisation organizationname firma unternehmen',
  birthday:
    'birthday birthdays birthdate dateofbirth dob bday born geburtstag geburtsdatum datedenaissance anniversaire cumpleanos fechadenacimiento datadinascita compleanno aniversario verjaardag geboortedatum',
  birthDay: 'dayofbirth',
  birthMonth: 'birthmonth monthofbirth month geburtsmonat monat',
  birthYear: 'birthyear yearofbirth geburtsjahr',
  isYearKnown: 'yearmatter',
  yearlyDate: 'anniversary weddinganniversary weddingday nameday jahrestag hochzeitstag namenstag',
  circles:
    'circle circles group groups groupmembership labels tag tags category categories kategorie kategorien gruppe gruppen',
  notes:
    'note notes comment comments remarks description notiz notizen bemerkung bemerkungen notas',
  howMet: 'howwemet howmet',
  interests: 'interests hobby hobbies interessen',
  giftIdeas: 'giftidea giftideas geschenkideen',
  contactIntervalDays: 'contactinterval contactintervalindays',
  lastContactAt: 'lasttalked lastcontact lastcontacted letzterkontakt',
  isArchived: 'archived',
  isDeceased: 'hasdied deceased',
  sourceId: 'keeperid',
};

const FIELDS_BY_KEY = new Map(
  Object.entries(KEYS_BY_FIELD).flatMap(([field, keys]) =>
    keys.split(' ').map((key) => [key, field as CsvField] as const),
  ),
);

/** Words anywhere in a folded header. The first match decides, and `null` excludes the header. */
const FIELDS_BY_WORD: [pattern: RegExp, field: CsvField | null][] = [
  [
    /^(?:their |next )?(?:birthday|birth date|date of birth|dob)(?: date| dd| mm| yyyy)*$/,
    'birthday',
  ],
  [/phonetic|\b(?:type?|name|code|birth|format|status|opt|verified|extension)\b|geburts/, null],
  [/\be ?mail|^mail\b|courriel|correo/, 'email'],
  [/phone|telefon|mobil|\b(?:cell|tel|fax|pager|handy|movil|portable|whatsapp)\b/, 'phone'],
  [/\b(?:city|town|ort|wohnort|stadt|ville|ciudad|citta|cidade|woonplaats)\b/, 'city'],
  [/\b(?:country|land|pays|pais|paese)\b/, 'country'],
];

/** Google's numbered columns, such as "Phone 1 - Value". Keeper's own export adds two kinds. */
const NUMBERED_HEADER_PATTERN = /^([a-z ]+?) \d+ (label|type|value|city|country|name)$/;
const NUMBERED_FIELDS = new Map<string, CsvField>([
  ['phone value', 'phone'],
  ['e mail value', 'email'],
  ['email value', 'email'],
  ['address city', 'city'],
  ['address country', 'country'],
  ['event value', 'yearlyDate'],
  ['one off date value', 'oneOffDate'],
  ['size value', 'size'],
  ['organization name', 'company'],
]);
const LABELED_KINDS = ['phone', 'e mail', 'email', 'address', 'event', 'one off date', 'size'];

const MAX_HEADER_LENGTH = 60;
const PARENTHESES_PATTERN = /\([^)]*\)/g;
const SEPARATOR_PATTERN = /[^a-z\d]+/g;

function toWords(header: string): string {
  return foldText(header).replace(SEPARATOR_PATTERN, ' ').trim();
}

/** "Date of birth (DD/MM)" and "date_of_birth" both become "dateofbirth". */
export function toHeaderKey(header: string): string {
  return toWords(header.replace(PARENTHESES_PATTERN, '')).replaceAll(' ', '');
}

/** Recognises one header alone. `recognizeColumns` settles those that depend on other headers. */
export function recognizeHeader(header: string): CsvField | null {
  // An email address in a data row would otherwise match by one of its words.
  if (header.length > MAX_HEADER_LENGTH || header.includes('@')) return null;
  const field = FIELDS_BY_KEY.get(toHeaderKey(header));
  if (field) return field;

  const words = toWords(header);
  const [, kind, part] = NUMBERED_HEADER_PATTERN.exec(words) ?? [];
  if (kind === undefined)
    return FIELDS_BY_WORD.find(([pattern]) => pattern.test(words))?.[1] ?? null;
  if (part === 'label' || part === 'type') return LABELED_KINDS.includes(kind) ? 'label' : null;
  return NUMBERED_FIELDS.get(`${kind} ${part}`) ?? null;
}
