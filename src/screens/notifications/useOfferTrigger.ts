import { useNavigationState } from '@react-navigation/native';
import { use, useEffect, useMemo, useState } from 'react';

import { OverlayStackContext } from '../../components/overlays/OverlayProvider';
import { listActivePeople } from '../../domain/today/listActivePeople';
import { useStoreState } from '../../store/storeContext';

/** Lets the user see the saved profile before the offer covers it. */
export const OFFER_DELAY_MS = 1200;

const INTERRUPTIBLE_ROUTES = ['Tabs', 'PersonDetail'];

/**
 * Calls `onDue` when a birthday has been saved since launch, notifications were never offered, and
 * no editor, import, sheet or toast is showing. `onDue` must be stable.
 */
export function useOfferTrigger(onDue: () => void): void {
  const hasSavedBirthday = useHasSavedBirthday();
  const isInterruptibleRoute = useNavigationState(({ routes }) =>
    INTERRUPTIBLE_ROUTES.includes(routes.at(-1)?.name ?? ''),
  );
  const hasOverlay = use(OverlayStackContext).openIds.length > 0;
  const hasToast = useStoreState((state) => state.toasts.length > 0);
  const isDue = hasSavedBirthday && isInterruptibleRoute && !hasOverlay && !hasToast;

  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(onDue, OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDue, onDue]);
}

/** Counts no birthdays once the offer has been made, or while the digest is turned off. */
function useHasSavedBirthday(): boolean {
  const people = useStoreState(({ data, deviceState }) =>
    deviceState.hasOfferedNotifications || !data.settings.isDigestEnabled ? null : data.people,
  );
  const birthdayCount = useMemo(
    () => (people ? listActivePeople({ people }).filter((person) => person.birthDay).length : 0),
    [people],
  );
  const [lowestCount, setLowestCount] = useState(birthdayCount);
  if (birthdayCount < lowestCount) setLowestCount(birthdayCount);
  return birthdayCount > lowestCount;
}
