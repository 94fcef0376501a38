import { inCallModule } from './test/reactNativeModules';

import { DeviceEventEmitter } from 'react-native';

import { createAudioRouter } from './audioRouter';

const router = createAudioRouter();

test('forces the speaker on', () => {
  router.setSpeakerOn(true);

  expect(inCallModule.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(1);
});

test('returns to the default route, which prefers a headset', () => {
  router.setSpeakerOn(false);

  expect(inCallModule.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(0);
});

test.each([
  ['EARPIECE', ['earpiece']],
  ['SPEAKER_PHONE', ['speaker']],
  ['WIRED_HEADSET', ['headset']],
  ['BLUETOOTH', ['headset']],
  ['NONE', []],
  ['', []],
])('reports the device "%s" as %j', (selectedAudioDevice, expectedRoutes) => {
  const routes = [];
  const unsubscribe = router.subscribeToRoute((route) => routes.push(route));

  DeviceEventEmitter.emit('onAudioDeviceChanged', { selectedAudioDevice });
  unsubscribe();

  expect(routes).toEqual(expectedRoutes);
});
