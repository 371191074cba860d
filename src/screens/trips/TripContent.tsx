import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo } from 'react';

import { StatusView } from '../../components/StatusView';
import { planTrip, type TripContact } from '../../domain/trips/planTrip';
import type { Trip } from '../../domain/trips/trip';
import { useAppData, useToday } from '../../store/storeContext';
import { type ListSection, SectionedList } from './SectionedList';
import { TripContactRow } from './TripContactRow';
import { TripEventCard } from './TripEventCard';
import { TripHeader } from './TripHeader';

export function TripContent({ trip }: { trip: Trip }): ReactElement {
  const data = useAppData();
  const today = useToday();
  const plan = useMemo(() => planTrip(trip, data, today), [trip, data, today]);
  const hasEnded = trip.endDate < today;

  function createContactSection(title: string, contacts: TripContact[]): ListSection {
    const entries = contacts.map((contact) => ({
      key: `person/${contact.person.id}`,
      render: () => <TripContactRow trip={trip} contact={contact} />,
    }));
    return { title, layout: 'rows', entries };
  }

  const sections: ListSection[] = [
    {
      title: hasEnded ? 'While you were there' : 'While you’re there',
      layout: 'cards',
      entries: plan.events.map((event) => ({
        key: `event/${event.key}`,
        render: () => <TripEventCard event={event} />,
      })),
    },
    createContactSection(hasEnded ? 'People there' : 'People to see', plan.residents),
    createContactSection('Might live there', plan.possibleResidents),
    createContactSection('Nearby', plan.nearby),
  ];

  return (
    <SectionedList
      header={<TripHeader trip={trip} />}
      sections={sections}
      footer={
        sections.some(({ entries }) => entries.length > 0) ? null : (
          <StatusView
            icon={Users}
            tint="teal"
            title="No one to see here yet"
            message={`Add ${trip.city} to someone’s profile and they’ll appear on this trip.`}
          />
        )
      }
    />
  );
}
