import { secureStoreModule } from './test/expoModules';

import { secureStorage } from './secureStorage';

test('writes values that stay on this device and are readable while it is locked', async () => {
  await secureStorage.setItem('identity', 'secret');

  expect(secureStoreModule.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'identity', {
    keychainAccessible: secureStoreModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('reads a stored value', async () => {
  secureStoreModule.getValueWithKeyAsync.mockResolvedValueOnce('secret');

  expect(await secureStorage.getItem('identity')).toBe('secret');
});

test('rejects when the keychain is unreadable, instead of reporting no value', async () => {
  const error = new Error('User interaction is not allowed.');
  secureStoreModule.getValueWithKeyAsync.mockRejectedValueOnce(error);

  await expect(secureStorage.getItem('identity')).rejects.toBe(error);
});

test('removes a value', async () => {
  await secureStorage.removeItem('identity');

  expect(secureStoreModule.deleteValueWithKeyAsync.mock.lastCall[0]).toBe('identity');
});
