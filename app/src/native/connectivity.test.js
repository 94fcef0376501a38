import { netInfoModule } from './test/reactNativeModules';

import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { connectivity } from './connectivity';

const WIFI = { type: 'wifi', isConnected: true, details: { strength: 80 } };

const listener = jest.fn();
let unsubscribe;

function emitNetwork(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(async () => {
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
  netInfoModule.getCurrentState.mockResolvedValue(WIFI);
  emitNetwork(WIFI);
  listener.mockClear();
  unsubscribe = connectivity.subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
});

afterEach(() => unsubscribe());

test('reports the current network once', () => {
  expect(listener.mock.calls).toEqual([[{ isOnline: true, type: 'wifi' }]]);
});

test.each([
  ['none', false, false],
  ['cellular', true, true],
  ['unknown', null, true],
])('reports a change to the network type %s', (type, isConnected, isOnline) => {
  emitNetwork({ type, isConnected, details: null });

  expect(listener).toHaveBeenLastCalledWith({ isOnline, type });
});

test('ignores a change of signal strength', () => {
  emitNetwork({ ...WIFI, details: { strength: 20 } });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('sends no reachability probe', () => {
  emitNetwork({ type: 'cellular', isConnected: true, details: null });

  expect(fetch).not.toHaveBeenCalled();
});
