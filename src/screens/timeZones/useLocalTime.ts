import { useMemo } from 'react';

import { getLocalTime, type LocalTime } from '../../domain/timeZones/localTime';
import { useStoreState } from '../../store/storeContext';
import { useCurrentMinute } from './useCurrentMinute';

/** Returns the current time in `timeZone`, or `null` when it is unknown or equals the user's. */
export function useLocalTime(timeZone: string | null): LocalTime | null {
  const now = useCurrentMinute();
  const userTimeZone = useStoreState((state) => state.timeZone);
  return useMemo(
    () => (timeZone === null ? null : getLocalTime(now, timeZone, userTimeZone)),
    [now, timeZone, userTimeZone],
  );
}
