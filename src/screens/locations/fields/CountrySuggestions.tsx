import type { ReactElement } from 'react';

import { suggestCountries } from '../../../domain/locations/suggestLocations';
import { useLocationGroups } from '../useLocationGroups';
import { LocationChips } from './LocationChips';

interface CountrySuggestionsProps {
  country: string;
  onSelect: (country: string) => void;
}

export function CountrySuggestions({ country, onSelect }: CountrySuggestionsProps): ReactElement {
  const suggestions = suggestCountries(country, useLocationGroups());
  return (
    <LocationChips
      suggestions={suggestions.filter(({ name }) => name !== country.trim())}
      getLabel={({ name }) => name}
      onSelect={({ name }) => onSelect(name)}
    />
  );
}
