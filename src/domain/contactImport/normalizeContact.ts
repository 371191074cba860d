import type { CalendarDate } from '../dates/calendarDate';
import { getCountryName } from '../locations/countries';
import { PERSON_LIMITS as LIMITS } from '../people/personLimits';
import {
  MAX_CONTACT_INTERVAL_DAYS,
  MAX_LOCATION_NAME_LENGTH,
  MIN_CONTACT_INTERVAL_DAYS,
} from '../validation/fieldSchemas';
import type { ContactDraft, DraftAddress } from './contactDraft';
import type { ImportedContact, ImportIssue } from './importedContact';
import { normalizeBirthday, normalizeDate, normalizeImportantDates } from './normalizeDates';
import {
  CIRCLE_LIMITS,
  EMAIL_LIMITS,
  GIFT_IDEA_LIMITS,
  INTEREST_LIMITS,
  normalizeFollowUps,
  normalizeLabeledList,
  normalizeMoment,
  normalizeTextList,
  PHONE_LIMITS,
  SIZE_LIMITS,
} from './normalizeLists';
import { ValueLimiter } from './valueLimiter';

interface NormalizedContact {
  /** `null` when the record has nothing that can serve as a name. */
  contact: ImportedContact | null;
  issues: ImportIssue[];
}

const HOME_LABEL_PATTERN = /home|privat/i;
const COUNTRY_CODE_PATTERN = /^[a-z]{2}$/i;

/**
 * Turns a record from any source into valid values, with an issue for each value that is dropped or
 * shortened. `position`, such as "Row 12", is the subject of the issue for a record without a name.
 */
export function normalizeContact(
  draft: ContactDraft,
  position: string,
  today: CalendarDate,
): NormalizedContact {
  const limiter = new ValueLimiter();
  const phones = normalizeLabeledList(draft.phones, PHONE_LIMITS, limiter);
  const emails = normalizeLabeledList(draft.emails, EMAIL_LIMITS, limiter);
  const limitName = (text: string | null | undefined): string =>
    limiter.limitLine(text, LIMITS.nameLength, 'The name');
  const name =
    limitName(draft.name) ||
    limitName(draft.company) ||
    limitName(draft.nickname) ||
    limitName(emails[0]?.value) ||
    limitName(phones[0]?.value);
  if (!name) {
    return { contact: null, issues: [{ subject: position, reason: 'Skipped: there is no name' }] };
  }

  const { birthDay, birthMonth, birthYear } = normalizeBirthday(draft.birthday, today, limiter);
  const address = draft.addresses && selectHomeAddress(draft.addresses);
  const country = limiter.limitLine(address?.country, MAX_LOCATION_NAME_LENGTH, 'The country');
  const contact: ImportedContact = {
    sourceId: limiter.limitLine(draft.sourceId, LIMITS.sourceIdLength, 'The contact’s ID') || null,
    name,
    nickname: limiter.limitLine(draft.nickname, LIMITS.nicknameLength, 'The nickname') || null,
    birthDay,
    birthMonth,
    birthYear,
    city: limiter.limitLine(address?.city, MAX_LOCATION_NAME_LENGTH, 'The city') || null,
    country: (draft.isKeeperExport ? country : expandCountryCode(country)) || null,
    phones,
    emails,
    notes: limiter.limitText(draft.notes, LIMITS.notesLength, 'The text of the notes') || null,
    howMet: limiter.limitText(draft.howMet, LIMITS.howMetLength, '“How we met”') || null,
    photo: draft.photo ?? null,
    circleNames: normalizeTextList(draft.circleNames, CIRCLE_LIMITS, limiter),
    interests: normalizeTextList(draft.interests, INTEREST_LIMITS, limiter),
    sizes: normalizeLabeledList(draft.sizes, SIZE_LIMITS, limiter).map(({ label, value }) => ({
      label: label || 'Size',
      value,
    })),
    giftIdeas: normalizeTextList(draft.giftIdeas, GIFT_IDEA_LIMITS, limiter).map((title) => ({
      title,
    })),
    importantDates: draft.dates?.length ? normalizeImportantDates(draft.dates, today, limiter) : [],
    followUps: normalizeFollowUps(draft.followUps, limiter),
    moments: draft.moments?.map((moment) => normalizeMoment(moment, limiter)) ?? [],
    contactIntervalDays: normalizeInterval(draft.contactIntervalDays, limiter),
    lastContactAt: normalizeLastContact(draft, today, limiter),
    isArchived: draft.isArchived ?? false,
    isDeceased: draft.isDeceased ?? false,
  };
  const reasons = limiter.reasons.concat(draft.warnings ?? []);
  return { contact, issues: reasons.map((reason) => ({ subject: name, reason })) };
}

/** Among the addresses with a city or a country: the home address, else the first. */
function selectHomeAddress(addresses: readonly DraftAddress[]): DraftAddress | undefined {
  const candidates = addresses.filter(({ city, country }) => city?.trim() || country?.trim());
  return candidates.find(({ label }) => HOME_LABEL_PATTERN.test(label)) ?? candidates[0];
}

/** Only two-letter codes are expanded: "USA" and "UAE" are names as people write them. */
function expandCountryCode(country: string): string {
  if (!COUNTRY_CODE_PATTERN.test(country)) return country;
  return getCountryName(country.toUpperCase()) ?? country;
}

function normalizeInterval(days: number | null | undefined, limiter: ValueLimiter): number | null {
  if (!days) return null;
  const limitedDays = Math.min(
    Math.max(Math.round(days), MIN_CONTACT_INTERVAL_DAYS),
    MAX_CONTACT_INTERVAL_DAYS,
  );
  if (limitedDays !== days) {
    limiter.reasons.push(`The contact interval of ${days} days was changed to ${limitedDays}`);
  }
  return limitedDays;
}

function normalizeLastContact(
  { lastContactAt }: ContactDraft,
  today: CalendarDate,
  limiter: ValueLimiter,
): CalendarDate | null {
  const date = normalizeDate(lastContactAt, 'Last talked', today, limiter);
  if (date === null || date <= today) return date;
  limiter.reasons.push('“Last talked” was left out: it is in the future');
  return null;
}
