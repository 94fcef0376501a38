import { localAuthenticationModule } from './test/expoModules';

import { Platform } from 'react-native';

import { biometrics } from './biometrics';

const LEVEL = { none: 0, passcode: 1, biometric: 3 };
const SENSOR = { fingerprint: 1, face: 2 };

test.each([
  ['no lock', LEVEL.none, [SENSOR.face], 'none'],
  ['a passcode and an unenrolled sensor', LEVEL.passcode, [SENSOR.face], 'passcode'],
  ['a fingerprint', LEVEL.biometric, [SENSOR.fingerprint], 'fingerprint'],
  ['a face', LEVEL.biometric, [SENSOR.face], Platform.OS === 'ios' ? 'faceId' : 'passcode'],
])('names the method of a phone with %s', async (description, level, sensors, expectedMethod) => {
  localAuthenticationModule.getEnrolledLevelAsync.mockResolvedValue(level);
  localAuthenticationModule.supportedAuthenticationTypesAsync.mockResolvedValue(sensors);

  expect(await biometrics.getMethod()).toBe(expectedMethod);
});

test('succeeds through a prompt that allows the passcode', async () => {
  localAuthenticationModule.authenticateAsync.mockResolvedValue({ success: true });

  const result = await biometrics.authenticate('Open message');

  expect(result).toBe('success');
  expect(localAuthenticationModule.authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Open message',
    cancelLabel: 'Cancel',
  });
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['timeout', 'cancelled'],
  ['lockout', 'lockedOut'],
  ['authentication_failed', 'failed'],
  ['not_enrolled', 'failed'],
  ['passcode_not_set', 'failed'],
  ['unknown: -1004, User interaction is required.', 'failed'],
])('reports the native error %s as %s', async (error, expectedResult) => {
  localAuthenticationModule.authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometrics.authenticate('Open message')).toBe(expectedResult);
});
