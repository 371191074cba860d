import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceKeyValueStorage as storage } from './deviceKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => jest.clearAllMocks());

test('getItems returns values in key order, with null for a missing key', async () => {
  await storage.setItems([
    ['a', '1'],
    ['b', '2'],
  ]);
  expect(await storage.getItems(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
});

test('setItems does not pass an empty batch to AsyncStorage', async () => {
  await storage.setItems([]);
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test('setItems rejects with an Error when AsyncStorage rejects with an array', async () => {
  const error = new Error('Disk full');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce([error]);
  await expect(storage.setItems([['a', '1']])).rejects.toBe(error);
});
