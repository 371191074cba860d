import type { ComponentProps, ReactElement } from 'react';

import { ProgressView } from './ProgressView';
import { ScrollContent } from './ScrollContent';

/** The body of a screen while its task runs. */
export function ProgressStep(props: ComponentProps<typeof ProgressView>): ReactElement {
  return (
    <ScrollContent>
      <ProgressView {...props} />
    </ScrollContent>
  );
}
