import Building from 'lucide-react-native/icons/building-2';
import House from 'lucide-react-native/icons/house';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { IconBadge } from '../../components/IconBadge';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { createListSection, SectionedList } from '../../components/lists/SectionedList';
import { useLocale } from '../../components/localeContext';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { joinLabels } from '../../domain/formatting/joinLabels';
import { type CityGroup, isNamedGroup } from '../../domain/locations/groupPeopleByLocation';
import { getCityDistanceKm, sortByDistance } from '../../domain/locations/homeDistance';
import { resolveLocation } from '../../domain/locations/resolveLocation';
import { formatTimeDifference } from '../../domain/timeZones/formatTimeDifference';
import { resolveTimeZone } from '../../domain/timeZones/resolveTimeZone';
import { renameCountry } from '../../store/actions/locations';
import { useStore } from '../../store/storeContext';
import type { ScreenProps } from '../routes';
import { useLocalTime } from '../timeZones/useLocalTime';
import { CountryBadge } from './CountryBadge';
import { EmptyLocationScreen } from './EmptyLocationScreen';
import { useDistanceSort } from './homeCity/useDistanceSort';
import { useHomeCity } from './homeCity/useHomeCity';
import { formatHomeDistance } from './locationLabels';
import { LocationRow } from './LocationRow';
import { RenameLocationButton } from './RenameLocationButton';
import { useLocationGroups } from './useLocationGroups';
import { useRenameableGroup } from './useRenameableGroup';

export function CountryScreen({ navigation, route }: ScreenProps<'Country'>): ReactElement {
  const store = useStore();
  const { distanceUnit } = useLocale();
  const [group, addGroupKey] = useRenameableGroup(useLocationGroups(), route.params.countryKey);
  const home = useHomeCity();
  const { isSortedByDistance, sortAction, homeCitySheet } = useDistanceSort();
  const localTime = useLocalTime(
    resolveTimeZone({ city: null, country: group?.country?.code ?? null }),
  );
  if (!group) return <EmptyLocationScreen onBack={navigation.goBack} />;

  const getDistanceKm = (city: CityGroup): number | null => getCityDistanceKm(home, city);
  const hasSortableCities = group.cities.filter(({ location }) => location.city).length > 1;
  const cities = createListSection(
    isSortedByDistance ? sortByDistance(group.cities, getDistanceKm) : group.cities,
    (city) => (
      <LocationRow
        name={city.name}
        detail={formatHomeDistance(getDistanceKm(city), distanceUnit) ?? ''}
        leading={<CityBadge group={city} isHome={getDistanceKm(city) === 0} />}
        people={city.people}
        onPress={() => navigation.navigate('City', { countryKey: group.key, cityKey: city.key })}
      />
    ),
    { title: 'Cities', action: hasSortableCities ? sortAction : undefined },
  );

  return (
    <Screen>
      <TopBar onBack={navigation.goBack}>
        {isNamedGroup(group) && (
          <RenameLocationButton
            fieldLabel="Country"
            name={group.name}
            onRename={(country) => {
              addGroupKey(resolveLocation({ city: null, country }).countryKey);
              renameCountry(store, group.key, country);
            }}
          />
        )}
      </TopBar>
      <SectionedList
        header={
          <LargeTitle
            title={group.name}
            subtitle={joinLabels(
              formatPersonCount(group.personCount),
              localTime && formatTimeDifference(localTime.differenceMinutes),
            )}
            trailing={group.country && <CountryBadge group={group} />}
          />
        }
        sections={[cities]}
      />
      {homeCitySheet}
    </Screen>
  );
}

function CityBadge({ group, isHome }: { group: CityGroup; isHome: boolean }): ReactElement {
  if (!isNamedGroup(group)) return <IconBadge icon={MapPinOff} size={44} />;
  return <IconBadge icon={isHome ? House : Building} tint="teal" size={44} />;
}
