import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Merge from 'lucide-react-native/icons/merge';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { BottomBar } from '../../components/layout/BottomBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { StatusView } from '../../components/StatusView';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ImportBatch } from '../../domain/contactMatching/importBatch';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { undoChange } from '../../store/changes';
import type { ImportSummary } from '../../store/contactImport/importContacts';
import { useStore, useStoreState } from '../../store/storeContext';
import type { StackParamList } from '../routes';
import { IssueList } from './IssueList';
import { StepFrame } from './StepFrame';
import { SummaryCounts } from './SummaryCounts';

const UNDONE_TITLE = 'Import undone';
const REMINDER_HINT = 'To be reminded to reach out, select them in People and set an interval.';

interface SummaryStepProps {
  summary: ImportSummary;
  batch: ImportBatch;
  hasPossibleDuplicates: boolean;
  onRestart: () => void;
}

export function SummaryStep({
  summary,
  batch,
  hasPossibleDuplicates,
  onRestart,
}: SummaryStepProps): ReactElement {
  const store = useStore();
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const hasWriteFailed = useStoreState((state) => state.hasWriteFailed);
  const [isUndone, setIsUndone] = useState(false);
  const title = formatTitle(summary);
  const hasHint = summary.addedCount > 0 && batch.interval.isContactReminderDisabled;
  useAnnouncement(isUndone ? UNDONE_TITLE : title);

  function undoImport(): void {
    undoChange(store, summary.change);
    setIsUndone(true);
  }

  if (isUndone) {
    return (
      <StepFrame>
        <ScrollContent>
          <StatusView
            icon={Undo2}
            tint="blue"
            title={UNDONE_TITLE}
            message="Everything is as it was before."
          />
        </ScrollContent>
        <BottomBar>
          <Button title="Start again" onPress={onRestart} />
        </BottomBar>
      </StepFrame>
    );
  }

  return (
    <StepFrame>
      <IssueList issues={summary.issues}>
        <StatusView
          icon={Check}
          tint="green"
          title={title}
          message={hasHint ? REMINDER_HINT : undefined}
        />
        {hasWriteFailed && (
          <Notice
            icon={CircleAlert}
            title="Not saved yet"
            message="Free up some space and tap Retry before you close Keeper."
          />
        )}
        <SummaryCounts summary={summary} />
        {hasPossibleDuplicates && (
          <Notice
            icon={Merge}
            message="Some of them may already be in Keeper."
            action={{ title: 'Find duplicates', onPress: () => navigation.replace('Duplicates') }}
          />
        )}
      </IssueList>
      <BottomBar>
        <Button
          title="See your people"
          onPress={() => navigation.popTo('Tabs', { screen: 'People' })}
        />
        {summary.addedCount + summary.updatedCount > 0 && (
          <Button title="Undo import" variant="secondary" icon={Undo2} onPress={undoImport} />
        )}
      </BottomBar>
    </StepFrame>
  );
}

function formatTitle({ addedCount, updatedCount }: ImportSummary): string {
  if (addedCount > 0) return `${formatPersonCount(addedCount)} added`;
  return updatedCount > 0 ? `${formatPersonCount(updatedCount)} updated` : 'Already up to date';
}
