import { Contact, Group, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';

import { TaskCancelledError } from '../../domain/tasks/taskRunner';
import { deviceContacts } from './deviceContacts';
import type { SystemContact } from './toDeviceContact';

jest.mock('expo-contacts', () => ({
  ContactField: jest.requireActual('../../../node_modules/expo-contacts/src/types/Contact.props')
    .ContactField,
  Contact: {},
  Group: {},
  requestPermissionsAsync: jest.fn(),
}));

// `listContacts` yields through a timer after each page.
jest.useRealTimers();

type Page = { offset: number; limit: number };

/** Installs an address book in which reading the contact with id `malformed` rejects. */
function setAddressBook(contacts: SystemContact[]): void {
  const getPage = ({ offset, limit }: Page) => contacts.slice(offset, offset + limit);
  const read = async (contact: SystemContact) => {
    if (contact.id === 'malformed') throw new Error('Invalid date format');
    return contact;
  };
  Object.assign(Contact, {
    getCount: async () => contacts.length,
    getAllDetails: jest.fn((_fields: string[], page: Page) => Promise.all(getPage(page).map(read))),
    getAll: async (page: Page) =>
      getPage(page).map((contact) => ({ getDetails: () => read(contact) })),
  });
}

function createContacts(count: number): SystemContact[] {
  return Array.from({ length: count }, (_, index) => ({ id: `${index}`, fullName: `P${index}` }));
}

beforeEach(() => {
  Object.assign(Group, { getAll: async () => [] });
});

test.each([
  [{ granted: true }, 'all'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])('requestAccess maps %j to %s', async (response, expected) => {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue(response);
  expect(await deviceContacts.requestAccess()).toBe(expected);
});

test('listContacts reads each contact of several pages once', async () => {
  setAddressBook(createContacts(401));
  const { contacts } = await deviceContacts.listContacts({});
  expect(contacts.map(({ name }) => name)).toEqual(createContacts(401).map((c) => c.fullName));
});

test('listContacts reports progress after each page', async () => {
  setAddressBook(createContacts(500));
  const onProgress = jest.fn();
  await deviceContacts.listContacts({ onProgress });
  expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});

test('listContacts rejects when its signal is aborted', async () => {
  setAddressBook(createContacts(1));
  const controller = new AbortController();
  controller.abort();
  await expect(deviceContacts.listContacts({ signal: controller.signal })).rejects.toThrow(
    TaskCancelledError,
  );
});

test('one malformed contact is counted, and the rest of its page is read', async () => {
  setAddressBook([{ id: 'malformed' }, ...createContacts(2)]);
  expect(await deviceContacts.listContacts({})).toMatchObject({
    contacts: [{ name: 'P0' }, { name: 'P1' }],
    unreadableCount: 1,
  });
});

test('listContacts requests notes on Android only', async () => {
  setAddressBook(createContacts(1));
  await deviceContacts.listContacts({});
  const fields: readonly string[] = jest.mocked(Contact.getAllDetails).mock.calls[0][0];
  expect(fields.includes('note')).toBe(Platform.OS === 'android');
});

test('listContacts includes group names on iOS only', async () => {
  setAddressBook(createContacts(1));
  const group = { getName: async () => 'Choir', getContacts: async () => [{ id: '0' }] };
  Object.assign(Group, { getAll: async () => [group] });
  const { contacts } = await deviceContacts.listContacts({});
  expect(contacts[0].groupNames).toEqual(Platform.OS === 'ios' ? ['Choir'] : []);
});

test('listContacts works when groups are unreadable', async () => {
  setAddressBook(createContacts(1));
  Object.assign(Group, { getAll: () => Promise.reject(new Error('Access denied')) });
  expect((await deviceContacts.listContacts({})).contacts).toHaveLength(1);
});
