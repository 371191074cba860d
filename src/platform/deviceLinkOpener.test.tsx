import { Linking, Platform } from 'react-native';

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

test('openUrl rejects a call on a device that cannot call', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValueOnce(false);

  await expect(deviceLinkOpener.openUrl('tel:+15550100')).rejects.toThrow('Unable to open URL');
});

test('a failed call on a device that can call counts as declined on iOS only', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(true);

  const [{ status }] = await Promise.allSettled([deviceLinkOpener.openUrl('tel:+15550100')]);

  expect(status).toBe(Platform.select({ ios: 'fulfilled', android: 'rejected' }));
});
