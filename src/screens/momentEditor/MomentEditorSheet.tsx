import type { ReactElement } from 'react';

import { Sheet } from '../../components/overlays/Sheet';
import { MomentForm, type MomentFormProps } from './MomentForm';

interface MomentEditorSheetProps extends MomentFormProps {
  isOpen: boolean;
}

/** Adds a moment to the timeline of one or more people, or edits `moment`. */
export function MomentEditorSheet({ isOpen, ...formProps }: MomentEditorSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      title={formProps.moment ? 'Edit moment' : 'New moment'}
      onClose={formProps.onClose}
    >
      <MomentForm {...formProps} />
    </Sheet>
  );
}
