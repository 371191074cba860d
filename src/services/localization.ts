import type { LocalePreferences } from '../domain/formatting/localePreferences';

export interface Localization {
  getPreferences(): LocalePreferences;
}
