import { capitalize } from '../contacts/capitalize';
import type { VCardProperty } from './parseProperty';

/** The first matching pattern gives the label. */
const TYPE_LABELS = [
  { pattern: /\bfax\b/, label: 'Fax' },
  { pattern: /\bpager\b/, label: 'Pager' },
  { pattern: /\b(?:cell|mobile|iphone)\b/, label: 'Mobile' },
  { pattern: /\bhome\b/, label: 'Home' },
  { pattern: /\bwork\b/, label: 'Work' },
  { pattern: /\bmain\b/, label: 'Main' },
  { pattern: /\bother\b/, label: 'Other' },
];
const CUSTOM_TYPE_PATTERN = /(?:^|,)x-([^,]+)/;
const APPLE_LABEL_PATTERN = /^_\$!<(.*)>!\$_$/;
const WORD_BOUNDARY_PATTERN = /([a-z])([A-Z])/g;

/** Prefers the X-ABLabel of the property's group to its TYPE. Returns '' without either. */
export function getPropertyLabel(
  { group, types }: VCardProperty,
  labelsByGroup: ReadonlyMap<string, string>,
): string {
  const groupLabel = group === undefined ? undefined : labelsByGroup.get(group);
  if (groupLabel !== undefined) return unwrapAppleLabel(groupLabel);
  if (types === '') return '';
  const standardLabel = TYPE_LABELS.find(({ pattern }) => pattern.test(types))?.label;
  return standardLabel ?? capitalize(CUSTOM_TYPE_PATTERN.exec(types)?.[1] ?? '');
}

/** `_$!<AssistantPhone>!$_` becomes "Assistant phone". */
function unwrapAppleLabel(label: string): string {
  const name = APPLE_LABEL_PATTERN.exec(label)?.[1];
  if (name === undefined) return label;
  return capitalize(name.replace(WORD_BOUNDARY_PATTERN, '$1 $2').toLowerCase());
}
