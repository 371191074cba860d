import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { toggleItem } from '../../domain/data/toggleItem';
import type { PeopleFilter } from '../../domain/people/filterPeople';
import { sortPeopleByName } from '../../domain/people/sortPeopleByName';
import { useStoreState } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { LocationFilterSheet } from './LocationFilterSheet';

interface FilterChipsProps extends Omit<PeopleFilter, 'query'> {
  onChange: (values: Partial<PeopleFilter>) => void;
}

export const FilterChips = memo(function FilterChips({
  circleIds,
  location,
  isArchivedOnly,
  onChange,
}: FilterChipsProps): ReactElement {
  const circles = useStoreState(({ data }) => data.circles);
  const people = useStoreState(({ data }) => data.people);
  const hasArchivedPeople = useMemo(
    () => sortPeopleByName(people).some((person) => person.isArchived),
    [people],
  );
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);
  const locationTitle = location?.label ?? 'Anywhere';

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        title={locationTitle}
        label={`Location, ${locationTitle}`}
        icon={MapPin}
        trailingIcon={ChevronDown}
        isSelected={location !== null}
        onPress={() => setIsLocationSheetOpen(true)}
      />
      {circles.map(({ id, name, color }) => (
        <Chip
          key={id}
          role="checkbox"
          title={name}
          dotColor={color}
          isSelected={circleIds.includes(id)}
          onPress={() => onChange({ circleIds: toggleItem(circleIds, id) })}
        />
      ))}
      {(hasArchivedPeople || isArchivedOnly) && (
        <Chip
          role="checkbox"
          title="Archived"
          icon={Archive}
          isSelected={isArchivedOnly}
          onPress={() => onChange({ isArchivedOnly: !isArchivedOnly })}
        />
      )}
      <LocationFilterSheet
        isOpen={isLocationSheetOpen}
        onClose={() => setIsLocationSheetOpen(false)}
        filter={location}
        onChange={(value) => onChange({ location: value })}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: 6,
  },
});
