import { Linking } from 'react-native';

import { deviceLinkOpener } from './deviceLinkOpener';

test.each(['tel:+15550100', 'sms:+15550100', 'mailto:a@example.test'])(
  'openUrl hands %s to the system',
  async (url) => {
    await deviceLinkOpener.openUrl(url);
    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  },
);

test('openUrl refuses a web address', async () => {
  await expect(deviceLinkOpener.openUrl('https://example.test')).rejects.toThrow(
    'url must use the tel, sms or mailto scheme',
  );
});
