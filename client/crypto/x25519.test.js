import { expect, test } from 'vitest';

import { loadSodium } from '../browser/loadSodium.js';
import { generateKeyPair } from './keyPair.js';
import { computeReferenceSecret, convertHexToBase64 } from './test/referenceCrypto.js';
import { computeSharedSecret } from './x25519.js';

const sodium = await loadSodium();

test.each([
  [
    '5.2, first vector',
    'a546e36bf0527c9d3b16154b82465edd62144c0ac1fc5a18506a2244ba449ac4',
    'e6db6867583030db3594c1a424b15f7c726624ec26b3353b10a903a6d0ab1c4c',
    'c3da55379de9c6908e94ea4df28d084f32eccf03491c71f754b4075577a28552',
  ],
  [
    '5.2, second vector',
    '4b66e9d4d1b4673c5ad22691957d6af5c11b6421e0ea01d42ca4169e7918ba0d',
    'e5210f12786811d3f4b7959d0538ae2c31dbe7106fc03c3efc4cd549c715a493',
    '95cbde9476e8907d7aade45cb4b873f88b595a68799fa152e6f8f7647aac7957',
  ],
  [
    '6.1',
    '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a',
    'de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f',
    '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
  ],
])('matches RFC 7748 section %s', (section, ...hexValues) => {
  const [secretKey, publicKey, expectedSecret] = hexValues.map(convertHexToBase64);

  expect(computeSharedSecret(sodium, secretKey, publicKey)).toBe(expectedSecret);
});

test('agrees with a peer that uses node:crypto', () => {
  const [own, peer] = [generateKeyPair(sodium), generateKeyPair(sodium)];

  const secret = computeSharedSecret(sodium, own.secretKey, peer.publicKey);

  expect(secret).toBe(computeReferenceSecret(peer.secretKey, own.publicKey));
});

test.each([
  ['zero', convertHexToBase64('00'.repeat(32))],
  ['one', convertHexToBase64(`01${'00'.repeat(31)}`)],
  [
    'a point of order 8',
    convertHexToBase64('e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800'),
  ],
  ['too short', 'AAAA'],
  ['not base64', '!'.repeat(43)],
])('rejects a public key that is %s', (description, publicKey) => {
  const { secretKey } = generateKeyPair(sodium);

  expect(() => computeSharedSecret(sodium, secretKey, publicKey)).toThrow(
    expect.objectContaining({ code: 'decryption-failed' }),
  );
});
