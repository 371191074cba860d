import { createContext, use } from 'react';

import type { DateFormatter } from '../domain/formatting/createDateFormatter';
import type { LocalePreferences } from '../domain/formatting/localePreferences';

export type Locale = LocalePreferences & DateFormatter;

export const LocaleContext = createContext<Locale | null>(null);

/** Returns the device's locale preferences and the date formatting functions that follow them. */
export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale requires a LocaleContext provider');
  return locale;
}
