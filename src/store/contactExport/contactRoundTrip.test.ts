import fc from 'fast-check';

import { buildCircle, buildPerson } from '../../../test/fixtures/records';
import { readContacts } from '../../../test/support/contactFiles';
import { createTestStore } from '../../../test/support/testStore';
import { fromDayNumber, getDateParts } from '../../domain/dates/calendarDate';
import { exportContacts } from './exportContacts';

/** The separators, escapes and placeholders of both formats, and characters of every width. */
const FRAGMENTS = [
  ...'aZ0 ,;:\\"\'=+-@*|é森🌻',
  '\\n',
  ':::',
  '=41',
  'US',
  'n/a',
  'starred',
  'END:VCARD',
];

function createTextArbitrary(fragments: string[], maxLength: number) {
  return fc
    .string({ unit: fc.constantFrom(...fragments), minLength: 1, maxLength, size: 'max' })
    .map((text) => text.trim())
    .filter((text) => text !== '');
}

const line = createTextArbitrary(FRAGMENTS, 3);
const paragraph = createTextArbitrary([...FRAGMENTS, '\n', '\t'], 60);
const date = fc.integer({ min: -25_000, max: 20_000 }).map(fromDayNumber);
const lines = fc.uniqueArray(line, { maxLength: 3, selector: (text) => text.toLowerCase() });
const label = fc.oneof(line, fc.constantFrom('', 'Mobile', 'Home', 'Other'));
const labeledValues = fc.uniqueArray(fc.record({ label, value: line }), {
  maxLength: 3,
  selector: ({ value }) => value.toLowerCase().replace(/[ -]/g, ''),
});

const birthday = fc
  .tuple(fc.option(date.map(getDateParts)), fc.boolean())
  .map(([parts, hasYear]) => ({
    birthDay: parts?.day ?? null,
    birthMonth: parts?.month ?? null,
    birthYear: parts && hasYear ? parts.year : null,
  }));

/** CSV has separate columns for yearly and one-off dates, so yearly dates come back first. */
const importantDates = fc
  .uniqueArray(fc.record({ label: line, date, yearly: fc.boolean() }), {
    maxLength: 3,
    selector: (item) => item.date,
  })
  .map((items) => items.sort((first, second) => Number(second.yearly) - Number(first.yearly)));

const details = fc.record({
  name: line,
  nickname: fc.option(line),
  city: fc.option(line),
  country: fc.option(line),
  notes: fc.option(paragraph),
  howMet: fc.option(paragraph),
  phones: labeledValues,
  emails: labeledValues,
  interests: lines,
  sizes: labeledValues.map((items) => items.filter((item) => item.label !== '')),
  giftIdeas: lines.map((titles) => titles.map((title) => ({ title }))),
  importantDates,
  contactIntervalDays: fc.option(fc.integer({ min: 1, max: 365 })),
  lastContactAt: fc.option(date),
  isArchived: fc.boolean(),
  isDeceased: fc.boolean(),
});
const contacts = fc.array(
  fc.tuple(details, birthday).map(([first, second]) => ({ ...first, ...second })),
  { minLength: 1, maxLength: 3 },
);

function addIds<Item>(items: Item[]) {
  return items.map((item, index) => ({ ...item, id: `item-${index}` }));
}

test.each(['vCard', 'csv'] as const)(
  'a %s export imports back to the same values',
  async (format) => {
    await fc.assert(
      fc.asyncProperty(contacts, lines, async (expectedContacts, circleNames) => {
        const circles = circleNames.map((name) => buildCircle({ name }));
        const people = expectedContacts.map((contact) =>
          buildPerson({
            ...contact,
            importantDates: addIds(contact.importantDates),
            giftIdeas: addIds(contact.giftIdeas),
            circleIds: circles.map(({ id }) => id),
          }),
        );
        const store = await createTestStore({ people, circles });
        const { file } = await exportContacts(store, format);

        expect(await readContacts(await store.services.fileStorage.readBytes(file))).toMatchObject({
          contacts: expectedContacts.map((contact, index) => ({
            ...contact,
            circleNames,
            sourceId: people[index].id,
          })),
          issues: [],
        });
      }),
    );
  },
);
