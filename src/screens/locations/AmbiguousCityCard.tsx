import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { Text } from '../../components/Text';
import { type LocationText, resolveLocation } from '../../domain/locations/resolveLocation';
import { type CitySuggestion, createCitySuggestion } from '../../domain/locations/suggestLocations';
import { LocationChips } from './fields/LocationChips';
import { useLocationGroups } from './useLocationGroups';

interface AmbiguousCityCardProps {
  location: LocationText;
  /** Says what choosing a city does. */
  message: string;
  onSelect: (suggestion: CitySuggestion) => void;
}

/** Asks which city `location` means. Renders nothing unless it can mean several. */
export function AmbiguousCityCard({
  location,
  message,
  onSelect,
}: AmbiguousCityCardProps): ReactElement | null {
  const groups = useLocationGroups();
  const { candidates, country } = resolveLocation(location);
  if (candidates.length < 2) return null;
  return (
    <Card tint="yellow">
      <CardLabel icon={Signpost} title={`Which ${location.city}?`} tint="yellow" />
      <Text variant="secondary" color="text">
        {message}
      </Text>
      <LocationChips
        suggestions={candidates.map((city) => createCitySuggestion(city, groups))}
        getLabel={({ cityName, countryName }) =>
          country ? cityName : `${cityName}, ${countryName}`
        }
        onSelect={onSelect}
      />
    </Card>
  );
}
