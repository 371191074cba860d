import { type ReactElement, useState } from 'react';
import * as v from 'valibot';

import { Button } from '../../../components/Button';
import { useSheetCloseGuard } from '../../../components/overlays/sheetContext';
import { personSchema } from '../../../domain/people/person';
import { setPeopleLocation } from '../../../store/actions/bulkEdits';
import { useStore } from '../../../store/storeContext';
import { LocationFields } from '../../locations/LocationFields';
import type { BulkEditProps } from './bulkEditProps';

const locationSchema = v.pick(personSchema, ['city', 'country']);

export function BulkLocationForm({ personIds, onDone }: BulkEditProps): ReactElement {
  const store = useStore();
  const [location, setLocation] = useState({ city: '', country: '' });
  const result = v.safeParse(locationSchema, location);
  const errors = result.issues && v.flatten<typeof locationSchema>(result.issues).nested;
  const isBlank = (location.city + location.country).trim() === '';
  useSheetCloseGuard(!isBlank);

  function saveLocation(): void {
    if (!result.success) return;
    setPeopleLocation(store, personIds, result.output);
    onDone();
  }

  return (
    <>
      <LocationFields
        {...location}
        onChange={setLocation}
        cityError={errors?.city?.[0]}
        countryError={errors?.country?.[0]}
      />
      <Button
        title={isBlank ? 'Remove location' : 'Set location'}
        variant={isBlank ? 'secondary' : 'primary'}
        onPress={saveLocation}
      />
    </>
  );
}
