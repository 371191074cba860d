import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { countDaysBetween } from '../../domain/dates/calendarDate';
import { formatDaysAgo } from '../../domain/formatting/durations';
import type { DueFollowUp } from '../../domain/today/listDueFollowUps';
import { completeFollowUp } from '../../store/actions/followUps';
import { useStore, useToday } from '../../store/storeContext';
import { PersonTaskRow } from './PersonTaskRow';

export const DueFollowUpRow = memo(function DueFollowUpRow({
  person,
  followUpId,
  text,
  date,
}: Omit<DueFollowUp, 'key'>): ReactElement {
  const store = useStore();
  const daysAgo = countDaysBetween(date, useToday());
  return (
    <PersonTaskRow
      person={person}
      subtitle={daysAgo === 0 ? text : `${text} · due ${formatDaysAgo(daysAgo)}`}
      action={
        <Button
          title="Done"
          icon={Check}
          label={`Done: ${text}`}
          variant="tonal"
          isCompact
          onPress={() => completeFollowUp(store, person.id, followUpId)}
        />
      }
    />
  );
});
