import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';

import { Button } from '../../../components/Button';
import { useSheetCloseGuard } from '../../../components/overlays/sheetContext';
import { personSchema } from '../../../domain/people/person';
import { setPeopleLocation } from '../../../store/actions/bulkEdits';
import { useStore } from '../../../store/storeContext';
import { LocationFields } from '../../locations/fields/LocationFields';
import type { BulkEditProps } from './bulkEditProps';

const formSchema = v.object({ location: v.pick(personSchema, ['city', 'country']) });

export function BulkLocationForm({ personIds, onDone }: BulkEditProps): ReactElement {
  const store = useStore();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { location: { city: '', country: '' } },
  });
  const { field } = useController({ control, name: 'location' });
  const city = field.value.city ?? '';
  const country = field.value.country ?? '';
  const errors = formState.errors.location;
  const isBlank = (city + country).trim() === '';
  useSheetCloseGuard(!isBlank);

  const submitForm = handleSubmit(({ location }) => {
    setPeopleLocation(store, personIds, location);
    onDone();
  });

  return (
    <>
      <LocationFields
        city={city}
        country={country}
        onChange={field.onChange}
        cityError={errors?.city?.message}
        countryError={errors?.country?.message}
      />
      <Button
        title={isBlank ? 'Remove location' : 'Set location'}
        variant={isBlank ? 'secondary' : 'primary'}
        onPress={() => void submitForm()}
      />
    </>
  );
}
