import { expect, test, vi } from 'vitest';

import { loadSodium } from '../browser/loadSodium.js';
import { CIPHER_OVERHEAD_BYTES, decryptBytes, encryptBytes } from './cipher.js';
import { generateSecret } from './random.js';
import { createReferenceCipher, decodeBase64, encodeBase64 } from './test/referenceCrypto.js';

const sodium = await loadSodium();
const key = generateSecret(sodium);
const plaintext = new TextEncoder().encode('Meet at six');
const additionalData = ['room', 7];
const additionalDataText = '[1,"room",7]';
const DECRYPTION_ERROR = expect.objectContaining({ code: 'decryption-failed' });

const encryptSample = () => ({
  key,
  additionalData,
  ...encryptBytes(sodium, { key, plaintext, additionalData }),
});

test('libsodium matches vector A.3.1 of draft-irtf-cfrg-xchacha', () => {
  const ciphertext = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
    "Ladies and Gentlemen of the class of '99: If I could offer you only one tip for the future, " +
      'sunscreen would be it.',
    Buffer.from('50515253c0c1c2c3c4c5c6c7', 'hex'),
    null,
    Buffer.from('404142434445464748494a4b4c4d4e4f5051525354555657', 'hex'),
    Buffer.from('808182838485868788898a8b8c8d8e8f909192939495969798999a9b9c9d9e9f', 'hex'),
  );

  expect(sodium.to_hex(ciphertext)).toBe(
    'bd6d179d3e83d43b9576579493c0e939572a1700252bfaccbed2902c21396cbb' +
      '731c7f1b0b4aa6440bf3a82f4eda7e39ae64c6708c54c216cb96b72e1213b452' +
      '2f8c9ba40db5d945b11b69b982c1bb9e3f3fac2bc369488f76b2383565d3fff9' +
      '21f9664c97637da9768812f615c68b13b52e' +
      'c0875924c1c7987947deafd8780acf49',
  );
});

test('produces the ciphertext of an independent implementation', () => {
  const { nonce, ciphertext } = encryptSample();

  const reference = createReferenceCipher({ key, nonce, additionalDataText });
  expect(ciphertext).toBe(reference.encrypt(plaintext));
});

test('decrypts the ciphertext of an independent implementation', () => {
  const nonce = encodeBase64(Buffer.alloc(24, 9));
  const ciphertext = createReferenceCipher({ key, nonce, additionalDataText }).encrypt(plaintext);

  expect(decryptBytes(sodium, { key, nonce, ciphertext, additionalData })).toEqual(plaintext);
});

test('uses a new nonce for each encryption', () => {
  expect(encryptSample().nonce).not.toBe(encryptSample().nonce);
});

test('adds CIPHER_OVERHEAD_BYTES to the plaintext', () => {
  const { ciphertext } = encryptSample();

  expect(decodeBase64(ciphertext)).toHaveLength(plaintext.length + CIPHER_OVERHEAD_BYTES);
});

test('rejects a change to any byte of the ciphertext', () => {
  const input = encryptSample();

  for (const index of decodeBase64(input.ciphertext).keys()) {
    const bytes = decodeBase64(input.ciphertext);
    bytes[index] ^= 1;
    const ciphertext = encodeBase64(bytes);
    expect(() => decryptBytes(sodium, { ...input, ciphertext })).toThrow(DECRYPTION_ERROR);
  }
});

test.each([
  ['another key', { key: generateSecret(sodium) }],
  ['another nonce', { nonce: 'A'.repeat(32) }],
  ['a short nonce', { nonce: 'AAAA' }],
  ['other additional data', { additionalData: ['room', 8] }],
  ['a ciphertext that is not base64', { ciphertext: '!!!' }],
])('rejects %s', (description, changes) => {
  expect(() => decryptBytes(sodium, { ...encryptSample(), ...changes })).toThrow(DECRYPTION_ERROR);
});

test('keeps a ciphertext that is shorter than its tag away from libsodium', () => {
  const decrypt = vi.fn();
  const observedSodium = { ...sodium, crypto_aead_xchacha20poly1305_ietf_decrypt: decrypt };
  const input = { ...encryptSample(), ciphertext: encodeBase64(Buffer.alloc(16, 1)) };

  expect(() => decryptBytes(observedSodium, input)).toThrow(DECRYPTION_ERROR);
  expect(decrypt).not.toHaveBeenCalled();
});
