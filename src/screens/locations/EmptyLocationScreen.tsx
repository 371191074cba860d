import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';

/** Replaces a city or country whose last person has moved, or was archived or deleted. */
export function EmptyLocationScreen({ onBack }: { onBack: () => void }): ReactElement {
  return (
    <MissingRecordScreen
      icon={MapPinOff}
      tint="teal"
      title="No one is listed here now"
      message="They’ve moved, or were archived or deleted."
      onBack={onBack}
    />
  );
}
