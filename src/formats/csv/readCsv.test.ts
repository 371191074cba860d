import fc from 'fast-check';
import Papa from 'papaparse';

import {
  readContactFixture,
  readContacts,
  readContent,
  readFirstContact,
} from '../../../test/support/contactFiles';

describe('CSV layout', () => {
  test.each([',', ';', '\t', '|'])(
    'finds the header below a title with the delimiter %j',
    async (delimiter) => {
      const text = 'Birthdays,\n\nNAME,date_of_birth\n\nMara,1990-04-25\n'.replaceAll(
        ',',
        delimiter,
      );
      expect(await readContacts(text)).toMatchObject({
        contacts: [{ name: 'Mara', birthDay: 25 }],
        issues: [],
      });
    },
  );

  test('reads a single column of names', async () => {
    expect((await readContacts('Name\nMara\nIvo')).contacts).toMatchObject([
      { name: 'Mara' },
      { name: 'Ivo' },
    ]);
  });

  test('reports a stray quotation mark and reads the following rows', async () => {
    expect(await readContacts('Name,Notes\nMara,"tea\nIvo,"cake, pie"\nLea,')).toMatchObject({
      contacts: [{ name: 'Mara' }, { name: 'Ivo', notes: 'cake, pie' }, { name: 'Lea' }],
      issues: [
        { subject: 'Mara', reason: 'Row 2 has a stray quotation mark, so check its details' },
      ],
    });
  });

  test('reads a quoted cell after a space', async () => {
    expect((await readFirstContact('Name, Notes, City\nMara, "tea, cake", Lyon')).notes).toBe(
      'tea, cake',
    );
  });

  test('does not take a data row with a word such as "Mobile" for the header', async () => {
    expect(await readContent('Mara,Mobile,555 0100\nIvo,Home,555 0101')).toMatchObject({
      columns: [{ header: 'Column 1', sampleValues: ['Mara', 'Ivo'] }, {}, {}],
    });
  });

  test('reports cells beyond the last heading', async () => {
    expect((await readContacts('Name,City\nMara,Lyon,France')).issues).toEqual([
      { subject: 'Mara', reason: '“France” was left out: its column has no heading' },
    ]);
  });

  test('reads every row of a file with multi-line cells that span batches', async () => {
    const notes = fc.array(fc.integer({ min: 1, max: 900 }), { minLength: 30, maxLength: 60 });
    await fc.assert(
      fc.asyncProperty(notes, async (lineCounts) => {
        const rows = lineCounts.map((count, index) => [`P${index}`, '"a",\n'.repeat(count).trim()]);
        const { contacts } = await readContacts(Papa.unparse([['Name', 'Notes'], ...rows]));
        expect(contacts.map((contact) => [contact.name, contact.notes])).toEqual(rows);
      }),
      { numRuns: 5 },
    );
  });
});

describe('CSV columns', () => {
  test('asks for the name column when no header is recognised', async () => {
    expect(await readContent('Wer;Wann\nMara;25.4.\nIvo;25.4.')).toMatchObject({
      status: 'needsNameColumn',
      columns: [
        { header: 'Wer', sampleValues: ['Mara', 'Ivo'], field: null },
        { header: 'Wann', sampleValues: ['25.4.'], field: null },
      ],
    });
  });

  test('reads the first row of a file without a header by the given mapping', async () => {
    const { contacts } = await readContacts('Mara,1990-04-25\nIvo,1991-05-26', {
      mapping: ['name', 'birthday'],
    });
    expect(contacts).toMatchObject([
      { name: 'Mara', birthYear: 1990 },
      { name: 'Ivo', birthYear: 1991 },
    ]);
  });

  test.each(['Name;Vorname\nTest;Mara', 'Name,Surname\nMara,Test', 'Prénom,Nom\nMara,Test'])(
    'reads a generic name heading as the missing part in %j',
    async (text) => {
      expect((await readFirstContact(text)).name).toBe('Mara Test');
    },
  );

  test.each([
    'Name,Birth Year,Birth Month,Birth Day\nMara,1990,4,3',
    'Name,Year,Month,Day\nMara,1990,April,3',
  ])('joins the birthday columns of %j', async (text) => {
    expect(await readFirstContact(text)).toMatchObject({
      birthDay: 3,
      birthMonth: 4,
      birthYear: 1990,
    });
  });

  test.each(['Friend name,City\nMara,Lyon', 'Contact,Name\n555 0100,Mara'])(
    'finds the name column of %j',
    async (text) => {
      expect((await readFirstContact(text)).name).toBe('Mara');
    },
  );

  test('keeps a birthday column of whole dates beside a month column', async () => {
    expect((await readContent('Name,Birthday,Month\nMara,03/04/1985,March')).status).toBe(
      'needsDateOrder',
    );
  });

  test('reads the labels, lists and groups of a Google export', async () => {
    expect(await readFirstContact(readContactFixture('google-new-headers.csv'))).toMatchObject({
      country: 'Portugal',
      circleNames: ['Book club'],
      emails: [
        { label: 'Home', value: 'mirela@example.com' },
        { label: 'Home', value: 'mv@example.net' },
      ],
      importantDates: [{ label: 'Anniversary', date: '2012-09-08', yearly: true }],
    });
  });

  test('adds a Birday anniversary to the person of that name', async () => {
    expect(
      (await readFirstContact(readContactFixture('birday-export.csv'))).importantDates,
    ).toEqual([{ label: 'Anniversary', date: '2016-05-21', yearly: true }]);
  });

  test('reports a phone number that a spreadsheet rounded', async () => {
    expect(await readContacts('Name,Phone\nMara,4.91516E+11')).toMatchObject({
      contacts: [{ phones: [] }],
      issues: [{ reason: 'The phone number “4.91516E+11” was left out: a spreadsheet rounded it' }],
    });
  });

  test('reports the skipped columns that have values', async () => {
    expect((await readContacts('Name,Shoe,Hat\nMara,38,')).issues).toEqual([
      { subject: 'Other columns', reason: 'These were not imported: Shoe' },
    ]);
  });
});

describe('CSV date order', () => {
  const ambiguousText = 'Name,Birthday\nMara,03/04/1985\n';

  test('asks when no date in the column settles the order', async () => {
    expect(await readContent(ambiguousText)).toMatchObject({
      status: 'needsDateOrder',
      question: {
        columnIndex: 1,
        header: 'Birthday',
        sampleValue: '03/04/1985',
        readings: { dayFirst: '3 April 1985', monthFirst: '4 March 1985' },
      },
    });
  });

  test('applies the answer', async () => {
    const contact = await readFirstContact(ambiguousText, {
      dateOrderByColumnIndex: { 1: 'monthFirst' },
    });
    expect(contact).toMatchObject({ birthDay: 4, birthMonth: 3 });
  });

  test.each([
    ['25/12/1990', 3],
    ['12/25/1990', 4],
  ])('applies the order of a later %s to the whole column', async (date, expectedDay) => {
    expect((await readFirstContact(`${ambiguousText}Ivo,${date}`)).birthDay).toBe(expectedDay);
  });

  test('asks when the column has dates in both orders', async () => {
    expect((await readContent(`${ambiguousText}Ivo,25/12/1990\nLea,12/25/1990`)).status).toBe(
      'needsDateOrder',
    );
  });

  test('does not ask when day and month are equal', async () => {
    expect((await readFirstContact('Name,Birthday\nMara,04/04/1985')).birthDay).toBe(4);
  });

  test('takes the order from a heading that states it', async () => {
    expect((await readFirstContact('Name,Birthday (DD/MM/YYYY)\nMara,03/04/1985')).birthDay).toBe(
      3,
    );
  });

  test('decides each column on its own', async () => {
    expect(
      await readContent('Name,Birthday,Anniversary\nMara,25/12/1985,03/04/2010'),
    ).toMatchObject({
      question: { header: 'Anniversary' },
    });
  });
});
