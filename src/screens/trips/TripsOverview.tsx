import { useNavigation } from '@react-navigation/native';
import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { joinLabels } from '../../domain/formatting/joinLabels';
import { listUpcomingTrips } from '../../domain/trips/tripSchedule';
import { useStoreState, useToday } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { TripCard } from './TripCard';

/** The next trip, and a link to the others when there are any. */
export function TripsOverview(): ReactElement | null {
  const navigation = useNavigation();
  const trips = useStoreState(({ data }) => data.trips);
  const upcomingTrips = listUpcomingTrips(trips, useToday());
  const [nextTrip] = upcomingTrips;
  const pastCount = trips.length - upcomingTrips.length;
  if (trips.length === 0) return null;

  return (
    <View style={styles.overview}>
      {nextTrip && <TripCard trip={nextTrip} />}
      {trips.some((trip) => trip !== nextTrip) && (
        <ListGroup>
          <ListRow
            title="All trips"
            subtitle={joinLabels(
              upcomingTrips.length > 0 && `${upcomingTrips.length} planned`,
              pastCount > 0 && `${pastCount} past`,
            )}
            leading={<IconBadge icon={Luggage} tint="teal" size={44} />}
            hasChevron
            onPress={() => navigation.navigate('Trips')}
          />
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.md } });
