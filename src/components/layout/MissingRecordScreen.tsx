import type { ComponentProps, ReactElement } from 'react';

import { Button, type ButtonProps } from '../Button';
import { StatusView } from '../StatusView';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { TopBar } from './TopBar';

interface MissingRecordScreenProps extends Omit<ComponentProps<typeof StatusView>, 'children'> {
  /** The screen removed the record itself and is animating out, so it shows no message. */
  isClosing?: boolean;
  onBack: () => void;
  /** Defaults to going back. */
  action?: Pick<ButtonProps, 'title' | 'onPress'>;
}

/** Replaces a pushed screen whose record no longer exists. */
export function MissingRecordScreen({
  isClosing = false,
  onBack,
  action = { title: 'Go back', onPress: onBack },
  ...status
}: MissingRecordScreenProps): ReactElement {
  return (
    <Screen>
      <TopBar onBack={onBack} />
      {!isClosing && (
        <ScrollContent>
          <StatusView {...status}>
            <Button {...action} />
          </StatusView>
        </ScrollContent>
      )}
    </Screen>
  );
}
