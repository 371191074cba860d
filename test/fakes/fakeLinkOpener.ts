import { assertContactUrl, type LinkOpener } from '../../src/services/linkOpener';

export interface FakeLinkOpener extends LinkOpener {
  readonly openedUrls: string[];
  settingsOpenCount: number;
  hasUrlHandler: boolean;
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const opener: FakeLinkOpener = {
    openedUrls: [],
    settingsOpenCount: 0,
    hasUrlHandler: true,
    async openUrl(url) {
      assertContactUrl(url);
      if (!opener.hasUrlHandler) throw new Error(`No installed app handles ${url}`);
      opener.openedUrls.push(url);
    },
    async openSettings() {
      opener.settingsOpenCount += 1;
    },
  };
  return opener;
}
