const { colors } = require('@fiveline/client/presentation/colors.js');

const { version } = require('./package.json');

const APPLICATION_ID = process.env.FIVELINE_APPLICATION_ID || 'org.fiveline.app';

const PURPOSE_TEXT = {
  microphone: 'Fiveline uses the microphone only during a call, so the other person can hear you.',
  camera: 'Fiveline uses the camera only when you take a photo for a message.',
  faceId: 'Fiveline uses Face ID so that only you can open your messages.',
  // Never shown, but the App Store refuses a binary that links the Photos framework without it.
  photos: 'Fiveline sees only the photo you choose for a message.',
};

/** Added by libraries, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
  // Launcher badges, from expo-notifications' ShortcutBadger.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function declareCollectedData(dataType) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

function declareAccessedApi(category, reasonCodes) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasonCodes,
  };
}

module.exports = {
  name: 'Fiveline',
  slug: 'fiveline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: './assets/icon.png',

  ios: {
    bundleIdentifier: APPLICATION_ID,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      // The number, the push token, and encrypted messages until they are read.
      NSPrivacyCollectedDataTypes: ['UserID', 'DeviceID', 'OtherUserContent'].map(
        declareCollectedData,
      ),
      // The union of the libraries' own manifests, which Apple does not read from static libraries.
      NSPrivacyAccessedAPITypes: [
        declareAccessedApi('DiskSpace', ['85F4.1', 'E174.1']),
        declareAccessedApi('FileTimestamp', ['0A2A.1', '3B52.1', 'C617.1']),
        declareAccessedApi('SystemBootTime', ['35F9.1']),
        declareAccessedApi('UserDefaults', ['CA92.1']),
      ],
    },
  },

  android: {
    package: APPLICATION_ID,
    googleServicesFile: './google-services.json',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.background,
    },
    // docs/phone.md lists every permission, those of the libraries included.
    permissions: [
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.USE_FULL_SCREEN_INTENT',
    ],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },

  // Mods run in reverse order, so the first two have the last word.
  plugins: [
    './plugins/withAndroidPrivacy',
    './plugins/withAudioBackgroundMode',
    './plugins/withIosSourceMap',
    [
      '@config-plugins/react-native-webrtc',
      { cameraPermission: PURPOSE_TEXT.camera, microphonePermission: PURPOSE_TEXT.microphone },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PURPOSE_TEXT.camera,
        microphonePermission: PURPOSE_TEXT.microphone,
        photosPermission: PURPOSE_TEXT.photos,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: PURPOSE_TEXT.faceId }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: colors.accent,
        sounds: [
          './assets/sounds/incallmanager_ringback.mp3',
          './assets/sounds/incallmanager_ringtone.mp3',
          './assets/sounds/ringtone.wav',
        ],
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 130, backgroundColor: colors.background },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
    [
      'react-native-notify-kit',
      { android: { foregroundService: { types: ['microphone', 'shortService'] } } },
    ],
  ],
};
