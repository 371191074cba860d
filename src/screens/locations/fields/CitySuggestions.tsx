import type { ReactElement } from 'react';

import { Text } from '../../../components/Text';
import { resolveLocation } from '../../../domain/locations/resolveLocation';
import {
  type CitySuggestion,
  createCitySuggestion,
  suggestCities,
} from '../../../domain/locations/suggestLocations';
import { useLocationGroups } from '../useLocationGroups';
import { LocationChips } from './LocationChips';

interface CitySuggestionsProps {
  city: string;
  country: string;
  /** The choice between cities of one name is shown even when the field is not being edited. */
  isEditing: boolean;
  onSelect: (location: { city: string; country: string }) => void;
}

export function CitySuggestions({
  city,
  country,
  isEditing,
  onSelect,
}: CitySuggestionsProps): ReactElement {
  const groups = useLocationGroups();
  const { candidates, countryKey } = resolveLocation({ city, country });
  const isAmbiguous = candidates.length > 1;
  const isInEnteredCountry = ({ countryName }: CitySuggestion): boolean =>
    countryName === null ||
    resolveLocation({ city: null, country: countryName }).countryKey === countryKey;

  function listSuggestions(): CitySuggestion[] {
    if (isAmbiguous) return candidates.map((candidate) => createCitySuggestion(candidate, groups));
    if (!isEditing) return [];
    return suggestCities(city, country, groups).filter(
      (suggestion) => suggestion.cityName !== city.trim() || !isInEnteredCountry(suggestion),
    );
  }

  return (
    <>
      {isAmbiguous && (
        <Text variant="secondary">There’s more than one {city.trim()}. Which do you mean?</Text>
      )}
      <LocationChips
        suggestions={listSuggestions()}
        getLabel={(suggestion) =>
          isInEnteredCountry(suggestion)
            ? suggestion.cityName
            : `${suggestion.cityName}, ${suggestion.countryName}`
        }
        onSelect={(suggestion) =>
          onSelect({
            city: suggestion.cityName,
            country: isInEnteredCountry(suggestion) ? country : (suggestion.countryName ?? ''),
          })
        }
      />
    </>
  );
}
