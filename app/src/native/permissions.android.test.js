import './test/expoModules';
import { mockMicrophonePermission } from './test/microphonePermission';
import { setAppState } from './test/reactNativeModules';

import { waitFor } from '@testing-library/react-native';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

import { permissions } from './permissions';

const { BLUETOOTH_CONNECT, RECORD_AUDIO } = PermissionsAndroid.PERMISSIONS;

async function listPrompts({ apiLevel, ...microphonePermission }) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  mockMicrophonePermission(microphonePermission);
  PermissionsAndroid.request.mockClear();
  await permissions.requestPermission('microphone');
  return PermissionsAndroid.request.mock.calls.flat();
}

test('asks for Bluetooth headsets after the microphone, from Android 12', async () => {
  const prompts = await listPrompts({ apiLevel: 31, isGrantedOnPrompt: true });

  expect(prompts).toEqual([RECORD_AUDIO, BLUETOOTH_CONNECT]);
});

test('asks only for the microphone before Android 12', async () => {
  expect(await listPrompts({ apiLevel: 30, isGrantedOnPrompt: true })).toEqual([RECORD_AUDIO]);
});

test('does not ask for Bluetooth after the microphone is refused', async () => {
  expect(await listPrompts({ apiLevel: 35, isGrantedOnPrompt: false })).toEqual([RECORD_AUDIO]);
});

test('asks for nothing once the microphone is granted', async () => {
  expect(await listPrompts({ apiLevel: 35, isGranted: true })).toEqual([]);
});

test('grants the microphone when Bluetooth is refused', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  mockMicrophonePermission({ isGrantedOnPrompt: false });
  PermissionsAndroid.request.mockResolvedValueOnce('granted');

  expect(await permissions.requestPermission('microphone')).toBe('granted');
});

test('defers a microphone prompt until an activity can show it', async () => {
  mockMicrophonePermission({});
  PermissionsAndroid.request.mockImplementation(async () => {
    if (AppState.currentState !== 'active') throw new Error('E_INVALID_ACTIVITY');
    return 'granted';
  });
  setAppState('background');
  AppState.addEventListener.mockClear();

  const status = permissions.requestPermission('microphone');
  await waitFor(() => expect(AppState.addEventListener).toHaveBeenCalled());
  setAppState('active');

  expect(await status).toBe('granted');
});

test('reports a granted microphone in the background', async () => {
  mockMicrophonePermission({ isGranted: true });
  setAppState('background');

  expect(await permissions.requestPermission('microphone')).toBe('granted');
});
