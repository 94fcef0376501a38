import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { expect, test } from 'vitest';

import { loadSodium } from '../browser/loadSodium.js';
import { SODIUM_FUNCTION_NAMES } from './sodium.js';

const manifestPath = createRequire(import.meta.url).resolve('react-native-libsodium/package.json');
const nativeSource = readFileSync(join(dirname(manifestPath), 'src/lib.native.ts'), 'utf8');

test.each(SODIUM_FUNCTION_NAMES)('react-native-libsodium exports %s on phones', (name) => {
  expect(nativeSource).toMatch(new RegExp(`^export (function|const) ${name}\\b`, 'm'));
});

test('browsers and tests get no function beyond those that phones have', async () => {
  const sodium = await loadSodium();

  expect(Object.keys(sodium)).toEqual(SODIUM_FUNCTION_NAMES);
});
