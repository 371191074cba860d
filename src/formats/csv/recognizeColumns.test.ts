import { readContacts, readFirstContact } from '../../../test/support/contactFiles';
import { recognizeColumns } from './recognizeColumns';

/** Both arguments are lists separated by `|`. */
function recognizeTable(headerRow: string, dataRow = '') {
  const row = { number: 2, cells: dataRow.split('|'), isMalformed: false };
  return recognizeColumns(headerRow.split('|'), [row]);
}

describe('recognizeColumns', () => {
  test.each([
    'Prénom|Nom|Anniversaire|Adresse de messagerie|Type de messagerie',
    'Nombre|Apellidos|Cumpleaños|Dirección de correo electrónico|Tipo de correo electrónico',
    'Nome|Cognome|Compleanno|Indirizzo posta elettronica|Nome visualizzato posta elettronica',
    'Voornaam|Achternaam|Verjaardag|E-mailadres|E-mailtype',
    'Имя|Фамилия|День рождения|Почта|Примечание 1',
  ])('recognises %s', (headerRow) => {
    expect(recognizeTable(headerRow)).toEqual(['firstName', 'lastName', 'birthday', 'email', null]);
  });

  test('reads Aniversario beside Cumpleaños as a yearly date', () => {
    expect(recognizeTable('Aniversario|Cumpleaños')).toEqual(['yearlyDate', 'birthday']);
  });

  test('reads Name as the full name when it contains the first name', () => {
    expect(recognizeTable('Name|First name', 'Mara Test|Mara')).toEqual(['name', 'firstName']);
  });

  test('reads Home and Work as phones only where they hold numbers', () => {
    expect(recognizeTable('Home|Work', '555 0100|Baker')).toEqual(['phone', null]);
  });

  test('skips the phone numbers of other people', () => {
    expect(recognizeTable('Spouse phone|Emergency phone')).toEqual([null, null]);
  });

  test('skips a second table beside the first', () => {
    expect(recognizeTable('Name|Birthday|Name|Birthday')).toEqual(['name', 'birthday', null, null]);
  });

  test('does not read Date and Type as events when no type is a kind of event', () => {
    expect(recognizeTable('Name|Date|Type', 'Mara|1990-04-25|Friend')).toEqual([
      'name',
      null,
      null,
    ]);
  });
});

describe('recognised columns', () => {
  test.each([
    'Name,Birthday,Year\nMara,25 April,1990',
    'Name,Month,Date,Year\nMara,April,25th,1990',
  ])('joins the birthday of %j', async (text) => {
    expect(await readFirstContact(text)).toMatchObject({
      birthDay: 25,
      birthMonth: 4,
      birthYear: 1990,
    });
  });

  test('reads the zero date of a spreadsheet as no birthday', async () => {
    expect(await readContacts('Name,Birthday\nMara,1899-12-30')).toMatchObject({
      contacts: [{ birthDay: null }],
      issues: [],
    });
  });

  test('prefers a home city that is labelled in French', async () => {
    const text = 'Nom,Ville (bureau),Ville (domicile)\nMara,Paris,Lyon';
    expect((await readFirstContact(text)).city).toBe('Lyon');
  });

  test('joins the only city and the only country although their labels differ', async () => {
    const text = 'Name,Home city,Country\nMara,Lyon,France';
    expect(await readFirstContact(text)).toMatchObject({ city: 'Lyon', country: 'France' });
  });

  test('removes an automatic import group in another language', async () => {
    const text = 'Name,Labels\nMara,Importiert am 03.04. ::: Chor';
    expect((await readFirstContact(text)).circleNames).toEqual(['Chor']);
  });

  test.each([
    [
      'Name,Birthday,DOB\nMara,25 April,26 May',
      '“26 May” was left out: another column already has “25 April”',
    ],
    ['Name,Email\nMara,SMTP', '“SMTP” was left out: it is not an email address'],
    ['Name,Company\nMara,Acme', 'Keeper has no field for these, so they were left out: companies'],
  ])('reports the unused value of %j', async (text, expectedReason) => {
    expect((await readContacts(text)).issues).toMatchObject([{ reason: expectedReason }]);
  });
});
