import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { BottomBar } from '../../components/layout/BottomBar';
import { StatusView } from '../../components/StatusView';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ImportReviewProps } from './ImportReview';
import { IssueList } from './IssueList';
import { StepFrame } from './StepFrame';

const TITLE = 'No one to import';

export function EmptySourceStep(props: ImportReviewProps): ReactElement {
  const { source, preview, onBack, onShareMore } = props;
  const message = source.isAccessLimited
    ? 'You haven’t shared any contacts with Keeper yet.'
    : `Keeper found no people in ${source.title}.`;
  useAnnouncement(TITLE);
  return (
    <StepFrame onBack={onBack}>
      <IssueList issues={preview.issues}>
        <StatusView icon={UserSearch} title={TITLE} message={message} />
      </IssueList>
      <BottomBar>
        {source.isAccessLimited ? (
          <Button title="Share contacts" onPress={onShareMore} />
        ) : (
          <Button title="Choose another source" onPress={onBack} />
        )}
      </BottomBar>
    </StepFrame>
  );
}
