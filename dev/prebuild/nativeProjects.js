// Generates and reads the native projects. It needs no SDK and no network.

import { existsSync } from 'node:fs';
import { cp, readFile, readdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { execaNode } from 'execa';
import configPlugins from 'expo/config-plugins.js';

import { EXPO_ENV } from '../stack/expo.js';
import { REPOSITORY_DIRECTORY } from '../stack/paths.js';

const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'app');
const MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');
const CONFIG_INPUTS = ['app.config.js', 'assets', 'package.json', 'plugins'];

export const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

function runExpoCommand(binaryName, args, cwd) {
  const binaryPath = path.join(MODULES_DIRECTORY, 'expo/bin', binaryName);
  return execaNode(binaryPath, args, { cwd, env: { ...EXPO_ENV, CI: '1' } });
}

/** Writes `android/` and `ios/` into the empty `outputDirectory`. */
export async function generateProjects(outputDirectory) {
  for (const name of CONFIG_INPUTS) {
    await cp(path.join(APP_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  await symlink(MODULES_DIRECTORY, path.join(outputDirectory, 'node_modules'), 'junction');
  // Prebuild only copies this file.
  await writeFile(path.join(outputDirectory, 'google-services.json'), '{}');
  await runExpoCommand('cli', ['prebuild', '--no-install'], outputDirectory);
}

export async function readPlist(filePath) {
  return plist.parse(await readFile(filePath, 'utf8'));
}

/** Returns the root directory, by package name, of each library that a build links. */
export async function findLinkedLibraries(platform) {
  const [expoModules, { dependencies }] = await Promise.all(
    ['search', 'react-native-config'].map(async (command) => {
      const args = [command, '--platform', platform, '--json'];
      return JSON.parse((await runExpoCommand('autolinking', args, APP_DIRECTORY)).stdout);
    }),
  );
  const libraries = Object.entries({ ...expoModules, ...dependencies });
  return Object.fromEntries(
    libraries.map(([name, library]) => [name, library.root ?? library.path]),
  );
}

/** Reads the manifests that Gradle merges into a release build, apart from those on Maven. */
export function readLibraryManifests(libraryDirectories) {
  const manifestPaths = libraryDirectories
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map((manifestPath) => readAndroidManifestAsync(manifestPath)));
}

export async function readLibraryPrivacyManifests(libraryDirectories) {
  const manifests = [];
  for (const directory of libraryDirectories) {
    const filePaths = await readdir(directory, { recursive: true });
    for (const filePath of filePaths.filter((name) => name.endsWith('.xcprivacy'))) {
      manifests.push(await readPlist(path.join(directory, filePath)));
    }
  }
  return manifests;
}

/** Merges permissions as Gradle does: the app's entry overrides or removes a library's. */
export function mergePermissions(appManifest, libraryManifests) {
  const attributesByName = new Map(
    [...libraryManifests, appManifest]
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map(({ $: attributes }) => [attributes['android:name'], attributes]),
  );
  return [...attributesByName]
    .filter(([, attributes]) => attributes['tools:node'] !== 'remove')
    .map(([name, { 'android:maxSdkVersion': maxSdkVersion }]) => {
      const shortName = name.replace('android.permission.', '');
      return maxSdkVersion ? `${shortName} (up to ${maxSdkVersion})` : shortName;
    })
    .sort();
}
