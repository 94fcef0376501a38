import library from 'libsodium-wrappers';

import { selectSodiumFunctions } from '../crypto/sodium.js';

/** @returns {Promise<import('../crypto/sodium.js').Sodium>} libsodium's WebAssembly build. */
export async function loadSodium() {
  await library.ready;
  return selectSodiumFunctions(library);
}
