import { memo, type ReactElement } from 'react';

import { countDaysBetween } from '../../domain/dates/calendarDate';
import type { PersonEvent } from '../../domain/events/listEvents';
import { formatDaysAgo } from '../../domain/formatting/durations';
import { useToday } from '../../store/storeContext';
import { PersonTaskRow } from './PersonTaskRow';
import { RecordContactButton } from './RecordContactButton';

export const MissedBirthdayRow = memo(function MissedBirthdayRow({
  person,
  date,
}: Pick<PersonEvent, 'person' | 'date'>): ReactElement {
  const daysAgoText = formatDaysAgo(countDaysBetween(date, useToday()));
  return (
    <PersonTaskRow
      person={person}
      subtitle={`Birthday ${daysAgoText}`}
      isTimeUnderAction
      action={<RecordContactButton person={person} />}
    />
  );
});
