import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';

/** Replaces a city or country whose last person has moved, or was archived or deleted. */
export function EmptyLocationScreen({ onBack }: { onBack: () => void }): ReactElement {
  return (
    <Screen>
      <TopBar onBack={onBack} />
      <ScrollContent>
        <StatusView icon={MapPinOff} tint="teal" title="No one is listed here now">
          <Button title="Go back" variant="secondary" onPress={onBack} />
        </StatusView>
      </ScrollContent>
    </Screen>
  );
}
