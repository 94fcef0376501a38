import { inCallModule } from './test/reactNativeModules';

import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createAudioRouter } from './audioRouter';

const router = createAudioRouter();
const listener = jest.fn();
router.subscribeToRoute(listener);

function waitForRoute(route) {
  return waitFor(() => expect(listener).toHaveBeenLastCalledWith(route));
}

beforeEach(() => {
  jest.clearAllMocks();
  inCallModule.getIsWiredHeadsetPluggedIn.mockResolvedValue(false);
});

test('routes to the speaker with the proximity sensor off', async () => {
  router.setSpeakerOn(true);

  await waitForRoute('speaker');
  expect(inCallModule.setForceSpeakerphoneOn).toHaveBeenCalledWith(1);
  expect(inCallModule.stopProximitySensor).toHaveBeenCalled();
});

test('routes to the earpiece with the proximity sensor on', async () => {
  router.setSpeakerOn(false);

  await waitForRoute('earpiece');
  expect(inCallModule.setForceSpeakerphoneOn).toHaveBeenCalledWith(-1);
  expect(inCallModule.startProximitySensor).toHaveBeenCalled();
});

test('leaves the speaker when a wired headset is plugged in', async () => {
  router.setSpeakerOn(true);
  inCallModule.getIsWiredHeadsetPluggedIn.mockResolvedValue(true);

  DeviceEventEmitter.emit('WiredHeadset', { isPlugged: true, hasMic: true });

  await waitForRoute('headset');
  expect(inCallModule.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(-1);
});
