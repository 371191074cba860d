import type { ReactElement } from 'react';

import { findImminentTrip } from '../../domain/trips/tripSchedule';
import { useStoreState } from '../../store/storeContext';
import { TripCard } from './TripCard';

/** Shows the next trip on Today, from a week before it until its last day. */
export function UpcomingTripCard(): ReactElement | null {
  const trip = useStoreState(({ data, today }) => findImminentTrip(data.trips, today));
  return trip ? <TripCard trip={trip} /> : null;
}
