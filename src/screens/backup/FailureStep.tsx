import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusView } from '../../components/StatusView';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Failure } from './describeFailure';

interface FailureStepProps {
  failure: Failure;
  retryTitle: string;
  onRetry: () => void;
}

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
