// One shared collator: on Android, `localeCompare` constructs a new one for every call.
const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}
