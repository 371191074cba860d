import type { ReactElement } from 'react';

import { Sheet } from '../../components/overlays/Sheet';
import type { LocationFilter } from '../../domain/locations/locationFilter';
import { LocationFilterPicker } from './LocationFilterPicker';

interface LocationFilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  filter: LocationFilter | null;
  onChange: (filter: LocationFilter | null) => void;
}

/** Picks a country and then optionally a city. */
export function LocationFilterSheet({
  isOpen,
  ...pickerProps
}: LocationFilterSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Filter by place" isTall onClose={pickerProps.onClose}>
      <LocationFilterPicker {...pickerProps} />
    </Sheet>
  );
}
