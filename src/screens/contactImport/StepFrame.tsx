import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { TopBar } from '../../components/layout/TopBar';

interface StepFrameProps {
  /** `null` for a step whose content starts with a `LargeTitle`. */
  title?: string | null;
  /** Replaces leaving the screen, for the Back button, swipe back and Android back alike. */
  onBack?: () => void;
  children: ReactNode;
}

/** The top bar and the back behaviour of one step. Only one may be mounted at a time. */
export function StepFrame({
  title = 'Import contacts',
  onBack,
  children,
}: StepFrameProps): ReactElement {
  const navigation = useNavigation();
  usePreventRemove(onBack !== undefined, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack?.();
    else navigation.dispatch(action);
  });

  return (
    <>
      <TopBar title={title} onBack={onBack ?? navigation.goBack} />
      {children}
    </>
  );
}
