import type { ReactElement } from 'react';

import { LocationFields } from '../../locations/fields/LocationFields';
import { TimeZoneField } from '../../timeZones/TimeZoneField';
import type { SectionProps } from './sectionProps';

export function LocationSection({ form, errors, onChange }: SectionProps): ReactElement {
  const { city, country, timeZone } = form;
  return (
    <>
      <LocationFields
        city={city}
        country={country}
        onChange={onChange}
        cityError={errors.city}
        countryError={errors.country}
      />
      {Boolean(city || country || timeZone) && (
        <TimeZoneField
          city={city}
          country={country}
          timeZone={timeZone}
          onChange={(value) => onChange({ timeZone: value })}
        />
      )}
    </>
  );
}
