// `npm run test:prebuild`

import { mkdtemp, readFile, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  ANDROID_PERMISSIONS,
  IOS_DEVELOPMENT_PURPOSE_KEY,
  IOS_ENTITLEMENTS,
  IOS_PURPOSE_KEYS,
} from './allowedPermissions.js';
import {
  findLinkedLibraries,
  generateProjects,
  mergePermissions,
  readAndroidManifestAsync,
  readLibraryManifests,
  readLibraryPrivacyManifests,
  readPlist,
} from './nativeProjects.js';

const SOUND_FILE_NAMES = [
  'incallmanager_ringback.mp3',
  'incallmanager_ringtone.mp3',
  'ringtone.wav',
];

let outputDirectory;
const getOutputPath = (relativePath) => path.join(outputDirectory, relativePath);

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'fiveline-prebuild-'));
  await generateProjects(outputDirectory);
});

afterAll(() => rm(outputDirectory, { recursive: true }));

describe('Android', () => {
  let appManifest;
  let application;
  let libraryManifests;

  const findAttributes = (tagName, name) =>
    application[tagName].find(({ $ }) => $['android:name'] === name).$;

  beforeAll(async () => {
    appManifest = await readAndroidManifestAsync(
      getOutputPath('android/app/src/main/AndroidManifest.xml'),
    );
    [application] = appManifest.manifest.application;
    libraryManifests = await readLibraryManifests(
      Object.values(await findLinkedLibraries('android')),
    );
  });

  test('requests exactly the allowed permissions, with those of its libraries', () => {
    expect(mergePermissions(appManifest, libraryManifests)).toEqual(ANDROID_PERMISSIONS);
  });

  test('removes the advertising id permission', () => {
    expect(appManifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'com.google.android.gms.permission.AD_ID', 'tools:node': 'remove' },
    });
  });

  test('turns backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('excludes its data from a transfer to a new phone', async () => {
    const resource = application.$['android:dataExtractionRules'].slice(1);

    const rules = await readFile(getOutputPath(`android/app/src/main/res/${resource}.xml`), 'utf8');

    expect(rules).toMatch(/<device-transfer>\s*<exclude domain="root"/);
    expect(rules).not.toContain('<include');
  });

  test('never shows an activity over the lock screen', () => {
    expect(JSON.stringify([appManifest, ...libraryManifests])).not.toContain('showWhenLocked');
  });

  test('lets no other app press a notification button', () => {
    const receiver = findAttributes('activity', 'app.notifee.core.NotificationReceiverActivity');

    expect(receiver['android:exported']).toBe('false');
  });

  test('declares the foreground service types of ringing and of a call', () => {
    const service = findAttributes('service', 'app.notifee.core.ForegroundService');

    expect(service['android:foregroundServiceType']).toBe('microphone|shortService');
  });

  test('has one service that receives FCM messages', () => {
    const manifestText = JSON.stringify([appManifest, ...libraryManifests]);

    expect(manifestText.match(/com\.google\.firebase\.MESSAGING_EVENT/g)).toHaveLength(1);
  });

  test('contacts FCM only when the app asks for a token', () => {
    const autoInit = findAttributes('meta-data', 'firebase_messaging_auto_init_enabled');

    expect(autoInit['android:value']).toBe('false');
  });

  test('bundles the sounds', async () => {
    expect(await readdir(getOutputPath('android/app/src/main/res/raw'))).toEqual(SOUND_FILE_NAMES);
  });
});

describe('iOS', () => {
  let infoPlist;
  let privacyManifest;
  let linkedLibraries;

  function listAccessReasons(manifest) {
    return (manifest.NSPrivacyAccessedAPITypes ?? []).flatMap((api) =>
      api.NSPrivacyAccessedAPITypeReasons.map((code) => `${api.NSPrivacyAccessedAPIType} ${code}`),
    );
  }

  beforeAll(async () => {
    infoPlist = await readPlist(getOutputPath('ios/Fiveline/Info.plist'));
    privacyManifest = await readPlist(getOutputPath('ios/Fiveline/PrivacyInfo.xcprivacy'));
    linkedLibraries = await findLinkedLibraries('ios');
  });

  test('declares exactly the allowed purposes', () => {
    const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(purposeKeys.sort()).toEqual([...IOS_PURPOSE_KEYS, IOS_DEVELOPMENT_PURPOSE_KEY].sort());
  });

  test.each(IOS_PURPOSE_KEYS)("replaces the library's default text of %s", (key) => {
    expect(infoPlist[key]).toMatch(/^Fiveline /);
  });

  test('has exactly the allowed entitlements', async () => {
    const entitlements = await readPlist(getOutputPath('ios/Fiveline/Fiveline.entitlements'));

    expect(Object.keys(entitlements).sort()).toEqual(IOS_ENTITLEMENTS);
  });

  test('runs in the background only for audio', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('writes a source map, which keeps debug information out of the bytecode', async () => {
    const project = await readFile(getOutputPath('ios/Fiveline.xcodeproj/project.pbxproj'), 'utf8');

    expect(project).toContain('SOURCEMAP_FILE = "$(SRCROOT)/main.jsbundle.map";');
  });

  test('declares no tracking', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test('declares every API access reason that its libraries declare', async () => {
    const libraryManifests = await readLibraryPrivacyManifests(Object.values(linkedLibraries));
    const libraryReasons = libraryManifests.flatMap(listAccessReasons);

    expect(libraryReasons).not.toEqual([]);
    expect(listAccessReasons(privacyManifest)).toEqual(expect.arrayContaining(libraryReasons));
  });

  test('links expo-notifications as its only notification delegate', () => {
    expect(linkedLibraries).toHaveProperty('expo-notifications');
    expect(linkedLibraries).not.toHaveProperty('react-native-notify-kit');
  });

  test('bundles the sounds', async () => {
    const fileNames = await readdir(getOutputPath('ios/Fiveline'));

    expect(fileNames).toEqual(expect.arrayContaining(SOUND_FILE_NAMES));
  });
});

// Plain SQLite ignores `PRAGMA key`, and would store the phonebook unencrypted with no error.
test.each(['android/gradle.properties', 'ios/Podfile.properties.json'])(
  '%s builds SQLite with SQLCipher',
  async (relativePath) => {
    const properties = await readFile(getOutputPath(relativePath), 'utf8');

    expect(properties).toMatch(/expo\.sqlite\.useSQLCipher\W+true/);
  },
);
