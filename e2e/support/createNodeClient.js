import { randomUUID } from 'node:crypto';

import { loadSodium } from '@fiveline/client/browser/loadSodium.js';
import { generateKeyPair } from '@fiveline/client/crypto/keyPair.js';
import { encryptMessage } from '@fiveline/client/crypto/messages/messageCipher.js';
import { generateSecret } from '@fiveline/client/crypto/random.js';

import { createEmulatorBackend } from '../../dev/createEmulatorBackend.js';
import { ports } from './ports.js';

/** Registers a number that runs the app's backend client and cryptography, without a browser. */
export async function createNodeClient() {
  const sodium = await loadSodium();
  const backend = createEmulatorBackend({ ports, appName: randomUUID() });
  const keyPair = generateKeyPair(sodium);
  const { number, customToken } = await backend.registerDevice({
    publicKey: keyPair.publicKey,
    registrationSecret: generateSecret(sodium),
  });
  await backend.signIn(customToken);
  const credentials = { number, ...keyPair };

  return {
    ...credentials,
    backend,
    sodium,

    /** Resolves the request of `sendMessage` once the server has stored it. */
    async sendMessage(to, { text = '', image = null }) {
      const id = randomUUID();
      const { publicKey } = await backend.checkNumber({ number: to });
      const address = { id, sender: credentials, recipient: { number: to, publicKey } };
      const encryptedMessage = encryptMessage(sodium, address, { text, image });
      const request = { id, to, recipientPublicKey: publicKey, ...encryptedMessage };
      await backend.sendMessage(request);
      return request;
    },
  };
}
