import { inCallModule } from './test/reactNativeModules';

import { RING_TIMEOUT_MS } from '@fiveline/contract/limits.js';
import { Platform, Vibration } from 'react-native';

import { createCallAudio } from './callAudio';

const isAndroid = Platform.OS === 'android';
const callAudio = createCallAudio();

beforeEach(() => jest.clearAllMocks());

test("plays the bundled ringtone, subject to the phone's silent mode", () => {
  callAudio.startRingtone();

  const [nativeMethod, expectedArguments] = isAndroid
    ? [inCallModule.startRingtoneWithVibration, ['_BUNDLE_', -1, expect.any(Array)]]
    : [inCallModule.startRingtone, ['_BUNDLE_', 'default']];
  expect(nativeMethod).toHaveBeenCalledWith(...expectedArguments);
});

test('vibrates for as long as a call can ring', () => {
  callAudio.startRingtone();

  const pattern = isAndroid
    ? inCallModule.startRingtoneWithVibration.mock.lastCall[2]
    : Vibration.vibrate.mock.lastCall[0];
  expect(pattern.reduce((sum, duration) => sum + duration)).toBe(RING_TIMEOUT_MS);
});

test('opens no call audio session while ringing', () => {
  callAudio.startRingtone();

  expect(inCallModule.start).not.toHaveBeenCalled();
});

test('stops the ringtone before it starts a voice session', () => {
  callAudio.startSession();

  expect(inCallModule.start).toHaveBeenCalledWith('audio', true, '');
  expect(inCallModule.stopRingtone.mock.invocationCallOrder[0]).toBeLessThan(
    inCallModule.start.mock.invocationCallOrder[0],
  );
});

test.each([
  ['stopRingtone', 'stopRingtone', []],
  ['startRingback', 'startRingback', ['_BUNDLE_']],
  ['stopRingback', 'stopRingback', []],
  ['stopSession', 'stop', ['']],
])('%s calls the native %s', (methodName, nativeMethodName, expectedArguments) => {
  callAudio[methodName]();

  expect(inCallModule[nativeMethodName]).toHaveBeenCalledWith(...expectedArguments);
});
