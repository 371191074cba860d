import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo } from 'react';

import { createListSection, SectionedList } from '../../components/lists/SectionedList';
import { StatusView } from '../../components/StatusView';
import { planTrip, type TripContact } from '../../domain/trips/planTrip';
import type { Trip } from '../../domain/trips/trip';
import { useAppData, useToday } from '../../store/storeContext';
import { TripContactRow } from './TripContactRow';
import { TripEventCard } from './TripEventCard';
import { TripHeader } from './TripHeader';

export function TripContent({ trip }: { trip: Trip }): ReactElement {
  const data = useAppData();
  const today = useToday();
  const plan = useMemo(() => planTrip(trip, data, today), [trip, data, today]);
  const hasEnded = trip.endDate < today;

  const renderContact = (contact: TripContact): ReactElement => (
    <TripContactRow trip={trip} contact={contact} />
  );

  const sections = [
    createListSection(plan.events, (event) => <TripEventCard event={event} />, {
      title: hasEnded ? 'While you were there' : 'While you’re there',
      layout: 'cards',
    }),
    createListSection(plan.residents, renderContact, {
      title: hasEnded ? 'People there' : 'People to see',
    }),
    createListSection(plan.possibleResidents, renderContact, { title: 'Might live there' }),
    createListSection(plan.nearby, renderContact, { title: 'Nearby' }),
  ];

  return (
    <SectionedList
      header={<TripHeader trip={trip} />}
      sections={sections}
      footer={
        sections.some((section) => section.length > 0) ? null : (
          <StatusView
            icon={Users}
            tint="teal"
            title="No one to see here yet"
            message="Add this city to someone’s profile and they’ll appear on this trip."
          />
        )
      }
    />
  );
}
