import { readContacts, readContent, readFirstContact } from '../../../test/support/contactFiles';
import { detectCsvLayout } from './detectCsvLayout';

describe('detectCsvLayout', () => {
  test.each([
    ['dates with month names', 'Mara,25 April\nIvo,26 May'],
    ['only words', 'Mara,Friend,Lyon\nIvo,Family,Rome'],
    ['a later cell that matches a header', 'Mara,Lyon\nIvo,Cape Town\nLea,Rome'],
    ['rows of different widths', 'Mara,1990-04-25,Lyon\nIvo\nLea,1991-05-26'],
    ['one name on each line', 'Mara Test\nIvo Test\nLea Test'],
  ])('finds no header in a table with %s', (_, text) => {
    expect(detectCsvLayout(text).headerRowNumber).toBe(0);
  });

  test('takes unknown words above dates for the header', () => {
    expect(detectCsvLayout('Kuka,Milloin\nMara,4 May\nIvo,5 May').headers).toEqual([
      'Kuka',
      'Milloin',
    ]);
  });
});

describe('rows that are not contacts', () => {
  test('reports a row of values above the header', async () => {
    expect((await readContacts('Lea,1990-04-25\nName,Birthday\nMara,')).issues).toEqual([
      { subject: 'Row 1', reason: 'Skipped: it is above the headings' },
    ]);
  });

  test('skips and reports a total', async () => {
    expect(await readContacts('Name,Birthday\nMara,\nTotal,1')).toMatchObject({
      contacts: [{ name: 'Mara' }],
      issues: [{ subject: 'Row 3', reason: 'Skipped: it is a total' }],
    });
  });

  test('counts skipped blank rows in row numbers', async () => {
    expect((await readContacts(`Name,City\n${',\n'.repeat(10_000)},Lyon`)).issues).toEqual([
      { subject: 'Row 10002', reason: 'Skipped: there is no name' },
    ]);
  });

  test('skips the delimiter hint of a file without a header', async () => {
    expect(await readContent('sep=;\nMara;1990-04-25\nIvo;1991-05-26')).toMatchObject({
      columns: [{ sampleValues: ['Mara', 'Ivo'] }, {}],
    });
  });
});

describe('stray quotation marks', () => {
  test('reports two that enclose other rows', async () => {
    expect((await readContacts('Name,Notes\nMara,"tea\nIvo,cake\nLea,5 ft 3"')).issues).toEqual([
      {
        subject: 'Mara',
        reason: 'Row 2 seems to contain the rows after it, so check it for a stray quotation mark',
      },
    ]);
  });

  test('keeps the cells of a fully quoted row apart', async () => {
    expect(await readFirstContact('"Name","Notes"\n"Mara "M" Test","tea, cake"')).toMatchObject({
      name: 'Mara "M" Test',
      notes: 'tea, cake',
    });
  });

  test('keeps the space before one that follows another delimiter', async () => {
    expect((await readFirstContact('Name;Notes\nMara;says, "hi"')).notes).toBe('says, "hi"');
  });
});
