import type { ReactElement } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { AVATAR_DIVIDER_INSET } from '../../components/lists/ListGroupItem';
import { describeEvent, isCelebratedBirthday } from '../../domain/events/describeEvent';
import type { PersonEvent } from '../../domain/events/listEvents';
import type { RankedList } from '../../domain/today/rankedList';
import { BirthdayCard } from './BirthdayCard';
import { CollapsibleSection } from './CollapsibleSection';
import { PersonTaskRow } from './PersonTaskRow';

/** Further birthdays are rows, so that the sections below stay within reach. */
const MAX_CARD_COUNT = 2;

export function TodayEventsSection({ events }: { events: RankedList<PersonEvent> }): ReactElement {
  const hasBirthday = events.firstItems.some(({ label }) => label === null);
  return (
    <CollapsibleSection
      title={hasBirthday ? 'Birthdays today' : 'Important dates today'}
      list={events}
      renderItems={renderEvents}
    />
  );
}

function renderEvents(events: readonly PersonEvent[]): ReactElement {
  const cardEvents = events.slice(0, MAX_CARD_COUNT).filter(isCelebratedBirthday);
  const rowEvents = events.slice(cardEvents.length);
  return (
    <>
      {cardEvents.map((event) => (
        <BirthdayCard key={event.key} person={event.person} description={describeEvent(event)} />
      ))}
      {rowEvents.length > 0 && (
        <ListGroup dividerInset={AVATAR_DIVIDER_INSET}>
          {rowEvents.map((event) => (
            <PersonTaskRow key={event.key} person={event.person} subtitle={describeEvent(event)} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
