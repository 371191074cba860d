import { type ReactElement, useMemo } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { AVATAR_DIVIDER_INSET } from '../../components/lists/ListGroupItem';
import { buildTodayLists } from '../../domain/today/buildTodayLists';
import { useAppData, useToday } from '../../store/storeContext';
import { BackupReminderCard } from '../backup/BackupReminderCard';
import { UpcomingTripCard } from '../trips/UpcomingTripCard';
import { AnimatedRowGroup } from './AnimatedRowGroup';
import { CollapsibleSection } from './CollapsibleSection';
import { DueFollowUpRow } from './DueFollowUpRow';
import { MissedBirthdayRow } from './MissedBirthdayRow';
import { NothingDueView } from './NothingDueView';
import { OverdueSection } from './OverdueSection';
import { TodayEventsSection } from './TodayEventsSection';
import { UpcomingEventRow } from './UpcomingEventRow';

export function TodaySections(): ReactElement {
  const data = useAppData();
  const today = useToday();
  const lists = useMemo(() => buildTodayLists(data, today), [data, today]);
  const { todayEvents, missedBirthdays, dueFollowUps, upcomingEvents, overduePeople } = lists;
  const isEmpty = [todayEvents, missedBirthdays, dueFollowUps, upcomingEvents, overduePeople].every(
    ({ count }) => count === 0,
  );

  return (
    <>
      <TodayEventsSection events={todayEvents} />
      <CollapsibleSection
        title="Missed"
        list={missedBirthdays}
        renderItems={(events) => (
          <AnimatedRowGroup>
            {events.map(({ key, person, date }) => (
              <MissedBirthdayRow key={key} person={person} date={date} />
            ))}
          </AnimatedRowGroup>
        )}
      />
      <CollapsibleSection
        title="Follow up"
        list={dueFollowUps}
        renderItems={(followUps) => (
          <AnimatedRowGroup>
            {followUps.map(({ key, ...followUp }) => (
              <DueFollowUpRow key={key} {...followUp} />
            ))}
          </AnimatedRowGroup>
        )}
      />
      <UpcomingTripCard />
      <CollapsibleSection
        title="Coming up"
        list={upcomingEvents}
        renderItems={(events) => (
          <ListGroup dividerInset={AVATAR_DIVIDER_INSET}>
            {events.map(({ key, ...event }) => (
              <UpcomingEventRow key={key} {...event} />
            ))}
          </ListGroup>
        )}
      />
      {isEmpty ? <NothingDueView lists={lists} /> : <OverdueSection lists={lists} />}
      <BackupReminderCard />
    </>
  );
}
