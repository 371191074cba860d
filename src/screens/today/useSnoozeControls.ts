import { useState } from 'react';

import type { ButtonProps } from '../../components/Button';
import type { Person } from '../../domain/people/person';

interface SnoozeControls {
  isSnoozeMode: boolean;
  /** The button that enters and leaves snooze mode. */
  toggleAction: Pick<ButtonProps, 'title' | 'label' | 'onPress'>;
  /** The person whose snooze sheet is open. */
  selectedPerson: Person | null;
  selectPerson: (person: Person | null) => void;
}

/** Snooze mode ends by itself when `overdueCount` reaches 0. */
export function useSnoozeControls(overdueCount: number): SnoozeControls {
  const [isSnoozeMode, setIsSnoozeMode] = useState(false);
  const [selectedPerson, selectPerson] = useState<Person | null>(null);
  if (isSnoozeMode && overdueCount === 0) setIsSnoozeMode(false);
  const toggleAction = {
    title: isSnoozeMode ? 'Done' : 'Snooze',
    label: isSnoozeMode ? 'Done snoozing' : 'Snooze',
    onPress: () => setIsSnoozeMode(!isSnoozeMode),
  };
  return { isSnoozeMode, toggleAction, selectedPerson, selectPerson };
}
