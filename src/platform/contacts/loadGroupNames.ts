import { Group } from 'expo-contacts';
import { Platform } from 'react-native';

/** Returns group names by contact id. The library exposes groups on iOS only. */
export async function loadGroupNames(): Promise<Map<string, string[]>> {
  const namesByContactId = new Map<string, string[]>();
  if (Platform.OS !== 'ios') return namesByContactId;

  // Groups are optional: an import must also work where limited access hides them.
  for (const group of await Group.getAll().catch(() => [])) {
    const name = await group.getName().catch(() => null);
    if (!name) continue;
    for (const { id } of await group.getContacts().catch(() => [])) {
      namesByContactId.set(id, [...(namesByContactId.get(id) ?? []), name]);
    }
  }
  return namesByContactId;
}
