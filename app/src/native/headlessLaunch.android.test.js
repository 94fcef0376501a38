// The real app on the real adapters, as a push starts it: evaluated, and never rendered.

import {
  createPermissionResponse,
  localAuthenticationModule,
  notificationPermissionsModule,
  pushTokenModule,
  secureStoreModule,
  taskManagerModule,
} from './test/expoModules';
import { netInfoModule, notifyKitModule, setAppState } from './test/reactNativeModules';

import { waitFor } from '@testing-library/react-native';

import { registerApp } from '../../registerApp';
import { dialPhone } from '../../test/calls';
import { createFakeBackend } from '../../test/createFakeBackend';
import { createTestSystem } from '../../test/createTestSystem';
import { endCall } from '../store/call/callThunks';
import { createDatabaseOpener } from './database';
import { deliverFcmMessage } from './test/deliverFcmMessage';
import { webRtc } from './webRtc';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-libsodium', () => ({ __esModule: true }));
jest.mock('../App', () => () => null);
jest.mock('./database');
jest.mock('./disableHttpCache');

/** Runs the entry point's code in the background, on the secure storage of `closedPhone`. */
function launchHeadless({ server, sodium }, closedPhone) {
  Object.assign(jest.requireMock('react-native-libsodium'), sodium);
  Object.assign(webRtc, closedPhone.webRtc);
  closedPhone.webRtc.setOnline(true);
  createDatabaseOpener.mockReturnValue(closedPhone.services.openDatabase);
  secureStoreModule.getValueWithKeyAsync.mockImplementation(
    async (key) => closedPhone.controls.disk.secureStorage.get(key) ?? null,
  );
  localAuthenticationModule.getEnrolledLevelAsync.mockResolvedValue(1);
  netInfoModule.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  notificationPermissionsModule.getPermissionsAsync.mockResolvedValue(
    createPermissionResponse('granted'),
  );
  pushTokenModule.getDevicePushTokenAsync.mockResolvedValue('push-token');
  setAppState('background');

  const { backend } = createFakeBackend(server);
  registerApp({ backend, config: { websiteAddress: 'call.example.org' } });
}

test('a push rings a closed app until the caller gives up', async () => {
  const system = await createTestSystem();
  const caller = await system.startPhone();
  const callee = await system.startPhone();
  callee.kill();
  const roomId = await dialPhone(caller, callee);

  launchHeadless(system, callee);
  deliverFcmMessage({ type: 'call', roomId });
  await waitFor(() =>
    expect(notifyKitModule.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'incoming-call', title: caller.number }),
    ),
  );
  const finishCountWhileRinging = taskManagerModule.notifyTaskFinishedAsync.mock.calls.length;
  caller.store.dispatch(endCall());

  await waitFor(() => expect(notifyKitModule.stopForegroundService).toHaveBeenCalled());
  await waitFor(() => expect(taskManagerModule.notifyTaskFinishedAsync).toHaveBeenCalled());
  expect(finishCountWhileRinging).toBe(0);
});
