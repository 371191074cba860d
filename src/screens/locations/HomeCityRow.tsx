import House from 'lucide-react-native/icons/house';
import { type ReactElement, useState } from 'react';

import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { useStoreState } from '../../store/storeContext';
import { HomeCitySheet } from './HomeCitySheet';

/** A row for a `ListGroup` in Settings. */
export function HomeCityRow(): ReactElement {
  const { homeCity, homeCountry } = useStoreState((state) => state.data.settings);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Home city"
        subtitle={
          homeCity === null
            ? 'Set it to see how far away people live'
            : [homeCity, homeCountry].filter(Boolean).join(', ')
        }
        leading={<IconBadge icon={House} tint="teal" />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <HomeCitySheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
