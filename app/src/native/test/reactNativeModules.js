// Replaces the Objective-C and Java side of the React Native libraries, so that their real
// JavaScript runs. Import it before the adapter under test.

import { AppState, NativeModules, Platform } from 'react-native';

function defineModule(name, methodNames, members = {}) {
  const methods = [...methodNames, 'addListener', 'removeListeners'].map((methodName) => [
    methodName,
    jest.fn(async () => null),
  ]);
  NativeModules[name] = { ...Object.fromEntries(methods), ...members };
  return NativeModules[name];
}

export const netInfoModule = defineModule('RNCNetInfo', ['configure', 'getCurrentState']);

export const inCallModule = defineModule('InCallManager', [
  'getIsWiredHeadsetPluggedIn',
  'setForceSpeakerphoneOn',
  'start',
  'startProximitySensor',
  'startRingback',
  'startRingtone',
  'stop',
  'stopProximitySensor',
  'stopRingback',
  'stopRingtone',
  ...(Platform.OS === 'android' ? ['startRingtoneWithVibration'] : []),
]);

export const webRtcModule = defineModule(
  'WebRTCModule',
  [
    'getUserMedia',
    'mediaStreamRelease',
    'mediaStreamRemoveTrack',
    'mediaStreamTrackRelease',
    'mediaStreamTrackSetEnabled',
    ...(Platform.OS === 'ios' ? ['checkPermission', 'requestPermission'] : []),
  ],
  { peerConnectionInit: jest.fn(() => true) },
);

export const notifyKitModule = defineModule(
  'NotifeeApiModule',
  ['cancelAllNotificationsWithIds', 'displayNotification', 'stopForegroundService'],
  { getConstants: () => ({ ANDROID_API_LEVEL: 35 }) },
);

defineModule('Libsodium', ['install']);

const appStateListeners = new Set();

AppState.addEventListener.mockImplementation((eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export function setAppState(state) {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
}

afterEach(() => appStateListeners.clear());
