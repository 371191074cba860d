import Plane from 'lucide-react-native/icons/plane';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { createListSection, SectionedList } from '../../components/lists/SectionedList';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { joinLabels } from '../../domain/formatting/joinLabels';
import { isNamedGroup, NO_LOCATION_KEY } from '../../domain/locations/groupPeopleByLocation';
import { resolveLocation } from '../../domain/locations/resolveLocation';
import { sortSubsetByName } from '../../domain/people/sortPeopleByName';
import { renameCity } from '../../store/actions/locations';
import { useStore } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { AmbiguousCityCard } from './AmbiguousCityCard';
import { CityFacts } from './CityFacts';
import { EmptyLocationScreen } from './EmptyLocationScreen';
import { useHomeCity } from './homeCity/useHomeCity';
import { RenameLocationButton } from './RenameLocationButton';
import { ResidentRow } from './ResidentRow';
import { useLocationGroups } from './useLocationGroups';
import { useRenameableGroup } from './useRenameableGroup';

/** Lists the people of one city group, which may be "No city" or "No location". */
export function CityScreen({ navigation, route }: ScreenProps<'City'>): ReactElement {
  const { countryKey, cityKey } = route.params;
  const store = useStore();
  const home = useHomeCity();
  const countryGroup = useLocationGroups().find(({ key }) => key === countryKey);
  const [group, addGroupKey] = useRenameableGroup(countryGroup?.cities ?? [], cityKey);
  const people = useMemo(() => sortSubsetByName(group?.people ?? []), [group]);
  if (!countryGroup || !group) return <EmptyLocationScreen onBack={navigation.goBack} />;

  const isCity = isNamedGroup(group);
  const isHome = home !== null && group.location.city === home;
  const country = isNamedGroup(countryGroup) ? countryGroup.name : null;
  const location = { city: isCity ? group.name : null, country };
  const applyName = (city: string): void => {
    addGroupKey(resolveLocation({ city, country }).cityKey);
    renameCity(store, countryKey, group.key, city);
  };

  return (
    <Screen>
      <TopBar onBack={navigation.goBack}>
        {isCity && (
          <RenameLocationButton fieldLabel="City" name={group.name} onRename={applyName} />
        )}
      </TopBar>
      <SectionedList
        header={
          <View style={styles.header}>
            <LargeTitle
              title={countryKey === NO_LOCATION_KEY ? countryGroup.name : group.name}
              subtitle={joinLabels(
                country,
                formatPersonCount(people.length),
                isHome && 'your home city',
              )}
            />
            {country !== null && (
              <AmbiguousCityCard
                location={location}
                message="Choose one for everyone here to see local time and distance. If they live in different ones, edit each profile."
                onSelect={({ cityName }) => applyName(cityName)}
              />
            )}
            <CityFacts location={location} />
          </View>
        }
        sections={[
          createListSection(people, (person) => <ResidentRow person={person} />, {
            title: 'People',
          }),
        ]}
      />
      {isCity && !isHome && (
        <BottomBar>
          <Button
            title="Plan a trip"
            label={`Plan a trip to ${group.name}`}
            icon={Plane}
            onPress={() => navigation.navigate('TripEditor', { city: group.name, country })}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
