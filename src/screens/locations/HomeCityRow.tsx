import House from 'lucide-react-native/icons/house';
import { type ReactElement, useState } from 'react';

import { useStoreState } from '../../store/storeContext';
import { SettingsLinkRow } from '../settings/SettingsLinkRow';
import { HomeCitySheet } from './HomeCitySheet';

/** A row for a `ListGroup` in Settings. */
export function HomeCityRow(): ReactElement {
  const { homeCity, homeCountry } = useStoreState((state) => state.data.settings);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsLinkRow
        icon={House}
        tint="teal"
        title="Home city"
        subtitle={
          homeCity === null
            ? 'Set it to see how far away people live'
            : [homeCity, homeCountry].filter(Boolean).join(', ')
        }
        onPress={() => setIsOpen(true)}
      />
      <HomeCitySheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
