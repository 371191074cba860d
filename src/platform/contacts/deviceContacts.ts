import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';

import { createTaskRunner } from '../../domain/tasks/taskRunner';
import type { DeviceContact, DeviceContacts } from '../../services/deviceContacts';
import { loadGroupNames } from './loadGroupNames';
import { type SystemContact, toDeviceContact } from './toDeviceContact';

const PAGE_SIZE = 200;

// iOS rejects a request for NOTE without an entitlement from Apple. It also writes each requested
// image to disk, so the request is for THUMBNAIL, the square that the user cropped.
const IOS_FIELDS = [ContactField.NICKNAME, ContactField.BIRTHDAY, ContactField.THUMBNAIL];
const ANDROID_FIELDS = [ContactField.EXTRA_NAMES, ContactField.NOTE, ContactField.IMAGE];
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.DATES,
  ContactField.ADDRESSES,
  ContactField.PHONES,
  ContactField.EMAILS,
  ...(Platform.OS === 'ios' ? IOS_FIELDS : ANDROID_FIELDS),
];

/** Returns one element per contact of the page, with `null` for an unreadable contact. */
async function readPage(offset: number): Promise<(SystemContact | null)[]> {
  const query = { offset, limit: PAGE_SIZE };
  try {
    return await Contact.getAllDetails(FIELDS, query);
  } catch {
    // One malformed date rejects the whole page. A missing permission rejects `getAll` as well.
    const contacts = await Contact.getAll(query);
    return Promise.all(contacts.map((contact) => contact.getDetails(FIELDS).catch(() => null)));
  }
}

export const deviceContacts: DeviceContacts = {
  async requestAccess() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'all';
  },
  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },
  async listContacts(options) {
    const runner = createTaskRunner(options);
    const totalCount = await Contact.getCount();
    const groupNames = await loadGroupNames();
    const contacts: DeviceContact[] = [];
    let unreadableCount = 0;

    for (let offset = 0; offset < totalCount; offset += PAGE_SIZE) {
      for (const contact of await readPage(offset)) {
        if (contact) contacts.push(toDeviceContact(contact, groupNames.get(contact.id) ?? []));
        else unreadableCount += 1;
      }
      await runner.yieldNow(Math.min(1, (offset + PAGE_SIZE) / totalCount));
    }
    return { contacts, unreadableCount };
  },
};
