import './test/expoModules';
import './test/reactNativeModules';

import { SODIUM_FUNCTION_NAMES } from '@fiveline/client/crypto/sodium.js';
import { createFakeAdapters } from '@fiveline/dev/fakes/createFakeAdapters.js';

import { createNativeAdapters } from './createNativeAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const nativeAdapters = createNativeAdapters();
const { config, ...fakeAdapters } = createFakeAdapters().adapters;

function listMembers(adapter) {
  return Object.entries(adapter).map(([name, member]) => `${name}: ${typeof member}`);
}

test.each(Object.keys(fakeAdapters))('the fake %s offers no more than the phone', (name) => {
  expect(typeof nativeAdapters[name]).toBe(typeof fakeAdapters[name]);
  expect(listMembers(nativeAdapters[name])).toEqual(
    expect.arrayContaining(listMembers(fakeAdapters[name])),
  );
});

test('the native libsodium has every function that the clients use', () => {
  expect(listMembers(nativeAdapters.sodium)).toEqual(
    SODIUM_FUNCTION_NAMES.map((name) => `${name}: function`),
  );
});
