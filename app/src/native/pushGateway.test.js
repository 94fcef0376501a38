import { pushTokenModule, serverRegistrationModule } from './test/expoModules';

import { createPushGateway } from './pushGateway';

function emitToken(devicePushToken) {
  pushTokenModule.emit('onDevicePushToken', { devicePushToken });
}

beforeEach(() => pushTokenModule.getDevicePushTokenAsync.mockResolvedValue('first-token'));

test("registers with the operating system's token", async () => {
  expect(await createPushGateway().register()).toBe('first-token');
});

test("never enables registration with Expo's push service", async () => {
  await createPushGateway().register();

  expect(serverRegistrationModule.setRegistrationInfoAsync).not.toHaveBeenCalled();
});

test('rejects when no token can be fetched', async () => {
  const error = new Error('Fetching the token failed: SERVICE_NOT_AVAILABLE');
  pushTokenModule.getDevicePushTokenAsync.mockRejectedValue(error);

  await expect(createPushGateway().register()).rejects.toBe(error);
});

test('reports a token only when it has changed', async () => {
  const pushGateway = createPushGateway();
  const handler = jest.fn();
  pushGateway.onTokenChange(handler);
  await pushGateway.register();

  ['first-token', 'second-token', 'second-token'].forEach(emitToken);

  expect(handler.mock.calls).toEqual([['second-token']]);
});
