import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { useStore } from '../../store/storeContext';
import { NotificationOffer } from './NotificationOffer';

/** Mounted once inside the navigator: handles taps and offers notifications in context. */
export function NotificationHost(): ReactElement {
  const { state, services } = useStore();
  const navigation = useNavigation();

  useEffect(
    () =>
      services.notificationScheduler.subscribeToTaps((personId) => {
        // The person may have been deleted since the notification was delivered.
        if (personId !== null && state.data.people.has(personId)) {
          navigation.navigate('PersonDetail', { personId });
        } else {
          navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
        }
      }),
    [state, services, navigation],
  );

  return <NotificationOffer />;
}
