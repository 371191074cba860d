import { Linking } from 'react-native';

import type { LinkOpener } from '../services/linkOpener';

const ALLOWED_URL_PATTERN = /^(tel|sms|mailto):/;

export const deviceLinkOpener: LinkOpener = {
  async openUrl(url) {
    if (!ALLOWED_URL_PATTERN.test(url)) {
      throw new Error(`url must use the tel, sms or mailto scheme, received "${url}"`);
    }
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
