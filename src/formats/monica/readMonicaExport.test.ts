import {
  readContactFixture,
  readContacts,
  readContent,
  readFirstContact,
} from '../../../test/support/contactFiles';

const SAMPLE = readContactFixture('monica-v4-export.json');

function buildExport(
  properties: object,
  collections: Record<string, object[]> = {},
  accountData: object[] = [],
) {
  const data = Object.entries(collections).map(([type, values]) => ({
    type,
    values: values.map((value) => ({ properties: value })),
  }));
  const contact = { uuid: 'mara', properties: { first_name: 'Mara', ...properties }, data };
  const otherContact = { uuid: 'ivo', properties: { first_name: 'Ivo' } };
  return JSON.stringify({
    account: { data: [{ values: [contact, otherContact], type: 'contact' }, ...accountData] },
    version: '1.0-preview.1',
  });
}

describe('Monica export', () => {
  test('reads the profile of a contact', async () => {
    expect(await readFirstContact(SAMPLE)).toMatchObject({
      nickname: 'Léo',
      country: 'Belgium',
      circleNames: ['Close friends', 'Pottery'],
      contactIntervalDays: 21,
      lastContactAt: '2024-03-02',
      howMet: 'Met in 2008',
      notes: 'Former flatmate\nChat: leo@chat.example.org',
      giftIdeas: [{ title: 'Glaze brushes' }],
      importantDates: [],
    });
  });

  test('reads notes, calls, activities and gifts as moments', async () => {
    expect((await readFirstContact(SAMPLE)).moments).toEqual([
      {
        date: '2023-02-11',
        kind: 'Other',
        title: 'Note',
        note: 'Allergic to walnuts.\nPrefers calls to messages.',
      },
      { date: '2024-03-02', kind: 'Call', title: 'Call', note: 'She got the studio lease.' },
      {
        date: '2024-05-18',
        kind: 'Meeting',
        title: 'Canal walk',
        note: 'Stopped for waffles halfway.',
      },
      { date: '2023-09-14', kind: 'Other', title: 'Gift given: Linen apron', note: 'Value: 32.00' },
    ]);
  });

  test('gives a shared activity to each participant', async () => {
    expect((await readContacts(SAMPLE)).contacts[1].moments).toContainEqual(
      expect.objectContaining({ title: 'Canal walk' }),
    );
  });

  test('reports an interval over the limit', async () => {
    expect((await readContacts(SAMPLE)).issues).toContainEqual({
      subject: 'Matteo Orsolani',
      reason: 'The contact interval of 730 days was changed to 365',
    });
  });

  test('keeps an estimated age as a note instead of a birthday', async () => {
    expect((await readContacts(SAMPLE)).contacts[2]).toMatchObject({
      birthDay: null,
      notes: 'Born around 1978',
    });
  });

  test('reads a contact who has died', async () => {
    expect((await readContacts(SAMPLE)).contacts[3]).toMatchObject({
      isDeceased: true,
      importantDates: [{ label: 'Day of death', date: '2020-02-18', yearly: false }],
    });
  });

  test('archives an inactive contact', async () => {
    expect((await readFirstContact(buildExport({ is_active: false }))).isArchived).toBe(true);
  });

  test('reads a one-time reminder as a follow-up', async () => {
    const reminder = [
      { title: 'Ask', initial_date: '2027-03-01T00:00:00Z', frequency_type: 'one_time' },
    ];
    expect((await readFirstContact(buildExport({}, { reminder }))).followUps).toEqual([
      { text: 'Ask', dueDate: '2027-03-01' },
    ]);
  });

  test('adds a relationship to the notes', async () => {
    const values = [{ properties: { type: 'parent', contact_is: 'mara', of_contact: 'ivo' } }];
    expect(
      (await readFirstContact(buildExport({}, {}, [{ type: 'relationship', values }]))).notes,
    ).toBe('Parent: Ivo');
  });

  test('skips and reports the contact of the account’s owner', async () => {
    const values = [{ properties: { me_contact: 'mara' } }];
    expect(await readContacts(buildExport({}, {}, [{ type: 'user', values }]))).toMatchObject({
      contacts: [{ name: 'Ivo' }],
      issues: [{ subject: 'Mara', reason: 'Skipped: this is your own profile in Monica' }],
    });
  });

  test('ignores values of the wrong type', async () => {
    const text = buildExport({ tags: 3, birthdate: 'x', avatar: [], last_name: {} });
    expect(await readFirstContact(text)).toMatchObject({
      name: 'Mara',
      circleNames: [],
      birthDay: null,
    });
  });

  test('refuses another layout and names its version', async () => {
    expect(await readContent('{"version":"2.0-preview.1","account":{"vaults":[]}}')).toMatchObject({
      message: expect.stringContaining('version 2.0-preview.1'),
    });
  });

  test('refuses a truncated export', async () => {
    expect(await readContent(SAMPLE.subarray(0, 10_000))).toEqual({
      status: 'refused',
      message: 'This Monica export is damaged or incomplete. Download it from Monica again.',
    });
  });
});
