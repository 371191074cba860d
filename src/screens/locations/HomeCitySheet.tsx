import { type ReactElement, useState } from 'react';
import * as v from 'valibot';

import { Sheet } from '../../components/overlays/Sheet';
import { useSheetCloseGuard } from '../../components/overlays/sheetContext';
import { SheetFormActions } from '../../components/overlays/SheetFormActions';
import { Text } from '../../components/Text';
import { resolveLocation } from '../../domain/locations/resolveLocation';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_LOCATION_NAME_LENGTH,
} from '../../domain/validation/fieldSchemas';
import { updateSettings } from '../../store/actions/settings';
import { useStore, useStoreState } from '../../store/storeContext';
import { LocationFields } from './LocationFields';

const homeCitySchema = v.object({
  city: createRequiredTextSchema('City', MAX_LOCATION_NAME_LENGTH),
  country: createOptionalTextSchema('Country', MAX_LOCATION_NAME_LENGTH),
});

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
  const { homeCity, homeCountry } = useStoreState((state) => state.data.settings);
  const savedLocation = { city: homeCity ?? '', country: homeCountry ?? '' };
  const [location, setLocation] = useState(savedLocation);
  const [error, setError] = useState<string>();
  useSheetCloseGuard(
    location.city !== savedLocation.city || location.country !== savedLocation.country,
  );

  function saveHomeCity(city: string | null, country: string | null): void {
    updateSettings(store, { homeCity: city, homeCountry: country });
    onDone();
  }

  function submitForm(): void {
    const message = getHomeCityError(location);
    setError(message);
    if (!message) saveHomeCity(location.city.trim(), location.country.trim() || null);
  }

  return (
    <>
      <Text variant="secondary">
        Distances are measured from here. Keeper never asks for your location.
      </Text>
      <LocationFields
        {...location}
        cityError={error}
        autoFocus={homeCity === null}
        onChange={(changedLocation) => {
          setLocation(changedLocation);
          setError(undefined);
        }}
      />
      <SheetFormActions
        deleteLabel="Remove home city"
        onSave={submitForm}
        onDelete={homeCity === null ? undefined : () => saveHomeCity(null, null)}
      />
    </>
  );
}

/** A home city serves only to measure distance, so it must be one that the dataset resolves. */
function getHomeCityError(location: { city: string; country: string }): string | undefined {
  const { city, candidates, countryKey, country } = resolveLocation(location);
  const { issues } = v.safeParse(homeCitySchema, location);
  if (issues) return issues[0].message;
  if (city) return undefined;
  if (countryKey && !country) return 'Keeper doesn’t know that country. Check its spelling.';
  if (candidates.length > 1) return 'Choose one of the cities below';
  return 'Keeper doesn’t know this place. Try the nearest large city.';
}
