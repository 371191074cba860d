import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { CityRow, Country, CountryCities } from '../src/domain/locations/locationDataset';
import { assignTimeZones } from './locations/assignTimeZones';
import { listCountryNames } from './locations/listCountryNames';
import { readSourceCities, type SourceCity } from './locations/readSourceCities';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/domain/locations');
const MAX_DATASET_BYTES = 600_000;

/** Two decimals locate a city to about one kilometre. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

function encodeCities(cities: SourceCity[], cityZones: string[]): CountryCities {
  const timeZones = [...new Set(cityZones)];
  const regionsByName = new Map(cities.map(({ region }) => [region[0], region]));
  const regionNames = [...regionsByName.keys()];
  const rows = cities.map((city, index): CityRow => {
    const row = [
      city.name,
      regionNames.indexOf(city.region[0]),
      roundCoordinate(city.latitude),
      roundCoordinate(city.longitude),
      timeZones.findIndex((zone) => zone === cityZones[index]),
      Math.round(city.population / 1000),
    ] as const;
    return city.aliases.length > 0 ? [...row, city.aliases] : row;
  });
  return { regions: [...regionsByName.values()], timeZones, cities: rows };
}

function generateLocations(): void {
  const sourceCities = readSourceCities();
  const countryNames = listCountryNames();
  const countryCodes = new Set(countryNames.map(({ code }) => code));
  const invalidCity = sourceCities.find(({ countryCode }) => !countryCodes.has(countryCode));
  if (invalidCity) {
    throw new Error(
      `City "${invalidCity.name}" has unknown countryCode ${invalidCity.countryCode}`,
    );
  }

  const countries: Country[] = [];
  const citiesByCountryCode: Record<string, CountryCities> = {};
  for (const country of countryNames) {
    const cities = sourceCities.filter(({ countryCode }) => countryCode === country.code);
    const { distinctZones, cityZones } = assignTimeZones(country.code, cities);
    countries.push({ ...country, timeZones: distinctZones });
    if (cities.length > 0) citiesByCountryCode[country.code] = encodeCities(cities, cityZones);
  }

  const countriesJson = JSON.stringify(countries);
  const citiesJson = JSON.stringify(citiesByCountryCode);
  const byteCount = Buffer.byteLength(countriesJson + citiesJson);
  if (byteCount > MAX_DATASET_BYTES) {
    throw new Error(`The dataset has ${byteCount} bytes; the limit is ${MAX_DATASET_BYTES}`);
  }
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'countries.generated.json'), `${countriesJson}\n`);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'cities.generated.json'), `${citiesJson}\n`);
  console.log(`${countries.length} countries, ${sourceCities.length} cities, ${byteCount} bytes`);
}

generateLocations();
