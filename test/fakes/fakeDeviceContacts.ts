import { TaskCancelledError } from '../../src/domain/tasks/taskRunner';
import type {
  ContactsAccess,
  DeviceContact,
  DeviceContacts,
} from '../../src/services/deviceContacts';

export interface FakeDeviceContacts extends DeviceContacts {
  access: ContactsAccess;
  contacts: DeviceContact[];
  /** The contacts that the user adds in the access picker. */
  unsharedContacts: DeviceContact[];
  unreadableCount: number;
}

export function createFakeDeviceContacts(): FakeDeviceContacts {
  const addressBook: FakeDeviceContacts = {
    access: 'all',
    contacts: [],
    unsharedContacts: [],
    unreadableCount: 0,
    requestAccess: async () => addressBook.access,
    async presentAccessPicker() {
      addressBook.contacts.push(...addressBook.unsharedContacts.splice(0));
    },
    async listContacts({ signal, onProgress }) {
      if (addressBook.access === 'denied') throw new Error('Contacts permission is missing');
      onProgress?.(1);
      if (signal?.aborted) throw new TaskCancelledError();
      return { contacts: [...addressBook.contacts], unreadableCount: addressBook.unreadableCount };
    },
  };
  return addressBook;
}
