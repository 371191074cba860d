import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Luggage from 'lucide-react-native/icons/luggage';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { deleteTrip } from '../../store/actions/trips';
import { useStore, useStoreState } from '../../store/storeContext';
import type { ScreenProps } from '../routes';
import { TripContent } from './TripContent';

export function TripScreen({ navigation, route }: ScreenProps<'Trip'>): ReactElement {
  const { tripId } = route.params;
  const store = useStore();
  const trip = useStoreState(({ data }) => data.trips.find(({ id }) => id === tripId));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  if (!trip) {
    return (
      <MissingRecordScreen
        icon={Luggage}
        tint="teal"
        title="This trip is no longer here"
        isClosing={isDeleted}
        onBack={navigation.goBack}
      />
    );
  }

  return (
    <Screen>
      <TopBar onBack={navigation.goBack}>
        <Button
          title="Edit"
          label="Edit trip"
          variant="plain"
          onPress={() => navigation.navigate('TripEditor', { tripId })}
        />
        <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsMenuOpen(true)} />
      </TopBar>
      <TripContent trip={trip} />
      <ActionSheet
        isOpen={isMenuOpen}
        title={`Trip to ${trip.city}`}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { title: 'All trips', icon: Luggage, onPress: () => navigation.popTo('Trips') },
          {
            title: 'Delete trip',
            subtitle: 'Meetings you noted stay on each timeline',
            icon: Trash,
            isDestructive: true,
            onPress() {
              setIsDeleted(true);
              navigation.goBack();
              deleteTrip(store, trip);
            },
          },
        ]}
      />
    </Screen>
  );
}
