import { hasValidJpegHeader } from '@fiveline/client/crypto/messages/jpegHeader.js';
import { decryptMessage } from '@fiveline/client/crypto/messages/messageCipher.js';

import { getImageUri } from './getImageUri';

const PROMPT_TEXT = 'Open this message';

/**
 * @typedef {object} OpenMessage
 * @property {string} text
 * @property {{ uri: string | null, width: number, height: number } | null} image `uri` is `null`
 *   if the bytes are not safe to decode.
 */

export function createMessageReader({
  biometrics,
  envelopeSource,
  identity,
  receiptQueue,
  sodium,
}) {
  let unlockedId = null;

  function decryptForDisplay({ id, from, senderPublicKey }, encryptedMessage) {
    // The key comes from the header, because that is the key that the inbox compared with the pin.
    const sender = { number: from, publicKey: senderPublicKey };
    const address = { id, sender, recipient: identity.getCredentials() };
    const { text, image } = decryptMessage(sodium, address, encryptedMessage);
    if (!image) return { text, image: null };
    const { bytes, width, height } = image;
    const uri = hasValidJpegHeader(bytes) ? getImageUri(sodium, bytes) : null;
    return { text, image: { uri, width, height } };
  }

  return {
    /**
     * Authenticates the user. A success permits one call of `openMessage` for `id`.
     *
     * @returns {Promise<'success' | 'cancelled' | 'lockedOut' | 'failed' | 'noLock'>}
     */
    async unlockMessage(id) {
      unlockedId = null;
      if ((await biometrics.getMethod()) === 'none') return 'noLock';
      const result = await biometrics.authenticate(PROMPT_TEXT);
      if (result === 'success') unlockedId = id;
      return result;
    },

    /**
     * Downloads and decrypts a message, and stores its receipt. Aborting `signal` afterwards sends
     * the receipt. After a failure or an earlier abort, the message is still unread.
     *
     * @param {import('./createInboxStorage').EnvelopeHeader} header
     * @returns {Promise<OpenMessage | null>} `null` if `signal` aborted first.
     */
    async openMessage(header, signal) {
      if (unlockedId !== header.id) throw new Error('unlockMessage has not unlocked header.id');
      unlockedId = null;

      const encryptedMessage = await envelopeSource.downloadMessage(header.id);
      if (signal.aborted) return null;
      const message = decryptForDisplay(header, encryptedMessage);
      await receiptQueue.deferReceipt(header.id, signal);
      return signal.aborted ? null : message;
    },
  };
}
