import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '../../components/fields/SearchField';
import { ChoiceRow } from '../../components/lists/ChoiceRow';
import { useLocale } from '../../components/localeContext';
import { SheetList } from '../../components/overlays/SheetList';
import { Text } from '../../components/Text';
import type { LocationText } from '../../domain/locations/resolveLocation';
import {
  listTimeZoneOptions,
  type TimeZoneOption,
} from '../../domain/timeZones/listTimeZoneOptions';
import { getZonedTime } from '../../domain/timeZones/zonedTime';
import { spacing } from '../../theme/metrics';
import { useCurrentMinute } from './useCurrentMinute';

interface TimeZonePickerProps {
  location: LocationText;
  timeZone: string | null;
  onSelect: (timeZone: string | null) => void;
}

export function TimeZonePicker({
  location,
  timeZone,
  onSelect,
}: TimeZonePickerProps): ReactElement {
  const { formatTime } = useLocale();
  const now = useCurrentMinute();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const options = listTimeZoneOptions(query, location);
  const selectedOption = options.find((option) => option.timeZone === timeZone);

  function renderOption({ item }: { item: TimeZoneOption }): ReactElement {
    const time = getZonedTime(now, item.timeZone);
    return (
      <ChoiceRow
        title={item.name}
        subtitle={
          time ? `${item.countryName} · ${formatTime(time.hour, time.minute)}` : item.countryName
        }
        isSelected={item === selectedOption}
        onPress={() => onSelect(item.timeZone)}
      />
    );
  }

  return (
    <>
      <SearchField label="Search a city or country" value={query} onChangeText={setQuery} />
      <SheetList
        data={options}
        keyExtractor={(option) => `${option.timeZone} ${option.name}`}
        renderItem={renderOption}
        ListHeaderComponent={
          isSearching ? null : (
            <ChoiceRow
              title="Automatic"
              subtitle="From their city or country"
              isSelected={timeZone === null}
              onPress={() => onSelect(null)}
            />
          )
        }
        ListEmptyComponent={
          <Text variant="secondary" isCentered style={styles.hint}>
            {isSearching
              ? 'No match. Try a large city with the same time.'
              : 'Search for any large city with the same time.'}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ hint: { padding: spacing.xl } });
