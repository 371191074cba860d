import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import type { Person } from '../../domain/people/person';
import { recordContact } from '../../store/actions/moments';
import { useStore } from '../../store/storeContext';

interface RecordContactButtonProps {
  person: Person;
  /** Called before the data changes. */
  onBeforeRecord?: () => void;
}

export function RecordContactButton({
  person,
  onBeforeRecord,
}: RecordContactButtonProps): ReactElement {
  const store = useStore();
  return (
    <Button
      title="Talked today"
      label={`Talked today with ${person.name}`}
      variant="tonal"
      icon={Check}
      isCompact
      onPress={() => {
        onBeforeRecord?.();
        recordContact(store, person.id);
      }}
    />
  );
}
