// libsodium-wrappers offers far more than react-native-libsodium does on a phone. Injecting only
// the common functions makes a call to any other fail in tests and in browsers too.

export const SODIUM_FUNCTION_NAMES = [
  'crypto_aead_xchacha20poly1305_ietf_decrypt',
  'crypto_aead_xchacha20poly1305_ietf_encrypt',
  'crypto_box_keypair',
  'crypto_generichash',
  'from_base64',
  'randombytes_buf',
  'to_base64',
  'to_hex',
];

/**
 * The functions named in `SODIUM_FUNCTION_NAMES`. Base64 is URL-safe and without padding.
 *
 * @typedef {Readonly<Record<string, Function>>} Sodium
 */

/** @returns {Sodium} */
export function selectSodiumFunctions(library) {
  return Object.freeze(
    Object.fromEntries(SODIUM_FUNCTION_NAMES.map((name) => [name, library[name]])),
  );
}
