// The envelopes on the server. It keeps those of the latest snapshot in memory, still encrypted, so
// that opening a text needs no request.

import { ERROR_CODES } from '@fiveline/contract/errors.js';

function getHeader({ id, from, senderPublicKey, sentAt, expiresAt }) {
  return { id, from, senderPublicKey, sentAt, expiresAt };
}

export function createEnvelopeSource({ backend, identity }) {
  let envelopesById = new Map();
  let unsubscribe = null;

  async function downloadImage({ id, imageRef }) {
    try {
      return await backend.getImage(imageRef);
    } catch (error) {
      if (error.code !== ERROR_CODES.notFound) throw error;
      // If the envelope outlived its image, decryption reports the message as altered.
      await backend.getEnvelope(id);
      return null;
    }
  }

  return {
    /** Replaces the previous subscription. `onError` reports the failure that ends this one. */
    subscribeToHeaders(onHeaders, onError) {
      const handleEnvelopes = (envelopes) => {
        envelopesById = new Map(envelopes.map((envelope) => [envelope.id, envelope]));
        onHeaders(envelopes.map(getHeader));
      };
      const { number } = identity.getCredentials();
      unsubscribe?.();
      unsubscribe = backend.subscribeToEnvelopes(number, handleEnvelopes, onError);
    },

    unsubscribeFromHeaders() {
      unsubscribe?.();
      unsubscribe = null;
      envelopesById = new Map();
    },

    /** @throws {FivelineError} `not-found` if the envelope is gone. */
    downloadMessage(id) {
      return identity.runSignedIn(async () => {
        const envelope = envelopesById.get(id) ?? (await backend.getEnvelope(id));
        const image = envelope.imageRef === null ? null : await downloadImage(envelope);
        return { nonce: envelope.nonce, ciphertext: envelope.ciphertext, image };
      });
    },
  };
}
