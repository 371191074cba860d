import { capitalize } from './capitalize';

/** Google and Android put every contact in these groups, which therefore make no useful circle. */
const SYSTEM_GROUP_PATTERN =
  /^(?:my ?contacts|starred(?: in android)?|imported (?:on )?[\d/.-]+(?: \d+)?)$/i;
const SYSTEM_PREFIX_PATTERN = /^(?:\* |System Group: )/;

/** Removes an address book's automatic groups, and the prefix of its predefined ones. */
export function readGroupNames(names: readonly string[]): string[] {
  return names.flatMap((rawName) => {
    const trimmedName = rawName.trim();
    const name = trimmedName.replace(SYSTEM_PREFIX_PATTERN, '');
    if (SYSTEM_GROUP_PATTERN.test(name)) return [];
    return name === trimmedName ? name : capitalize(name);
  });
}
