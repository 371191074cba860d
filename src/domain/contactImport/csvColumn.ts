/** What a CSV column can be read as, with the name that the user sees, in display order. */
export const CSV_FIELD_LABELS = {
  name: 'Full name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  nickname: 'Nickname',
  birthday: 'Birthday',
  phone: 'Phone number',
  email: 'Email address',
  city: 'City',
  country: 'Country',
  circles: 'Circles',
  notes: 'Notes',
  howMet: 'How we met',
  interests: 'Interests',
  giftIdeas: 'Gift ideas',
  size: 'Size',
  yearlyDate: 'Yearly date',
  oneOffDate: 'One-off date',
  lastContactAt: 'Last talked',
  contactIntervalDays: 'Contact interval in days',
  birthDay: 'Day of birth',
  birthMonth: 'Month of birth',
  birthYear: 'Year of birth',
  company: 'Company, if there is no name',
  label: 'Label for the next column',
  eventType: 'Kind of date',
  isYearKnown: 'Year is known (yes or no)',
  isArchived: 'Archived (yes or no)',
  isDeceased: 'Has died (yes or no)',
  sourceId: 'Keeper ID',
} as const;

export type CsvField = keyof typeof CSV_FIELD_LABELS;

/** One entry per column, in file order. `null` skips the column. Columns may share a field. */
export type CsvMapping = readonly (CsvField | null)[];

export interface CsvColumn {
  /** The header cell, or a position such as "Column 3" when the file has none. */
  header: string;
  /** The first few distinct non-blank values. Empty when the whole column is blank. */
  sampleValues: string[];
  field: CsvField | null;
}
