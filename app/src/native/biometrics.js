import {
  AuthenticationType,
  SecurityLevel,
  authenticateAsync,
  getEnrolledLevelAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

const RESULT_BY_ERROR = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  timeout: 'cancelled',
  lockout: 'lockedOut',
};

/** @type {import('../services/adapters').Biometrics} */
export const biometrics = {
  async getMethod() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    if (level === SecurityLevel.SECRET) return 'passcode';

    // These are the sensors of the phone, enrolled or not. Face ID exists only on iOS.
    const types = await supportedAuthenticationTypesAsync();
    if (types.includes(AuthenticationType.FINGERPRINT)) return 'fingerprint';
    return Platform.OS === 'ios' ? 'faceId' : 'passcode';
  },

  /** The system prompt falls back to the passcode by itself. */
  async authenticate(promptText) {
    const { success, error } = await authenticateAsync({ promptMessage: promptText });
    return success ? 'success' : (RESULT_BY_ERROR[error] ?? 'failed');
  },
};
