import fc from 'fast-check';

import {
  buildVCard,
  readContactFixture,
  readContacts,
  readFirstContact,
} from '../../../test/support/contactFiles';

const readLines = (...lines: string[]) => readFirstContact(buildVCard('FN:Mara', ...lines));

describe('vCard properties', () => {
  test.each([
    ['TEL;CELL;PREF:555', 'Mobile'],
    ['TEL;type=HOME;type=FAX:555', 'Fax'],
    ['TEL;VALUE=uri;TYPE="work,voice":tel:555', 'Work'],
    ['TEL;X-Boat:555', 'Boat'],
    ['TEL;:555', ''],
    ['item1.TEL:555\r\nitem1.X-ABLabel:_$!<AssistantPhone>!$_', 'Assistant phone'],
  ])('reads the label of %j', async (line, label) => {
    expect((await readLines(line)).phones).toEqual([{ label, value: '555' }]);
  });

  test.each([
    'ANNIVERSARY:20120908T1430-0500',
    'X-MS-ANNIVERSARY:20120908',
    'item1.X-ABDATE:2012-09-08\r\nitem1.X-ABLabel:_$!<Anniversary>!$_',
    'X-ANDROID-CUSTOM:vnd.android.cursor.item/contact_event;2012-09-08;1;;;',
  ])('reads the anniversary in %j', async (line) => {
    expect((await readLines(line)).importantDates).toEqual([
      { label: 'Anniversary', date: '2012-09-08', yearly: true },
    ]);
  });

  test('reads a nickname as Android writes it', async () => {
    expect(
      (await readLines('X-ANDROID-CUSTOM:vnd.android.cursor.item/nickname;Mo;1;;')).nickname,
    ).toBe('Mo');
  });

  test('drops the year that X-APPLE-OMIT-YEAR names', async () => {
    expect(await readLines('BDAY;X-APPLE-OMIT-YEAR=2000:2000-08-12')).toMatchObject({
      birthDay: 12,
      birthYear: null,
    });
  });

  test('unescapes a note', async () => {
    expect((await readLines('NOTE:a\\, b\\; c\\nC:\\\\new')).notes).toBe('a, b; c\nC:\\new');
  });

  test('keeps the lines of a note whose line breaks are not escaped', async () => {
    expect(await readLines('NOTE:Tea', '', 'Likes: cake', 'TEL:555')).toMatchObject({
      notes: 'Tea\n\nLikes: cake',
      phones: [{ value: '555' }],
    });
  });

  test.each([
    'NOTE;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:Gr=FC=DFe',
    'NOTE;QUOTED-PRINTABLE:Gr=FC=DFe',
    'NOTE;ENCODING=QUOTED-PRINTABLE:Gr=C3= \r\n=BC=C3=9Fe',
  ])('decodes the quoted-printable in %j', async (line) => {
    expect((await readLines(line)).notes).toBe('Grüße');
  });

  test('reads categories as circles without the automatic groups', async () => {
    expect(
      (await readLines('CATEGORIES:myContacts,starred,Tea\\, cake,Choir')).circleNames,
    ).toEqual(['Tea, cake', 'Choir']);
  });

  test('adds the members of group cards to circles', async () => {
    expect((await readFirstContact(readContactFixture('group-card.vcf'))).circleNames).toEqual([
      'Choir',
      'Neighbours',
    ]);
  });
});

describe('vCard issues', () => {
  test.each([
    [
      'PHOTO:https://example.invalid/a.jpg',
      'The photo was left out: the file only links to it, and Keeper never goes online',
    ],
    ['PHOTO;ENCODING=b:not*base64', 'The photo was left out: its data is damaged'],
    [
      'BDAY:03/04/1985',
      'The birthday “03/04/1985” was left out: day and month could be either way round',
    ],
    [
      'BDAY;VALUE=text:circa 1800',
      'The birthday “circa 1800” was left out: it is not a day and month',
    ],
    ['TEL;TYPE="home:555', 'The line “TEL;TYPE="home:555” was left out: it could not be read'],
  ])('keeps the person and reports %s', async (line, reason) => {
    expect(await readContacts(buildVCard('FN:Mara', line))).toMatchObject({
      contacts: [{ name: 'Mara' }],
      issues: [{ subject: 'Mara', reason }],
    });
  });

  test('reports details without a field once for the file', async () => {
    const { issues } = await readContacts(
      buildVCard('FN:Mara', 'TITLE:Chef', 'ORG:Acme').repeat(2),
    );
    expect(issues).toEqual([
      {
        subject: 'Other details',
        reason: 'Keeper has no field for these, so they were left out: job titles, companies',
      },
    ]);
  });

  test('reports a card without END and reads the next one', async () => {
    expect(await readContacts(`BEGIN:VCARD\nFN:Mara\n${buildVCard('FN:Ivo')}`)).toMatchObject({
      contacts: [{ name: 'Mara' }, { name: 'Ivo' }],
      issues: [{ subject: 'Mara', reason: 'The card is cut off, so some details may be missing' }],
    });
  });
});

describe('vCard structure', () => {
  test.each(['\n', '\r', '\r\r\n'])('unfolds lines that end in %j', async (lineBreak) => {
    expect(
      (await readFirstContact(buildVCard('FN:Ma', ' ra').replaceAll('\r\n', lineBreak))).name,
    ).toBe('Mara');
  });

  test('reads files joined without a line break', async () => {
    expect(
      (await readContacts(buildVCard('FN:Mara').trim() + buildVCard('FN:Ivo'))).contacts,
    ).toHaveLength(2);
  });

  test('ignores the nested card of an agent', async () => {
    const { contacts } = await readContacts(
      buildVCard('AGENT:', buildVCard('FN:Assistant'), 'FN:Mara'),
    );
    expect(contacts).toMatchObject([{ name: 'Mara' }]);
  });

  test('reads the cards around a card of arbitrary lines', async () => {
    const prefix = fc.constantFrom(
      '',
      ' ',
      'N:',
      'TEL;',
      'BDAY:',
      'NOTE;ENCODING=QUOTED-PRINTABLE:',
      'ADR;TYPE=',
    );
    const line = fc.tuple(prefix, fc.string()).map((parts) => parts.join(''));
    await fc.assert(
      fc.asyncProperty(fc.array(line), async (lines) => {
        const { contacts } = await readContacts(
          buildVCard('FN:Mara') + buildVCard(...lines) + buildVCard('FN:Ivo'),
        );
        expect([contacts[0].name, contacts.at(-1)?.name]).toEqual(['Mara', 'Ivo']);
      }),
    );
  });
});
