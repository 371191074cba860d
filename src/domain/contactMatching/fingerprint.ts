import type { ImportedContact } from '../contactImport/importedContact';

const FINGERPRINT_PREFIX = 'fingerprint:';
/** Longer text contributes its start and its length. */
const MAX_HASHED_TEXT_LENGTH = 64;

/**
 * Returns a hash of the main values of `card`, without its photo. Stored among a person's
 * `sourceIds`, it recognises a card that was imported before, whatever the user has edited since.
 */
export function getFingerprint(card: ImportedContact): string {
  const values = [
    card.sourceId,
    card.name,
    card.nickname,
    card.birthDay,
    card.birthMonth,
    card.birthYear,
    card.city,
    card.country,
    abbreviateText(card.notes),
    abbreviateText(card.howMet),
    card.contactIntervalDays,
    card.lastContactAt,
    card.isDeceased ? 1 : null,
  ];
  for (const { value } of card.phones) values.push(value);
  for (const { value } of card.emails) values.push(value);
  for (const { value } of card.sizes) values.push(value);
  for (const { date } of card.importantDates) values.push(date);
  for (const { text } of card.followUps) values.push(text);
  for (const { title } of card.giftIdeas) values.push(title);
  for (const { date } of card.moments) values.push(date);
  return FINGERPRINT_PREFIX + hashText(values.concat(card.circleNames, card.interests).join('|'));
}

export function isFingerprint(sourceId: string): boolean {
  return sourceId.startsWith(FINGERPRINT_PREFIX);
}

function abbreviateText(text: string | null): string | null {
  return text && `${text.slice(0, MAX_HASHED_TEXT_LENGTH)}${text.length}`;
}

/** A polynomial hash modulo a 45-bit prime, small enough that each step is exact in a double. */
function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 251 + text.charCodeAt(index)) % 35_184_372_088_777;
  }
  return hash.toString(36);
}
