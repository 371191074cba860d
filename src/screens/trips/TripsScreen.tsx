import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';

import { AvatarStack } from '../../components/AvatarStack';
import { Button } from '../../components/Button';
import { DateBadge } from '../../components/DateBadge';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TopBar } from '../../components/layout/TopBar';
import { ListRow } from '../../components/lists/ListRow';
import { createListSection, SectionedList } from '../../components/lists/SectionedList';
import { useLocale } from '../../components/localeContext';
import { StatusView } from '../../components/StatusView';
import { formatTripDates } from '../../domain/trips/formatTripDates';
import type { Trip } from '../../domain/trips/trip';
import { listPastTrips, listUpcomingTrips } from '../../domain/trips/tripSchedule';
import { useStoreState, useToday } from '../../store/storeContext';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import type { ScreenProps } from '../routes';
import { usePeopleToSee } from './usePeopleToSee';

export function TripsScreen({ navigation }: ScreenProps<'Trips'>): ReactElement {
  const trips = useStoreState(({ data }) => data.trips);
  const today = useToday();

  const renderTrip = (trip: Trip): ReactElement => (
    <TripRow trip={trip} onPress={() => navigation.navigate('Trip', { tripId: trip.id })} />
  );

  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      {trips.length === 0 ? (
        <ScrollContent>
          <LargeTitle title="Trips" />
          <StatusView
            icon={Plane}
            tint="teal"
            title="No trips yet"
            message="Plan one to see who you could meet while you’re there."
          />
        </ScrollContent>
      ) : (
        <SectionedList
          header={<LargeTitle title="Trips" />}
          sections={[
            createListSection(listUpcomingTrips(trips, today), renderTrip, { title: 'Planned' }),
            createListSection(listPastTrips(trips, today), renderTrip, { title: 'Past' }),
          ]}
        />
      )}
      <BottomBar>
        <Button
          title="Plan a trip"
          icon={Plane}
          onPress={() => navigation.navigate('TripEditor', {})}
        />
      </BottomBar>
    </Screen>
  );
}

function TripRow({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const people = usePeopleToSee(trip);
  return (
    <ListRow
      title={trip.city}
      subtitle={formatTripDates(trip, today, locale)}
      leading={<DateBadge date={trip.startDate} />}
      trailing={!isNarrow && <AvatarStack people={people} />}
      hasChevron
      onPress={onPress}
    />
  );
}
