import { expect, test } from 'vitest';

import { loadSodium } from '../browser/loadSodium.js';
import { getFingerprint } from './fingerprint.js';
import { generateKeyPair } from './keyPair.js';
import { computeReferenceHash, decodeBase64 } from './test/referenceCrypto.js';

const sodium = await loadSodium();
const { publicKey } = generateKeyPair(sodium);

test('is eight groups of four hexadecimal digits', () => {
  expect(getFingerprint(sodium, publicKey)).toMatch(/^[0-9A-F]{4}( [0-9A-F]{4}){7}$/);
});

test('is the first 16 bytes of the labelled hash of the key', () => {
  const hash = decodeBase64(computeReferenceHash('fiveline/v1/fingerprint', publicKey));

  const digits = getFingerprint(sodium, publicKey).replaceAll(' ', '');

  expect(Buffer.from(digits, 'hex')).toEqual(hash.subarray(0, 16));
});
