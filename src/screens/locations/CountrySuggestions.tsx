import type { ReactElement } from 'react';

import { suggestCountries } from '../../domain/locations/suggestLocations';
import { SuggestionChips } from './SuggestionChips';
import { useLocationGroups } from './useLocationGroups';

interface CountrySuggestionsProps {
  country: string;
  onSelect: (country: string) => void;
}

export function CountrySuggestions({ country, onSelect }: CountrySuggestionsProps): ReactElement {
  const suggestions = suggestCountries(country, useLocationGroups());
  return (
    <SuggestionChips
      suggestions={suggestions.filter(({ name }) => name !== country.trim())}
      getLabel={({ name }) => name}
      onSelect={({ name }) => onSelect(name)}
    />
  );
}
