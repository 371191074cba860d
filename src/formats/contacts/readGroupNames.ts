import { capitalize } from './capitalize';

/** Groups that an address book assigns by itself, such as "Imported on 3/4" in any language. */
const SYSTEM_GROUP_PATTERN =
  /^(?:my ?contacts|starred(?: in android)?|unfiled|import\S* (?:[a-z]{2} )?\d+[/.-][\d/.-]+(?: \d+)?)$/i;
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
