import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';

import { DiscardChangesDialog } from '../../components/overlays/DiscardChangesDialog';
import { FailureStep } from '../../components/tasks/FailureStep';
import { ProgressStep } from '../../components/tasks/ProgressStep';
import { useCancellableTask } from '../../components/tasks/useCancellableTask';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { CsvMapping } from '../../domain/contactImport/csvColumn';
import { DEFAULT_IMPORT_BATCH } from '../../domain/contactMatching/importBatch';
import { findDuplicates } from '../../domain/duplicates/findDuplicates';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { TaskCancelledError } from '../../domain/tasks/taskRunner';
import { importContacts, type ImportSummary } from '../../store/contactImport/importContacts';
import { type ImportPreview, listPreviewIssues } from '../../store/contactImport/importPreview';
import { useStore } from '../../store/storeContext';
import { BatchOptions } from './BatchOptions';
import { ColumnMappingStep } from './ColumnMappingStep';
import type { ImportSource } from './importStep';
import { PreviewIntro } from './PreviewIntro';
import { PreviewList } from './PreviewList';
import { StepFrame } from './StepFrame';
import { SummaryStep } from './SummaryStep';
import { useEntrySelection } from './useEntrySelection';

const IMPORT_FAILURE = {
  title: 'Could not import',
  message: 'Storage may be full. Free up some space, then try again.',
};

export interface ImportReviewProps {
  source: ImportSource;
  preview: ImportPreview;
  onBack: () => void;
  onShareMore: () => void;
  onApplyMapping: (mapping: CsvMapping) => void;
}

/** The steps from the preview to the summary. The user's choices outlast a cancelled import. */
export function ImportReview(props: ImportReviewProps): ReactElement {
  const { source, preview, onBack } = props;
  const store = useStore();
  const selection = useEntrySelection(preview.entries);
  const [batch, setBatch] = useState(DEFAULT_IMPORT_BATCH);
  const [step, setStep] = useState<'list' | 'columns' | 'importing' | 'failed'>('list');
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const [hasPossibleDuplicates, setHasPossibleDuplicates] = useState(false);
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const { fraction, startTask, cancelTask } = useCancellableTask();
  const listTitle = `${formatPersonCount(preview.entries.length)} found`;
  useAnnouncement(listTitle);

  const showList = (): void => setStep('list');
  const listSelectedEntries = (): ImportPreview['entries'] =>
    preview.entries.filter(({ id }) => selection.selectedIds.has(id));

  async function importSelection(): Promise<void> {
    const entries = listSelectedEntries();
    setStep('importing');
    try {
      const result = await importContacts(store, entries, batch, startTask());
      if (entries.some(({ possibleMatch }) => possibleMatch)) {
        // The summary links to the duplicate search, which is stricter than `possibleMatch`.
        setHasPossibleDuplicates((await findDuplicates(store.state.data.people)).length > 0);
      }
      store.services.haptics.playFeedback('success');
      setSummary({ ...result, issues: [...listPreviewIssues(preview, entries), ...result.issues] });
    } catch (error) {
      setStep(error instanceof TaskCancelledError ? 'list' : 'failed');
    }
  }

  const startImport = (): void => void importSelection();

  if (summary) {
    return (
      <SummaryStep
        summary={summary}
        batch={batch}
        hasPossibleDuplicates={hasPossibleDuplicates}
        onRestart={onBack}
      />
    );
  }
  if (step === 'columns' && source.columns) {
    return (
      <ColumnMappingStep
        columns={source.columns}
        onBack={showList}
        onApply={props.onApplyMapping}
      />
    );
  }
  if (step === 'failed') {
    return (
      <StepFrame onBack={showList}>
        <FailureStep failure={IMPORT_FAILURE} retryTitle="Try again" onRetry={startImport} />
      </StepFrame>
    );
  }
  if (step === 'importing') {
    return (
      <StepFrame onBack={cancelTask}>
        <ProgressStep
          icon={UserPlus}
          title={`Importing ${formatPersonCount(selection.selectedIds.size)}`}
          message="Leave the app open until this finishes."
          fraction={fraction}
          onCancel={fraction < 1 ? cancelTask : undefined}
        />
      </StepFrame>
    );
  }
  return (
    <StepFrame
      title={listTitle}
      onBack={selection.hasToggledEntry ? () => setIsConfirmingBack(true) : onBack}
    >
      <PreviewList entries={preview.entries} selection={selection} onImport={startImport}>
        <PreviewIntro source={source} entries={preview.entries} onShareMore={props.onShareMore} />
        <BatchOptions
          batch={batch}
          onChange={setBatch}
          columns={source.columns}
          onEditColumns={() => setStep('columns')}
        />
      </PreviewList>
      <DiscardChangesDialog
        isOpen={isConfirmingBack}
        onClose={() => setIsConfirmingBack(false)}
        onConfirm={onBack}
      />
    </StepFrame>
  );
}
