import type { ReactElement } from 'react';

import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { getFlagEmoji } from '../../../domain/locations/countries';
import type { Country } from '../../../domain/locations/locationDataset';

interface LocationChipsProps<Suggestion> {
  suggestions: readonly Suggestion[];
  getLabel: (suggestion: Suggestion) => string;
  onSelect: (suggestion: Suggestion) => void;
}

export function LocationChips<Suggestion extends { key: string; country: Country | null }>({
  suggestions,
  getLabel,
  onSelect,
}: LocationChipsProps<Suggestion>): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <ChipGroup>
      {suggestions.map((suggestion) => {
        const label = getLabel(suggestion);
        return (
          <Chip
            key={suggestion.key}
            title={suggestion.country ? `${getFlagEmoji(suggestion.country)} ${label}` : label}
            label={label}
            onPress={() => onSelect(suggestion)}
          />
        );
      })}
    </ChipGroup>
  );
}
