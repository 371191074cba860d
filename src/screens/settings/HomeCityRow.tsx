import House from 'lucide-react-native/icons/house';
import { type ReactElement, useState } from 'react';

import { LinkRow } from '../../components/lists/LinkRow';
import { joinWithCommas } from '../../domain/formatting/joinLabels';
import { useStoreState } from '../../store/storeContext';
import { HomeCitySheet } from '../locations/homeCity/HomeCitySheet';

export function HomeCityRow(): ReactElement {
  const { homeCity, homeCountry } = useStoreState(({ data }) => data.settings);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={House}
        tint="teal"
        title="Home city"
        subtitle={
          homeCity === null
            ? 'Set it to see how far away people live'
            : joinWithCommas(homeCity, homeCountry)
        }
        onPress={() => setIsOpen(true)}
      />
      <HomeCitySheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
