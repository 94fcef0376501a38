// Encrypts and decrypts a message. docs/protocol-messages.md specifies the format.

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import {
  IMAGE_PADDING_BYTES,
  MAX_IMAGE_CIPHERTEXT_BYTES,
  TEXT_PADDING_BYTES,
} from '@fiveline/contract/limits.js';

import { decryptBytes, encryptBytes } from '../cipher.js';
import { computeHash } from '../hash.js';
import { computeSharedSecret } from '../x25519.js';
import { PAYLOAD_OVERHEAD_BYTES, padPayload, unpadPayload } from './padding.js';
import { decodeTextPayload, encodeTextPayload } from './textPayload.js';

/**
 * @typedef {{ number: string, publicKey: string }} Party
 * @typedef {Party & { secretKey: string }} Credentials
 * @typedef {{ nonce: string, ciphertext: string }} EncryptedPayload
 * @typedef {{ bytes: Uint8Array, width: number, height: number }} JpegImage
 * @typedef {{ text: string, image: JpegImage | null }} MessageContent
 */

const KEY_LABEL = 'fiveline/v1/message-key';
const BLOCK_BYTES_BY_PAYLOAD_TYPE = { text: TEXT_PADDING_BYTES, image: IMAGE_PADDING_BYTES };

/** The largest image whose ciphertext the server accepts. */
export const MAX_IMAGE_BYTES = MAX_IMAGE_CIPHERTEXT_BYTES - PAYLOAD_OVERHEAD_BYTES;

function createPayloadCipher(sodium, sharedSecret, { id, sender, recipient }) {
  const key = computeHash(sodium, KEY_LABEL, [sharedSecret, sender.publicKey, recipient.publicKey]);
  const getParameters = (payloadType) => ({
    key,
    additionalData: [id, sender.number, recipient.number, payloadType],
  });
  return {
    encryptPayload(payloadType, payload) {
      const plaintext = padPayload(payload, BLOCK_BYTES_BY_PAYLOAD_TYPE[payloadType]);
      return encryptBytes(sodium, { ...getParameters(payloadType), plaintext });
    },
    decryptPayload(payloadType, { nonce, ciphertext }) {
      return unpadPayload(
        decryptBytes(sodium, { ...getParameters(payloadType), nonce, ciphertext }),
      );
    },
  };
}

/**
 * @param {{ id: string, sender: Credentials, recipient: Party }} address
 * @param {MessageContent} content
 * @returns {EncryptedPayload & { image: EncryptedPayload | null }}
 */
export function encryptMessage(sodium, address, { text, image }) {
  const { sender, recipient } = address;
  const sharedSecret = computeSharedSecret(sodium, sender.secretKey, recipient.publicKey);
  const { encryptPayload } = createPayloadCipher(sodium, sharedSecret, address);
  return {
    ...encryptPayload('text', encodeTextPayload({ text, imageSize: image })),
    image: image && encryptPayload('image', image.bytes),
  };
}

/**
 * @param {{ id: string, sender: Party, recipient: Credentials }} address
 * @param {EncryptedPayload & { image: EncryptedPayload | null }} encryptedMessage
 * @returns {MessageContent}
 * @throws {FivelineError} `decryption-failed` unless `sender` encrypted exactly this message, with
 *   this `id`, for `recipient`.
 */
export function decryptMessage(sodium, address, encryptedMessage) {
  const { sender, recipient } = address;
  const sharedSecret = computeSharedSecret(sodium, recipient.secretKey, sender.publicKey);
  const { decryptPayload } = createPayloadCipher(sodium, sharedSecret, address);
  const { text, imageSize } = decodeTextPayload(decryptPayload('text', encryptedMessage));
  const { image } = encryptedMessage;
  if (Boolean(imageSize) !== Boolean(image)) {
    throw new FivelineError(ERROR_CODES.decryptionFailed, 'image was added or removed in transit');
  }
  return { text, image: image && { ...imageSize, bytes: decryptPayload('image', image) } };
}
