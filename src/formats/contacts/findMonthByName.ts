import { foldText } from '../../domain/text/foldText';

/** In order of precedence, for abbreviations that several languages share. */
const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'sv', 'da', 'pl', 'tr', 'ru'];
const MIN_ABBREVIATION_LENGTH = 3;
const WORD_PATTERN = /[^\d\s.,]{3,}/;

const monthNamesByLanguage = new Map<string, string[]>();

/** Returns 1 to 12 for a month's name or the start of one, or `null` for any other word. */
export function findMonthByName(word: string): number | null {
  const foldedWord = foldText(word);
  if (foldedWord.length < MIN_ABBREVIATION_LENGTH) return null;
  // German spreadsheets abbreviate März in a way that is not a prefix.
  if (foldedWord === 'mrz') return 3;
  for (const language of LANGUAGES) {
    const months = getMonthNames(language).flatMap((name, index) =>
      name.startsWith(foldedWord) ? index + 1 : [],
    );
    // "jui" starts both juin and juillet.
    if (months.length > 1) return null;
    if (months[0]) return months[0];
  }
  return null;
}

export function getMonthNames(language: string): string[] {
  const cachedNames = monthNamesByLanguage.get(language);
  if (cachedNames) return cachedNames;
  // With a day in the format, inflecting languages give the form that appears in dates.
  const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long' });
  const names = Array.from({ length: 12 }, (_, monthIndex) =>
    foldText(WORD_PATTERN.exec(format.format(new Date(2000, monthIndex, 15)))?.[0] ?? ''),
  );
  monthNamesByLanguage.set(language, names);
  return names;
}
