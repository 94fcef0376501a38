import { expect, test } from 'vitest';

import { findDevSources } from './findDevSources.js';

test.each([
  '/dev/fakes/createFakeAdapters.js',
  '/app/test/renderApp.js',
  '/client/crypto/cipher.test.js',
  '/node_modules/sql.js/dist/sql-wasm.js',
])('reports %s', (source) => {
  expect(findDevSources([source])).toHaveLength(1);
});

test.each([
  '/app/src/store/device/deviceSlice.js',
  '/node_modules/react-native-webrtc/src/index.ts',
])('accepts %s', (source) => {
  expect(findDevSources([source])).toEqual([]);
});
