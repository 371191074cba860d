import type { Person } from '../people/person';

export interface SearchField {
  /** Introduces the text in a result row. `null` for text that explains itself. */
  label: string | null;
  text: string;
}

/** Returns every searchable text except the name, in the order in which a row prefers to show it. */
export function listSearchFields(person: Person): SearchField[] {
  const fields = [
    { label: 'Nickname', text: person.nickname },
    { label: null, text: [person.city, person.country].filter(Boolean).join(', ') },
    { label: 'Interests', text: person.interests.join(', ') },
    { label: 'How we met', text: person.howMet },
    { label: 'Notes', text: person.notes },
    ...person.emails.map(({ value }) => ({ label: null, text: value })),
    // The digits alone let a number match however it was spaced.
    ...person.phones.flatMap(({ value }) => [
      { label: null, text: value },
      { label: null, text: value.replace(/\D/g, '') },
    ]),
  ];
  return fields.filter((field): field is SearchField => Boolean(field.text));
}
