import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabTitle } from '../../components/layout/TabTitle';
import {
  createListSection,
  type ListCell,
  SectionedList,
} from '../../components/lists/SectionedList';
import { useLocale } from '../../components/localeContext';
import { StatusView } from '../../components/StatusView';
import {
  type CountryGroup,
  NO_CITY_KEY,
  NO_LOCATION_KEY,
} from '../../domain/locations/groupPeopleByLocation';
import { getCountryDistanceKm, sortByDistance } from '../../domain/locations/homeDistance';
import { spacing } from '../../theme/metrics';
import { TripsOverview } from '../trips/TripsOverview';
import { CountryBadge } from './CountryBadge';
import { useDistanceSort } from './homeCity/useDistanceSort';
import { useHomeCity } from './homeCity/useHomeCity';
import {
  formatCityNames,
  formatHomeDistance,
  formatLocationSummary,
  NO_LOCATIONS_MESSAGE,
} from './locationLabels';
import { LocationRow } from './LocationRow';
import { useLocationGroups } from './useLocationGroups';

/** The Places tab. */
export function LocationsScreen(): ReactElement {
  const navigation = useNavigation();
  const { distanceUnit } = useLocale();
  const groups = useLocationGroups();
  const home = useHomeCity();
  const listRef = useRef<FlashListRef<ListCell>>(null);
  useScrollToTop(listRef);
  const { isSortedByDistance, sortAction, homeCitySheet } = useDistanceSort();
  const hasLocations = groups.some(({ key }) => key !== NO_LOCATION_KEY);
  const getDistanceKm = (group: CountryGroup): number | null => getCountryDistanceKm(home, group);

  function openGroup({ key }: CountryGroup): void {
    if (key !== NO_LOCATION_KEY) navigation.navigate('Country', { countryKey: key });
    else navigation.navigate('City', { countryKey: key, cityKey: NO_CITY_KEY });
  }

  function renderRow(group: CountryGroup): ReactElement {
    const distanceText =
      isSortedByDistance && formatHomeDistance(getDistanceKm(group), distanceUnit);
    return (
      <LocationRow
        name={group.name}
        detail={distanceText || formatCityNames(group)}
        leading={<CountryBadge group={group} />}
        people={group.cities.flatMap(({ people }) => people)}
        onPress={() => openGroup(group)}
      />
    );
  }

  const countries = createListSection(
    isSortedByDistance ? sortByDistance(groups, getDistanceKm) : groups,
    renderRow,
    {
      title: hasLocations ? 'Countries' : undefined,
      action: groups.length > 1 ? sortAction : undefined,
    },
  );

  const header = (
    <View style={styles.header}>
      <TabTitle
        title="Places"
        subtitle={hasLocations ? formatLocationSummary(groups) : undefined}
        trailing={
          <Button
            title="Plan a trip"
            variant="plain"
            isCompact
            style={styles.planButton}
            onPress={() => navigation.navigate('TripEditor', {})}
          />
        }
      />
      <TripsOverview />
      {!hasLocations && (
        <View style={styles.emptyState}>
          <StatusView
            icon={MapPin}
            tint="teal"
            title="Where your people live"
            message={NO_LOCATIONS_MESSAGE}
          >
            {groups.length === 0 && (
              <Button
                title="Add a person"
                onPress={() => navigation.navigate('PersonEditor', {})}
              />
            )}
          </StatusView>
        </View>
      )}
    </View>
  );

  return (
    <Screen>
      {groups.length === 0 ? (
        <ScrollContent>{header}</ScrollContent>
      ) : (
        <SectionedList ref={listRef} header={header} sections={[countries]} />
      )}
      {homeCitySheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, gap: spacing.lg },
  // This width breaks the message into two even lines.
  emptyState: { flexGrow: 1, width: 280, alignSelf: 'center' },
  planButton: { marginHorizontal: -spacing.sm },
});
