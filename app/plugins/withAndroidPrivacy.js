const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const EXTRACTION_RULES_NAME = 'data_extraction_rules';
const NOTIFICATION_RECEIVER = 'app.notifee.core.NotificationReceiverActivity';

const MAX_SDK_BY_PERMISSION = {
  // BLUETOOTH_CONNECT replaces it from Android 12.
  'android.permission.BLUETOOTH': 30,
  // expo-image-picker's camera requires it up to Android 9.
  'android.permission.WRITE_EXTERNAL_STORAGE': 28,
};

const FIREBASE_META_DATA = {
  firebase_analytics_collection_deactivated: 'true',
  firebase_data_collection_default_enabled: 'false',
  firebase_messaging_auto_init_enabled: 'false',
  // Otherwise Google Play services may take over delivering the app's notifications.
  firebase_messaging_notification_delegation_enabled: 'false',
};

function limitLegacyPermissions({ manifest }) {
  for (const { $: attributes } of manifest['uses-permission']) {
    const maxSdkVersion = MAX_SDK_BY_PERMISSION[attributes['android:name']];
    if (!maxSdkVersion) continue;
    attributes['android:maxSdkVersion'] = String(maxSdkVersion);
    attributes['tools:replace'] = 'android:maxSdkVersion';
  }
}

function restrictApplication(application) {
  // From Android 12, `allowBackup` no longer covers a transfer to a new phone.
  application.$['android:dataExtractionRules'] = `@xml/${EXTRACTION_RULES_NAME}`;

  for (const [name, value] of Object.entries(FIREBASE_META_DATA)) {
    addMetaDataItemToMainApplication(application, name, value);
  }

  // react-native-notify-kit exports this activity, which would let any app press Accept.
  application.activity = [
    ...application.activity.filter(({ $ }) => $['android:name'] !== NOTIFICATION_RECEIVER),
    {
      $: {
        'android:name': NOTIFICATION_RECEIVER,
        'android:exported': 'false',
        'tools:replace': 'android:exported',
      },
    },
  ];
}

async function copyExtractionRules(modConfig) {
  const fileName = `${EXTRACTION_RULES_NAME}.xml`;
  const { platformProjectRoot } = modConfig.modRequest;
  await cp(
    path.join(__dirname, fileName),
    path.join(platformProjectRoot, 'app/src/main/res/xml', fileName),
  );
  return modConfig;
}

/** Applies the Android privacy settings that the app config has no field for. */
module.exports = function withAndroidPrivacy(config) {
  const configWithRules = withDangerousMod(config, ['android', copyExtractionRules]);
  return withAndroidManifest(configWithRules, (modConfig) => {
    limitLegacyPermissions(modConfig.modResults);
    restrictApplication(getMainApplicationOrThrow(modConfig.modResults));
    return modConfig;
  });
};
