import { getAlpha2Codes, getName, getSupportedLanguages } from 'i18n-iso-countries';

import { toLocationKey } from '../../src/domain/locations/toLocationKey';
import { COUNTRY_ALIASES, COUNTRY_NAME_LANGUAGES, COUNTRY_NAMES } from './countryCorrections';

export interface CountryNames {
  code: string;
  name: string;
  keys: string[];
}

const englishNames = new Intl.DisplayNames('en', { type: 'region' });

/** A name that several countries share, such as "Congo", identifies none of them. */
export function listCountryNames(): CountryNames[] {
  const countries = Object.entries(getAlpha2Codes()).map(([code, alpha3Code]) => {
    const name = COUNTRY_NAMES[code] ?? (englishNames.of(code) ?? code).replace(' & ', ' and ');
    return {
      code,
      name,
      primaryKeys: [name, code, alpha3Code, ...(COUNTRY_ALIASES[code] ?? [])].map(toLocationKey),
      translatedKeys: listTranslations(code).map(toLocationKey),
    };
  });

  return countries.map(({ code, name, primaryKeys, translatedKeys }) => {
    const otherKeys = new Set(
      countries
        .filter((other) => other.code !== code)
        .flatMap((other) => [...other.primaryKeys, ...other.translatedKeys]),
    );
    const unambiguousKeys = translatedKeys.filter((key) => !otherKeys.has(key));
    return { code, name, keys: [...new Set([...primaryKeys, ...unambiguousKeys])] };
  });
}

function listTranslations(code: string): string[] {
  const localLanguage = new Intl.Locale(`und-${code}`).maximize().language;
  return ['en', localLanguage, ...COUNTRY_NAME_LANGUAGES]
    .filter((language) => getSupportedLanguages().includes(language))
    .flatMap((language) => [
      ...(getName(code, language, { select: 'all' }) ?? []),
      new Intl.DisplayNames(language, { type: 'region' }).of(code) ?? code,
    ]);
}
