// XChaCha20-Poly1305 with a random nonce. A ciphertext is the format version, the encrypted bytes
// and the tag.

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { NONCE_BYTES } from '@fiveline/contract/limits.js';
import { concatBytes } from '@noble/curves/utils.js';

const FORMAT_VERSION = 1;
const VERSION_BYTES = 1;
const TAG_BYTES = 16;

/** How much longer a ciphertext is than its plaintext. */
export const CIPHER_OVERHEAD_BYTES = VERSION_BYTES + TAG_BYTES;

// react-native-libsodium accepts additional data only as a string.
function encodeAdditionalData(fields) {
  return JSON.stringify([FORMAT_VERSION, ...fields]);
}

/**
 * @param {{ key: string, plaintext: Uint8Array, additionalData: (string | number)[] }} input
 * @returns {{ nonce: string, ciphertext: string }}
 */
export function encryptBytes(sodium, { key, plaintext, additionalData }) {
  const nonce = sodium.randombytes_buf(NONCE_BYTES);
  const encryptedBytes = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
    plaintext,
    encodeAdditionalData(additionalData),
    null,
    nonce,
    sodium.from_base64(key),
  );
  return {
    nonce: sodium.to_base64(nonce),
    ciphertext: sodium.to_base64(concatBytes(Uint8Array.of(FORMAT_VERSION), encryptedBytes)),
  };
}

/**
 * @param {{ key: string, nonce: string, ciphertext: string,
 *   additionalData: (string | number)[] }} input
 * @returns {Uint8Array}
 * @throws {FivelineError} `decryption-failed` if the input is malformed or not authentic.
 */
export function decryptBytes(sodium, { key, nonce, ciphertext, additionalData }) {
  try {
    const bytes = sodium.from_base64(ciphertext);
    // On a phone, input shorter than the tag underflows a length in C++.
    if (bytes.length < CIPHER_OVERHEAD_BYTES) throw new RangeError('ciphertext has no tag');
    if (bytes[0] !== FORMAT_VERSION) throw new RangeError('ciphertext has an unknown version');
    return sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
      null,
      bytes.subarray(VERSION_BYTES),
      encodeAdditionalData(additionalData),
      sodium.from_base64(nonce),
      sodium.from_base64(key),
    );
  } catch (error) {
    throw new FivelineError(ERROR_CODES.decryptionFailed, 'ciphertext failed to decrypt', {
      cause: error,
    });
  }
}
