import { Linking } from 'react-native';

import { assertContactUrl, type LinkOpener } from '../services/linkOpener';

export const deviceLinkOpener: LinkOpener = {
  async openUrl(url) {
    assertContactUrl(url);
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
