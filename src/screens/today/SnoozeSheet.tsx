import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';

import { useLocale } from '../../components/localeContext';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { getShortName } from '../../domain/people/names';
import type { Person } from '../../domain/people/person';
import { getSnoozeEndDate, SNOOZE_DURATIONS } from '../../domain/today/snoozeDuration';
import { snoozePerson } from '../../store/actions/snooze';
import { useStore, useToday } from '../../store/storeContext';

const DURATION_ICONS = { day: Sunrise, week: CalendarRange, month: CalendarDays };

interface SnoozeSheetProps {
  /** `null` closes the sheet. */
  person: Person | null;
  onClose: () => void;
}

export function SnoozeSheet({ person, onClose }: SnoozeSheetProps): ReactElement {
  const store = useStore();
  const today = useToday();
  const { formatDate } = useLocale();
  const actions = person
    ? SNOOZE_DURATIONS.map((duration) => ({
        title: `For a ${duration}`,
        subtitle: `Back on ${formatDate(getSnoozeEndDate(duration, today), 'weekdayDayMonth')}`,
        icon: DURATION_ICONS[duration],
        onPress: () => snoozePerson(store, person.id, duration),
      }))
    : [];
  return (
    <ActionSheet
      isOpen={person !== null}
      title={person ? `Snooze ${getShortName(person)}` : 'Snooze'}
      actions={actions}
      onClose={onClose}
    />
  );
}
