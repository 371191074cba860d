import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Sheet } from '../../../components/overlays/Sheet';
import { useSheetCloseGuard } from '../../../components/overlays/sheetContext';
import { SheetFormActions } from '../../../components/overlays/SheetFormActions';
import { Text } from '../../../components/Text';
import { getHomeCityError } from '../../../domain/locations/getHomeCityError';
import { updateSettings } from '../../../store/actions/settings';
import { useStore, useStoreState } from '../../../store/storeContext';
import { LocationFields } from '../fields/LocationFields';

interface HomeCitySheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function HomeCitySheet({ isOpen, onClose }: HomeCitySheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Home city" onClose={onClose}>
      <HomeCityForm onDone={onClose} />
    </Sheet>
  );
}

function HomeCityForm({ onDone }: { onDone: () => void }): ReactElement {
  const store = useStore();
  const { homeCity, homeCountry } = useStoreState(({ data }) => data.settings);
  const { control, handleSubmit, formState, clearErrors } = useForm({
    defaultValues: { location: { city: homeCity ?? '', country: homeCountry ?? '' } },
    // A partly typed name is always unknown, so only Save validates.
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({
    control,
    name: 'location',
    rules: { validate: (location) => getHomeCityError(location) ?? true },
  });
  useSheetCloseGuard(formState.isDirty);

  function saveHomeCity(city: string | null, country: string | null): void {
    updateSettings(store, { homeCity: city, homeCountry: country });
    onDone();
  }

  const submitForm = handleSubmit(({ location }) =>
    saveHomeCity(location.city.trim(), location.country.trim() || null),
  );

  return (
    <>
      <Text variant="secondary">
        Distances are measured from here. Keeper never asks for your location.
      </Text>
      <LocationFields
        {...field.value}
        cityError={fieldState.error?.message}
        autoFocus={homeCity === null}
        onChange={(location) => {
          field.onChange(location);
          clearErrors();
        }}
      />
      <SheetFormActions
        deleteLabel="Remove home city"
        onSave={() => void submitForm()}
        onDelete={homeCity === null ? undefined : () => saveHomeCity(null, null)}
      />
    </>
  );
}
