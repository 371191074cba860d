import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { useLocale } from '../../components/localeContext';
import { countDaysBetween } from '../../domain/dates/calendarDate';
import { formatDaysAgo } from '../../domain/formatting/durations';
import { joinLabels } from '../../domain/formatting/joinLabels';
import { formatDistance } from '../../domain/locations/distance';
import type { TripContact } from '../../domain/trips/planTrip';
import type { Trip } from '../../domain/trips/trip';
import { recordTripMeeting } from '../../store/actions/trips';
import { useStore, useToday } from '../../store/storeContext';

interface TripContactRowProps {
  trip: Trip;
  contact: TripContact;
}

export const TripContactRow = memo(function TripContactRow({
  trip,
  contact,
}: TripContactRowProps): ReactElement {
  const navigation = useNavigation();
  const store = useStore();
  const { distanceUnit, formatShortDate } = useLocale();
  const today = useToday();
  const { person, lastMeetingDate, tripMeetingDate, distanceKm } = contact;
  const hasMet = tripMeetingDate !== null;

  function getSubtitle(): string {
    if (tripMeetingDate === today) return 'Met today';
    if (tripMeetingDate !== null) return `Met on ${formatShortDate(tripMeetingDate, today)}`;
    if (distanceKm !== null) {
      return joinLabels(person.city, formatDistance(distanceKm, distanceUnit));
    }
    if (lastMeetingDate === null) return 'No meeting noted';
    return `Last met ${formatDaysAgo(countDaysBetween(lastMeetingDate, today))}`;
  }

  return (
    <ListRow
      title={person.name}
      subtitle={getSubtitle()}
      subtitleColor={hasMet ? 'success' : undefined}
      leading={<Avatar person={person} />}
      trailing={hasMet && <Icon icon={CircleCheck} size={24} color="success" />}
      action={
        !hasMet && (
          <Button
            title="We met"
            label={`We met, ${person.name}`}
            icon={Check}
            variant="tonal"
            isCompact
            onPress={() => recordTripMeeting(store, trip, person.id)}
          />
        )
      }
      onPress={() => navigation.navigate('PersonDetail', { personId: person.id })}
    />
  );
}, arePropsEqual);

/** `planTrip` creates new contacts after every change, so they are compared by their fields. */
function arePropsEqual(first: TripContactRowProps, second: TripContactRowProps): boolean {
  const keys = Object.keys(first.contact) as (keyof TripContact)[];
  return (
    first.trip === second.trip && keys.every((key) => first.contact[key] === second.contact[key])
  );
}
