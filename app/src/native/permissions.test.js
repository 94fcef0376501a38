import {
  createPermissionResponse,
  imagePickerModule,
  notificationPermissionsModule,
} from './test/expoModules';
import { mockMicrophonePermission } from './test/microphonePermission';

import { Linking } from 'react-native';

import { permissions } from './permissions';

describe.each([
  [
    'camera',
    imagePickerModule.getCameraPermissionsAsync,
    imagePickerModule.requestCameraPermissionsAsync,
  ],
  [
    'notifications',
    notificationPermissionsModule.getPermissionsAsync,
    notificationPermissionsModule.requestPermissionsAsync,
  ],
])('%s', (name, getNativeStatus, showNativePrompt) => {
  test.each(['granted', 'denied', 'undetermined'])('reports the status %s', async (status) => {
    getNativeStatus.mockResolvedValue(createPermissionResponse(status));

    expect(await permissions.getStatus(name)).toBe(status);
  });

  test.each(['granted', 'denied'])('reports the answer %s', async (status) => {
    showNativePrompt.mockResolvedValue(createPermissionResponse(status, true));

    expect(await permissions.requestPermission(name)).toBe(status);
  });
});

test('reports notifications that are off but can be requested as undetermined', async () => {
  notificationPermissionsModule.getPermissionsAsync.mockResolvedValue(
    createPermissionResponse('denied', true),
  );

  expect(await permissions.getStatus('notifications')).toBe('undetermined');
});

describe('microphone', () => {
  test.each([
    [true, 'granted'],
    [false, 'undetermined'],
  ])('reports isGranted %s as %s', async (isGranted, expectedStatus) => {
    mockMicrophonePermission({ isGranted });

    expect(await permissions.getStatus('microphone')).toBe(expectedStatus);
  });

  test.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('reports the answer %s as %s', async (isGrantedOnPrompt, expectedStatus) => {
    mockMicrophonePermission({ isGrantedOnPrompt });

    expect(await permissions.requestPermission('microphone')).toBe(expectedStatus);
  });
});

test("opens the app's page in the system settings", async () => {
  await permissions.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledWith();
});
