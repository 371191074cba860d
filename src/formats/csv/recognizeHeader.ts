import type { CsvField } from '../../domain/contactImport/csvColumn';
import { foldText } from '../../domain/text/foldText';

/** Whole headers, as `toHeaderKey` writes them. */
const KEYS_BY_FIELD: Partial<Record<CsvField, string>> = {
  name: 'name names fullname displayname contactname anzeigename vollstandigername nom nomcomplet nomaafficher nombre nombrecompleto nome nomecompleto nomevisualizzato naam namn navn imieinazwisko lastfirst lastnamefirstname firstlast firstandlastname yourname имя фио 姓名 氏名 名前',
  firstName: 'firstname givenname first forename vorname prenom voornaam fornamn fornavn imie',
  middleName:
    'middlename additionalname middle weiterevornamen deuxiemeprenom segundonombre secondonome middelstenaam tussenvoegsel отчество',
  lastName:
    'lastname familyname surname last nachname familienname nomdefamille apellido apellidos cognome sobrenome achternaam efternamn efternavn etternavn nazwisko фамилия',
  nickname: 'nickname spitzname surnom apodo soprannome bijnaam',
  company:
    'company companyname organization organisation organizationname firma unternehmen societe organizacion empresa societa bedrijf',
  birthday:
    'birthday birthdays birthdate dateofbirth dob bday born geburtstag geburtsdatum datedenaissance anniversaire cumpleanos fechadenacimiento datadinascita compleanno aniversario verjaardag geboortedatum geb gebdatum geboren naissance datadenascimento fodelsedag fodselsdag urodziny dataurodzenia деньрождения датарождения 生日 誕生日 生年月日',
  birthDay: 'dayofbirth birthdayday',
  birthMonth: 'birthmonth birthdaymonth monthofbirth month geburtsmonat monat mois mes',
  birthYear: 'birthyear birthdayyear yearofbirth geburtsjahr anneedenaissance',
  isYearKnown: 'yearmatter',
  yearlyDate:
    'anniversary weddinganniversary weddingday nameday jahrestag hochzeitstag namenstag anniversairedemariageoufete anniversario',
  circles:
    'circle circles group groups groupmembership labels tag tags category categories kategorie kategorien gruppe gruppen categorias categorie categorieen',
  notes:
    'note notes comment comments remarks description notiz notizen bemerkung bemerkungen notas remarques notities заметки 备注',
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
  // Outlook's address type and display name, in its other languages.
  [/\b(?:tipo|mailtype?|nom|nombre|nome)\b|naam\b|anzeigename|boite postale|buzon/, null],
  // Another person's details, or a record of sent mail.
  [/\b(?:spouse|partner|wife|husband|emergency|last|sent)\b/, null],
  [
    /\be ?mail|^mail\b|courriel|correo|adresse de (?:messagerie|courrier)|adresse electronique|posta elettronica|e post|почта|邮箱/,
    'email',
  ],
  [
    /phone|telefo|mobil|handy|telecopie|\b(?:cell|cellulare|celular|tel|fax|pager|movil|portable|whatsapp)\b|телефон|电话|電話|手机/,
    'phone',
  ],
  [
    /\b(?:city|town|ort|wohnort|stadt|ville|ciudad|citta|cidade|plaats|woonplaats|miasto)\b|город|城市/,
    'city',
  ],
  [/\b(?:country|land|pays|pais|paese|nazione|kraj)\b|страна|国家/, 'country'],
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
/** Anything but a digit or a Latin, Cyrillic, Japanese or Chinese letter. */
const SEPARATOR_PATTERN = /[^a-z\d\u0400-\u04ff\u3040-\u9fff]+/g;

function toWords(header: string): string {
  return foldText(header).replace(SEPARATOR_PATTERN, ' ').trim();
}

/** "Date of birth (DD/MM)" and "date_of_birth" both become "dateofbirth". */
export function toHeaderKey(header: string): string {
  return toWords(header.slice(0, MAX_HEADER_LENGTH).replace(PARENTHESES_PATTERN, '')).replaceAll(
    ' ',
    '',
  );
}

/** Recognises one header alone. `recognizeColumns` settles those that depend on other headers. */
export function recognizeHeader(header: string): CsvField | null {
  // An email address in a data row would otherwise match by one of its words.
  if (header.length > MAX_HEADER_LENGTH || header.includes('@')) return null;
  const field = FIELDS_BY_KEY.get(toHeaderKey(header));
  if (field) return field;

  const words = toWords(header);
  const [, kind, part] = NUMBERED_HEADER_PATTERN.exec(words) ?? [];
  if (kind === undefined) {
    return FIELDS_BY_WORD.find(([pattern]) => pattern.test(words))?.[1] ?? null;
  }
  if (part === 'label' || part === 'type') return LABELED_KINDS.includes(kind) ? 'label' : null;
  return NUMBERED_FIELDS.get(`${kind} ${part}`) ?? null;
}
