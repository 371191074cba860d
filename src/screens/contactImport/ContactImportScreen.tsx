import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { FailureStep } from '../../components/tasks/FailureStep';
import { ProgressStep } from '../../components/tasks/ProgressStep';
import { AccessDeniedStep } from './AccessDeniedStep';
import { ColumnMappingStep } from './ColumnMappingStep';
import { DateOrderStep } from './DateOrderStep';
import { EmptySourceStep } from './EmptySourceStep';
import { ImportReview } from './ImportReview';
import { SourceStep } from './SourceStep';
import { StepFrame } from './StepFrame';
import { useImportSource } from './useImportSource';

export function ContactImportScreen(): ReactElement {
  const flow = useImportSource();
  const { step, restart } = flow;

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'source':
      case 'waiting':
        return (
          <SourceStep
            isWaiting={step.name === 'waiting'}
            onChooseDevice={flow.readDeviceContacts}
            onChooseFile={flow.chooseFile}
          />
        );
      case 'reading':
        return (
          <StepFrame onBack={restart}>
            <ProgressStep
              icon={BookUser}
              title="Reading contacts"
              message="You choose who to add in the next step."
              fraction={flow.fraction}
              onCancel={restart}
            />
          </StepFrame>
        );
      case 'accessDenied':
        return (
          <AccessDeniedStep
            onBack={restart}
            onRetry={flow.readDeviceContacts}
            onChooseFile={flow.chooseFile}
          />
        );
      case 'fileFailed':
      case 'deviceFailed': {
        const isFile = step.name === 'fileFailed';
        return (
          <StepFrame onBack={restart}>
            <FailureStep
              failure={step.failure}
              retryTitle={isFile ? 'Choose another file' : 'Try again'}
              onRetry={isFile ? flow.chooseFile : flow.readDeviceContacts}
            />
          </StepFrame>
        );
      }
      case 'columns':
        return <ColumnMappingStep {...step} onBack={restart} onApply={flow.applyMapping} />;
      case 'dateOrder':
        return <DateOrderStep {...step} onBack={restart} onAnswer={flow.answerDateOrder} />;
      case 'preview': {
        const actions = {
          onBack: restart,
          onShareMore: flow.shareMoreContacts,
          onApplyMapping: flow.applyMapping,
        };
        const Step = step.preview.entries.length > 0 ? ImportReview : EmptySourceStep;
        return <Step source={step.source} preview={step.preview} {...actions} />;
      }
    }
  }

  return <Screen>{renderStep()}</Screen>;
}
