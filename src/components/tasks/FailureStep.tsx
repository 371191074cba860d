import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { BottomBar } from '../layout/BottomBar';
import { ScrollContent } from '../layout/ScrollContent';
import { StatusView } from '../StatusView';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface Failure {
  title: string;
  message: string;
}

interface FailureStepProps {
  failure: Failure;
  retryTitle: string;
  onRetry: () => void;
}

/** The body of a screen whose task failed without changing any data. */
export function FailureStep({ failure, retryTitle, onRetry }: FailureStepProps): ReactElement {
  useAnnouncement(`${failure.title}. ${failure.message}`);
  return (
    <>
      <ScrollContent>
        <StatusView icon={FileX} {...failure}>
          <Text variant="secondaryStrong" color="success" isCentered>
            Nothing on this phone has changed.
          </Text>
        </StatusView>
      </ScrollContent>
      <BottomBar>
        <Button title={retryTitle} onPress={onRetry} />
      </BottomBar>
    </>
  );
}
