// Replaces the Swift and Kotlin side of the Expo libraries, so that their real JavaScript runs.
// Import it before the adapter under test.

const expoModulesCore = require('expo-modules-core');

const moduleByName = new Map();

function defineModule(name, methodNames, members = {}) {
  const methods = methodNames.map((methodName) => [methodName, jest.fn(async () => null)]);
  const nativeModule = new expoModulesCore.NativeModule();
  nativeModule.__expo_module_name__ = name;
  moduleByName.set(name, Object.assign(nativeModule, Object.fromEntries(methods), members));
  return nativeModule;
}

for (const loaderName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const loadDefaultMock = expoModulesCore[loaderName];
  expoModulesCore[loaderName] = (name) =>
    moduleByName.has(name) ? moduleByName.get(name) : loadDefaultMock(name);
}

// The app runs in its own build, not in Expo Go.
moduleByName.set('ExpoGo', null);

// expo-notifications loads these, and the app does not use them.
defineModule('ExpoNotificationChannelGroupManager', []);
defineModule('ExpoNotificationsHandlerModule', []);

export const clipboardModule = defineModule('ExpoClipboard', ['getStringAsync', 'setStringAsync']);

export const hapticsModule = defineModule('ExpoHaptics', ['impactAsync']);

export const screenCaptureModule = defineModule('ExpoScreenCapture', [
  'preventScreenCapture',
  'allowScreenCapture',
]);

export const localAuthenticationModule = defineModule('ExpoLocalAuthentication', [
  'authenticateAsync',
  'getEnrolledLevelAsync',
  'supportedAuthenticationTypesAsync',
]);

export const secureStoreModule = defineModule(
  'ExpoSecureStore',
  ['getValueWithKeyAsync', 'setValueWithKeyAsync', 'deleteValueWithKeyAsync'],
  { AFTER_FIRST_UNLOCK: 0, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 },
);

export const sqliteModule = defineModule('ExpoSQLite', ['ensureDatabasePathExistsAsync'], {
  defaultDatabaseDirectory: '/documents/SQLite',
  NativeDatabase: jest.fn(() => ({ initAsync: jest.fn(), execAsync: jest.fn() })),
});

export const imagePickerModule = defineModule('ExponentImagePicker', [
  'getCameraPermissionsAsync',
  'requestCameraPermissionsAsync',
  'launchCameraAsync',
  'launchImageLibraryAsync',
]);

export const imageManipulatorModule = defineModule('ExpoImageManipulator', ['manipulate']);

export const taskManagerModule = defineModule('ExpoTaskManager', ['notifyTaskFinishedAsync'], {
  EVENT_NAME: 'TaskManager.executeTask',
});

export const backgroundTasksModule = defineModule('ExpoBackgroundNotificationTasksModule', [
  'registerTaskAsync',
]);

export const channelModule = defineModule('ExpoNotificationChannelManager', [
  'setNotificationChannelAsync',
]);

export const notificationPermissionsModule = defineModule('ExpoNotificationPermissionsModule', [
  'getPermissionsAsync',
  'requestPermissionsAsync',
]);

export const notificationEmitterModule = defineModule(
  'ExpoNotificationsEmitter',
  ['clearLastNotificationResponse'],
  { getLastNotificationResponse: jest.fn(() => null) },
);

export const presenterModule = defineModule('ExpoNotificationPresenter', [
  'dismissNotificationAsync',
]);

export const schedulerModule = defineModule('ExpoNotificationScheduler', [
  'scheduleNotificationAsync',
]);

export const pushTokenModule = defineModule('ExpoPushTokenManager', ['getDevicePushTokenAsync']);

export const serverRegistrationModule = defineModule('NotificationsServerRegistrationModule', [
  'getRegistrationInfoAsync',
  'setRegistrationInfoAsync',
]);

export function createPermissionResponse(status, canAskAgain = status !== 'denied') {
  return { status, canAskAgain, granted: status === 'granted', expires: 'never' };
}

/** As iOS serialises a push from gorush, which puts `data` at the top level of the payload. */
export function createIosPush(data) {
  const trigger = { type: 'push', payload: { aps: { alert: 'Incoming call' }, ...data } };
  return { date: 0, request: { identifier: data.type, content: { data: null }, trigger } };
}
