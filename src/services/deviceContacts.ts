import type { LabeledValue } from '../domain/people/person';
import type { TaskOptions } from '../domain/tasks/taskRunner';

export type ContactsAccess = 'all' | 'limited' | 'denied';

export interface DeviceContactDate {
  /** `null` when unknown. */
  year: number | null;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** An address book entry, with values as the system gives them: not trimmed or validated. */
export interface DeviceContact {
  id: string;
  name: string | null;
  nickname: string | null;
  company: string | null;
  birthday: DeviceContactDate | null;
  /** Dates other than the birthday. */
  dates: { label: string; date: DeviceContactDate }[];
  addresses: { label: string; city: string | null; country: string | null }[];
  phones: LabeledValue[];
  emails: LabeledValue[];
  note: string | null;
  groupNames: string[];
  /** A local image that `PhotoEncoder` can read. */
  photoUri: string | null;
}

export interface DeviceContactList {
  contacts: DeviceContact[];
  /** The number of entries that the system failed to read. */
  unreadableCount: number;
}

/** Read-only access to the phone's address book. */
export interface DeviceContacts {
  requestAccess(): Promise<ContactsAccess>;
  /** With `limited` access, lets the user share more contacts with the app. */
  presentAccessPicker(): Promise<void>;
  listContacts(options: TaskOptions): Promise<DeviceContactList>;
}
