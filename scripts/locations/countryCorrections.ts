/** Languages whose names of every country are recognised, besides each country's own language. */
export const COUNTRY_NAME_LANGUAGES = ['de', 'es', 'fr', 'it', 'nl', 'pt'];

/** Everyday English names, where the Unicode CLDR name is a formal or compound one. */
export const COUNTRY_NAMES: Record<string, string> = {
  CD: 'DR Congo',
  CG: 'Republic of the Congo',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macao',
  PS: 'Palestine',
  TR: 'Türkiye',
};

/** Common names that i18n-iso-countries lacks. */
export const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['Emirates'],
  BA: ['Bosnia'],
  CD: ['DRC'],
  CH: ['Schweiz', 'Suisse', 'Svizzera'],
  CV: ['Cabo Verde', 'Cape Verde'],
  CZ: ['Česko'],
  GB: ['Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland', 'Großbritannien'],
  GR: ['Hellas'],
  IE: ['Éire', 'Republic of Ireland'],
  KR: ['Korea', '한국'],
  MK: ['Macedonia'],
  MM: ['Burma'],
  MO: ['Macau'],
  NL: ['Holland', 'The Netherlands'],
  NO: ['Norge'],
  NZ: ['Aotearoa'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  TR: ['Turkey'],
  US: ['America', 'The United States', 'Vereinigte Staaten', 'États-Unis', 'EE. UU.', 'EUA'],
  VA: ['Vatican'],
  VN: ['Viet Nam'],
};

/** Countries with one legal time, for which the time zone database also lists a second zone. */
export const SINGLE_TIME_ZONES: Record<string, string> = {
  CN: 'Asia/Shanghai',
  XK: 'Europe/Belgrade',
};
