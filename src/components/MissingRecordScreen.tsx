import type { ComponentProps, ReactElement } from 'react';

import { Button } from './Button';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StatusView } from './StatusView';
import { TopBar } from './TopBar';

interface MissingRecordScreenProps extends Omit<ComponentProps<typeof StatusView>, 'children'> {
  /** The screen removed the record itself and is animating out, so it shows no message. */
  isClosing?: boolean;
  onBack: () => void;
}

/** Replaces a pushed screen whose record no longer exists. */
export function MissingRecordScreen({
  isClosing = false,
  onBack,
  ...status
}: MissingRecordScreenProps): ReactElement {
  return (
    <Screen>
      <TopBar onBack={onBack} />
      {!isClosing && (
        <ScrollContent>
          <StatusView {...status}>
            <Button title="Go back" onPress={onBack} />
          </StatusView>
        </ScrollContent>
      )}
    </Screen>
  );
}
