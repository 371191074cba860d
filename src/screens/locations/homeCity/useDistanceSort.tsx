import { type ReactElement, useState } from 'react';

import type { SectionHeaderProps } from '../../../components/layout/SectionHeader';
import { HomeCitySheet } from './HomeCitySheet';
import { useHomeCity } from './useHomeCity';

interface DistanceSort {
  isSortedByDistance: boolean;
  /** Toggles the order. Without a home city, it first asks for one in `homeCitySheet`. */
  sortAction: SectionHeaderProps['action'];
  homeCitySheet: ReactElement;
}

export function useDistanceSort(): DistanceSort {
  const home = useHomeCity();
  const [isDistanceRequested, setIsDistanceRequested] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSortedByDistance = isDistanceRequested && home !== null;
  return {
    isSortedByDistance,
    sortAction: {
      title: isSortedByDistance ? 'Sort by people' : 'Sort by distance',
      onPress() {
        setIsDistanceRequested(!isSortedByDistance);
        setIsSheetOpen(home === null);
      },
    },
    homeCitySheet: <HomeCitySheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />,
  };
}
