// Runs index.js with all of its JavaScript, the Firebase SDK and the libraries included. Only the
// native modules and the network are mocked.

import {
  createPermissionResponse,
  localAuthenticationModule,
  notificationPermissionsModule,
} from './native/test/expoModules';
import { netInfoModule, setAppState } from './native/test/reactNativeModules';

import { randomBytes } from 'node:crypto';

import { KEY_BYTES } from '@fiveline/contract/limits.js';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const PASSCODE_SECURITY_LEVEL = 1;

const nativeFetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));

/** The C++ side of react-native-libsodium defines globals, which exchange ArrayBuffers. */
function installSodiumBindings() {
  const generateBuffer = (byteCount) => Uint8Array.from(randomBytes(byteCount)).buffer;
  Object.assign(globalThis, {
    jsi_crypto_box_keypair: () => ({
      publicKey: generateBuffer(KEY_BYTES),
      secretKey: generateBuffer(KEY_BYTES),
    }),
    jsi_randombytes_buf: generateBuffer,
    jsi_to_base64: (buffer) => Buffer.from(buffer).toString('base64url'),
    jsi_to_hex: (buffer) => Buffer.from(buffer).toString('hex'),
  });
}

function mockNativeModules() {
  NativeModules.Libsodium.install.mockImplementation(installSodiumBindings);
  localAuthenticationModule.getEnrolledLevelAsync.mockResolvedValue(PASSCODE_SECURITY_LEVEL);
  netInfoModule.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  notificationPermissionsModule.getPermissionsAsync.mockResolvedValue(
    createPermissionResponse('undetermined'),
  );
  globalThis.fetch = nativeFetch;
  globalThis.XMLHttpRequest = class {};
  setAppState('active');
}

/** Evaluates index.js, and returns the component that the native projects mount. */
function loadEntryPoint() {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-entry',
    EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION: 'europe-west1',
    EXPO_PUBLIC_WEBSITE_ADDRESS: 'call.example.org',
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  // react-native-libsodium logs a line as it loads.
  const logMessage = jest.spyOn(console, 'log').mockImplementation();
  require('../index');
  logMessage.mockRestore();
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  return getComponent();
}

// Loading is outside the tests, because with a cold transform cache it outlasts their timeout.
mockNativeModules();
const Root = loadEntryPoint();

test('a first launch that reaches no server shows Setup, with Retry', async () => {
  render(<Root />);
  fireEvent(screen.root, 'insetsChange', {
    nativeEvent: { insets: { top: 0, right: 0, bottom: 0, left: 0 } },
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Keys made on this phone')).toBeOnTheScreen();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('a first launch asks the configured project for a number, uncached', async () => {
  await waitFor(() => expect(nativeFetch).toHaveBeenCalled());

  const [url, { headers, body }] = nativeFetch.mock.lastCall;
  expect(url).toBe('https://europe-west1-demo-entry.cloudfunctions.net/registerDevice');
  expect(headers.get('Cache-Control')).toBe('no-store');
  expect(JSON.parse(body).data.publicKey).toMatch(/^[\w-]{43}$/);
});
