// Everything that the app may ask of the operating system. docs/phone.md gives the reasons.

/** A permission for old Android versions names the last API level that gets it. */
export const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH (up to 30)',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  // expo-screen-capture crashes without it on Android 14 and later.
  'DETECT_SCREEN_CAPTURE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE (up to 28)',
];

export const IOS_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** A build phase of expo-dev-launcher removes it from release builds. */
export const IOS_DEVELOPMENT_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

export const IOS_ENTITLEMENTS = [
  'aps-environment',
  'com.apple.developer.usernotifications.time-sensitive',
];
