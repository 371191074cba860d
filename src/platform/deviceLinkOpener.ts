import { Linking, Platform } from 'react-native';

import { assertContactUrl, type LinkOpener } from '../services/linkOpener';

export const deviceLinkOpener: LinkOpener = {
  async openUrl(url) {
    assertContactUrl(url);
    try {
      await Linking.openURL(url);
    } catch (error) {
      if (!(await isDeclinedCall(url))) throw error;
    }
  },
  openSettings: () => Linking.openSettings(),
};

/** iOS asks before it calls, and reports Cancel in the same way as a device that cannot call. */
async function isDeclinedCall(url: string): Promise<boolean> {
  return Platform.OS === 'ios' && url.startsWith('tel:') && Linking.canOpenURL(url);
}
