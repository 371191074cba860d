import { buildVCard, readContacts, readFirstContact } from '../../../test/support/contactFiles';

describe('damaged vCard files', () => {
  test('reads a card whose BEGIN is missing', async () => {
    const text = `${buildVCard('FN:Mara')}VERSION:3.0\nFN:Ivo\nEND:VCARD`;
    expect((await readContacts(text)).contacts).toMatchObject([{ name: 'Mara' }, { name: 'Ivo' }]);
  });

  test('reports the second name of two cards that ran together', async () => {
    expect((await readContacts(buildVCard('FN:Mara', 'VERSION:3.0', 'FN:Ivo'))).issues).toEqual([
      { subject: 'Mara', reason: 'The card’s other name “Ivo” was left out' },
    ]);
  });

  test('reads an indented card with a folded line', async () => {
    const text = '  BEGIN:VCARD\n  VERSION:3.0\n  FN:Ma\n   ra\n  END:VCARD';
    expect((await readFirstContact(text)).name).toBe('Mara');
  });

  test('skips an agent whose card begins on the AGENT line', async () => {
    const text = buildVCard(
      'FN:Mara',
      'AGENT:BEGIN:VCARD',
      'TEL:555 0199',
      'END:VCARD',
      'TEL:555 0100',
    );
    expect((await readFirstContact(text)).phones).toEqual([{ label: '', value: '555 0100' }]);
  });

  test('reports a malformed line instead of appending it to a phone number', async () => {
    expect(await readContacts(buildVCard('FN:Mara', 'TEL:555 0100', 'call later'))).toMatchObject({
      contacts: [{ phones: [{ value: '555 0100' }] }],
      issues: [{ reason: 'The line “call later” was left out: it could not be read' }],
    });
  });

  test('reads the property after a value that ends with a soft line break', async () => {
    const text = buildVCard('FN;ENCODING=QUOTED-PRINTABLE:Zo=C3=A9=', 'TEL:555 0100', 'UID:a');
    expect(await readFirstContact(text)).toMatchObject({
      name: 'Zoé',
      phones: [{ value: '555 0100' }],
    });
  });

  test('keeps an unescaped line of a note that starts like a property', async () => {
    const text = buildVCard('FN:Mara', 'NOTE:Tea', 'Email: only at work');
    expect((await readFirstContact(text)).notes).toBe('Tea\nEmail: only at work');
  });
});
