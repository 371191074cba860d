import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { memo, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { formatDueStatus } from '../../domain/formatting/durations';
import type { Person } from '../../domain/people/person';
import { PersonTaskRow } from './PersonTaskRow';
import { RecordContactButton } from './RecordContactButton';

interface OverdueRowProps {
  person: Person;
  daysUntilDue: number;
  /** Replaces "Talked today" with "Snooze". A long press snoozes in either mode. */
  isSnoozeMode: boolean;
  onSnooze: (person: Person) => void;
  onBeforeRecord?: () => void;
}

export const OverdueRow = memo(function OverdueRow({
  person,
  daysUntilDue,
  isSnoozeMode,
  onSnooze,
  onBeforeRecord,
}: OverdueRowProps): ReactElement {
  return (
    <PersonTaskRow
      person={person}
      subtitle={formatDueStatus(daysUntilDue)}
      subtitleColor="warning"
      isTimeUnderAction
      onLongPress={() => onSnooze(person)}
      action={
        isSnoozeMode ? (
          <Button
            title="Snooze"
            label={`Snooze ${person.name}`}
            variant="secondary"
            icon={AlarmClock}
            isCompact
            onPress={() => onSnooze(person)}
          />
        ) : (
          <RecordContactButton person={person} onBeforeRecord={onBeforeRecord} />
        )
      }
    />
  );
});
