import { buildImportedContact, buildValues } from '../../../test/fixtures/importedContacts';
import { buildPerson } from '../../../test/fixtures/records';
import type { ContactDraft } from '../contactImport/contactDraft';
import type { Person } from '../people/person';
import { TaskCancelledError } from '../tasks/taskRunner';
import { matchContacts } from './matchContacts';

const emails = buildValues('smiths@example.com');
const phones = buildValues('+44 20 7946 0001');
const MARCH_14 = { year: 1990, month: 3, day: 14 };
const APRIL_2 = { year: 1988, month: 4, day: 2 };
const BORN_MARCH_14 = { birthYear: 1990, birthMonth: 3, birthDay: 14 };

function matchDrafts(drafts: ContactDraft[], people: Partial<Person>[] = []) {
  return matchContacts(drafts.map(buildImportedContact), people.map(buildPerson));
}

async function getMatchKey(draft: ContactDraft, person: Partial<Person>) {
  const [entry] = await matchDrafts([draft], [person]);
  return entry.match?.key ?? null;
}

describe('a card matches an existing person', () => {
  test.each<[string, ContactDraft, Partial<Person>, string]>([
    [
      'by source id after a rename',
      { sourceId: 'uid-a' },
      { name: 'Mum', sourceIds: ['uid-a'] },
      'sourceId',
    ],
    [
      'by the id in Keeper’s own export',
      { sourceId: 'own-id' },
      { id: 'own-id', name: 'Mum' },
      'sourceId',
    ],
    [
      'by email in another letter case',
      { emails: buildValues('Smiths@Example.com') },
      { emails },
      'email',
    ],
    ['by email after a change of surname', { name: 'Mara Jones', emails }, { emails }, 'email'],
    ['by email when it has no name', { name: null, emails }, { emails }, 'email'],
    [
      'by phone without the country code',
      { phones: buildValues('020 7946 0001') },
      { phones },
      'phone',
    ],
    ['by phone with an initial for the surname', { name: 'Mara T.', phones }, { phones }, 'phone'],
    [
      'by phone under the nickname',
      { name: 'Mimi Test', phones },
      { nickname: 'Mimi', phones },
      'phone',
    ],
    ['by name across case and accents', { name: 'MÁRA  test', phones }, { emails }, 'name'],
    [
      'by name when only the birth year is unknown',
      { birthday: { ...MARCH_14, year: null } },
      BORN_MARCH_14,
      'name',
    ],
  ])('%s', async (_title, draft, person, expectedKey) => {
    expect(await getMatchKey(draft, person)).toBe(expectedKey);
  });
});

describe('a card does not match', () => {
  test.each<[string, ContactDraft, Partial<Person>]>([
    ['a partner with the same landline', { name: 'Ben Test', phones }, { phones }],
    ['a partner with the same email', { name: 'Ben Test', emails }, { emails }],
    [
      'a partner with the same title and email',
      { name: 'Dr Ben Test', emails },
      { name: 'Dr Mara Test', emails },
    ],
    [
      'a partner when the surname comes first',
      { name: 'Test, Ben', emails },
      { name: 'Test, Mara', emails },
    ],
    ['a parent with the same name and landline', { name: 'Mara Test Jr', phones }, { phones }],
    [
      'a namesake with another birthday',
      { birthday: APRIL_2, phones },
      { ...BORN_MARCH_14, phones },
    ],
    [
      'a namesake with another phone number',
      { phones: buildValues('+44 20 7947 0001') },
      { phones },
    ],
    ['a namesake with another email', { emails: buildValues('mara@example.net') }, { emails }],
    [
      'a namesake in another city',
      { addresses: [{ label: '', city: 'Oslo', country: null }] },
      { city: 'Lyon' },
    ],
    [
      'the holder of the same row number in another file',
      { sourceId: '7' },
      { name: 'Ben', sourceIds: ['7'] },
    ],
  ])('%s', async (_title, draft, person) => {
    expect(await getMatchKey(draft, person)).toBeNull();
  });
});

test('a card that fits two namesakes matches neither', async () => {
  const [entry] = await matchDrafts([{}], [{ city: 'Lyon' }, { city: 'Oslo' }]);
  expect(entry.match).toBeNull();
});

test('two conflicting cards that fit one person both stay new', async () => {
  const entries = await matchDrafts([{ birthday: MARCH_14 }, { birthday: APRIL_2 }], [{}]);
  expect(entries.map(({ match }) => match)).toEqual([null, null]);
});

test('a card with the exact name wins over an earlier card with a shorter one', async () => {
  const entries = await matchDrafts([{ name: 'Mara', phones }, { phones }], [{ phones }]);
  expect(entries.map(({ cards, match }) => [cards[0].name, match?.key])).toEqual([
    ['Mara', undefined],
    ['Mara Test', 'phone'],
  ]);
});

test('an unmatched card names the person who shares its email', async () => {
  const [entry] = await matchDrafts([{ name: 'Ben Test', emails }], [{ emails }]);
  expect(entry.possibleMatch).toMatchObject({ key: 'email', person: { name: 'Mara Test' } });
});

test('a source id that every card has matches nobody', async () => {
  const entries = await matchDrafts(
    [
      { name: 'Ada', sourceId: 'same' },
      { name: 'Ben', sourceId: 'same' },
    ],
    [{ sourceIds: ['same'] }],
  );
  expect(entries.map(({ match }) => match)).toEqual([null, null]);
});

describe('within one source', () => {
  test.each<[string, ContactDraft[], number[]]>([
    ['identical cards are one person', [{}, {}], [2]],
    [
      'namesakes with one landline and different emails are two people',
      [
        { phones, emails },
        { phones, emails: buildValues('son@example.com') },
      ],
      [1, 1],
    ],
    [
      'cards with one name and one phone are one person',
      [
        { sourceId: 'a', phones },
        { sourceId: 'b', phones },
      ],
      [2],
    ],
    ['cards with one name and complementary details are one person', [{ phones }, { emails }], [2]],
    [
      'a couple with one landline and one email are two people',
      [
        { phones, emails },
        { name: 'Ben Test', phones, emails },
      ],
      [1, 1],
    ],
    [
      'namesakes with different source ids are two people',
      [{ sourceId: 'a' }, { sourceId: 'b' }],
      [1, 1],
    ],
    [
      'namesakes with different notes are two people',
      [{ notes: 'Plumber' }, { notes: 'Cousin' }],
      [1, 1],
    ],
    [
      'a bare card does not link two conflicting ones',
      [{}, { birthday: MARCH_14 }, { birthday: APRIL_2 }],
      [2, 1],
    ],
  ])('%s', async (_title, drafts, expectedCardCounts) => {
    const entries = await matchDrafts(drafts);
    expect(entries.map(({ cards }) => cards.length)).toEqual(expectedCardCounts);
  });
});

test('entries are ordered by name, ignoring accents', async () => {
  const entries = await matchDrafts([{ name: 'Zoe' }, { name: 'Émile' }, { name: 'ada' }]);
  expect(entries.map(({ cards }) => cards[0].name)).toEqual(['ada', 'Émile', 'Zoe']);
});

test('an aborted signal rejects with TaskCancelledError', async () => {
  await expect(matchContacts([], [], { signal: AbortSignal.abort() })).rejects.toThrow(
    TaskCancelledError,
  );
});
