import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LargeTitle } from '../../components/layout/LargeTitle';
import { useLocale } from '../../components/localeContext';
import { Notice } from '../../components/Notice';
import { joinLabels } from '../../domain/formatting/joinLabels';
import { resolveLocation } from '../../domain/locations/resolveLocation';
import { formatTimeDifference } from '../../domain/timeZones/formatTimeDifference';
import { formatTripDates } from '../../domain/trips/formatTripDates';
import { getTripTimeDifferenceMinutes } from '../../domain/trips/getTripTimeDifferenceMinutes';
import type { Trip } from '../../domain/trips/trip';
import { updateTrip } from '../../store/actions/trips';
import { useStore, useStoreState, useToday } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { AmbiguousCityCard } from '../locations/AmbiguousCityCard';

/** The destination and dates, and an explanation when the destination cannot be located. */
export function TripHeader({ trip }: { trip: Trip }): ReactElement {
  const store = useStore();
  const locale = useLocale();
  const today = useToday();
  const userTimeZone = useStoreState((state) => state.timeZone);
  const differenceMinutes = getTripTimeDifferenceMinutes(trip, userTimeZone, today);
  return (
    <View style={styles.header}>
      <LargeTitle
        title={trip.city}
        subtitle={joinLabels(
          trip.country,
          formatTripDates(trip, today, locale),
          differenceMinutes ? formatTimeDifference(differenceMinutes) : null,
        )}
      />
      <AmbiguousCityCard
        location={trip}
        message="Choose one to see who lives nearby."
        onSelect={({ cityName, countryName }) =>
          updateTrip(store, trip, { city: cityName, country: trip.country ?? countryName })
        }
      />
      {resolveLocation(trip).candidates.length === 0 && (
        <Notice
          icon={MapPinOff}
          tint="teal"
          title="Keeper doesn’t know this place"
          message="To see who lives nearby, choose a larger city close to it."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
