import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';

import { OverlayStackContext } from '../../components/overlays/OverlayProvider';
import { useStore } from '../../store/storeContext';

/**
 * Opens the screen of a tapped notification once no sheet or dialog is open. Navigating earlier
 * would leave an overlay above another screen, or unmount or freeze the screen that owns it.
 */
export function NotificationTapHandler(): null {
  const { state, services } = useStore();
  const navigation = useNavigation();
  const { openIds, requestCloseAll } = use(OverlayStackContext);
  const hasOverlay = openIds.length > 0;
  const pendingTapRef = useRef<{ personId: string | null } | null>(null);

  const openPendingScreen = useEffectEvent(() => {
    if (!pendingTapRef.current) return;
    const { personId } = pendingTapRef.current;
    pendingTapRef.current = null;
    // The person may have been deleted since the notification was delivered.
    if (personId !== null && state.data.people.has(personId)) {
      navigation.navigate('PersonDetail', { personId });
    } else {
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
  });

  const handleTap = useEffectEvent((personId: string | null) => {
    pendingTapRef.current = { personId };
    if (hasOverlay) requestCloseAll();
    else openPendingScreen();
  });

  useEffect(
    () => services.notificationScheduler.subscribeToTaps((personId) => handleTap(personId)),
    [services],
  );
  useEffect(() => {
    if (!hasOverlay) openPendingScreen();
  }, [hasOverlay]);

  return null;
}
