// react-native-libsodium does not expose X25519 on phones, so @noble/curves computes it.

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { x25519 } from '@noble/curves/ed25519.js';

/**
 * Returns the raw X25519 result. Pass it through `computeHash` to obtain a key.
 *
 * @throws {FivelineError} `decryption-failed` if `publicKey` is malformed or of low order.
 */
export function computeSharedSecret(sodium, secretKey, publicKey) {
  const secretKeyBytes = sodium.from_base64(secretKey);
  try {
    return sodium.to_base64(x25519.getSharedSecret(secretKeyBytes, sodium.from_base64(publicKey)));
  } catch (error) {
    throw new FivelineError(ERROR_CODES.decryptionFailed, 'publicKey is not a valid X25519 key', {
      cause: error,
    });
  }
}
