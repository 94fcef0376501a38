import { KEY_BYTES } from '@fiveline/contract/limits.js';
import { concatBytes, numberToBytesBE } from '@noble/curves/utils.js';

const LENGTH_PREFIX_BYTES = 4;

function encodeField(field, index) {
  // TextEncoder would encode a missing key as the empty string.
  if (typeof field !== 'string') throw new TypeError(`Hash input ${index} is not a string`);
  const bytes = new TextEncoder().encode(field);
  return concatBytes(numberToBytesBE(bytes.length, LENGTH_PREFIX_BYTES), bytes);
}

/**
 * Returns the 32-byte BLAKE2b hash of `label` and `fields`, each prefixed with its length.
 *
 * @param {string} label Unique to one purpose and versioned, such as `fiveline/v1/fingerprint`.
 * @param {string[]} fields Binary values are hashed as their base64 text.
 */
export function computeHash(sodium, label, fields) {
  const input = concatBytes(...[label, ...fields].map(encodeField));
  return sodium.to_base64(sodium.crypto_generichash(KEY_BYTES, input, null));
}
