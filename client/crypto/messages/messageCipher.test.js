import { randomBytes } from 'node:crypto';

import { CALLABLES } from '@fiveline/contract/callables.js';
import { getDecodedByteCount } from '@fiveline/contract/fields.js';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { loadSodium } from '../../browser/loadSodium.js';
import { generateKeyPair } from '../keyPair.js';
import { generateId } from '../random.js';
import {
  computeReferenceHash,
  computeReferenceSecret,
  createReferenceCipher,
} from '../test/referenceCrypto.js';
import { MAX_IMAGE_BYTES, decryptMessage, encryptMessage } from './messageCipher.js';

const sodium = await loadSodium();
const sender = { number: '73059', ...generateKeyPair(sodium) };
const recipient = { number: '19406', ...generateKeyPair(sodium) };
const thirdParty = { number: '86235', ...generateKeyPair(sodium) };
const address = { id: generateId(sodium), sender, recipient };

function createImage(byteCount = 500) {
  return { bytes: new Uint8Array(randomBytes(byteCount)), width: 1_600, height: 900 };
}

const content = { text: 'Six works. مرحبا 🌅', image: createImage() };
const message = encryptMessage(sodium, address, content);

function flipBit(base64, index) {
  const bytes = Buffer.from(base64, 'base64url');
  bytes[index < 0 ? bytes.length + index : index] ^= 1;
  return bytes.toString('base64url');
}

function isAcceptedByServer(encryptedMessage) {
  const { number: to, publicKey: recipientPublicKey } = recipient;
  const request = { id: address.id, to, recipientPublicKey, ...encryptedMessage };
  return v.is(CALLABLES.sendMessage.request, request);
}

function expectRejection(addressChanges, messageChanges) {
  expect(() =>
    decryptMessage(sodium, { ...address, ...addressChanges }, { ...message, ...messageChanges }),
  ).toThrow(expect.objectContaining({ code: 'decryption-failed' }));
}

test.each([
  ['text with an image', content],
  ['text alone', { text: 'Hello', image: null }],
  ['an image alone', { text: '', image: createImage() }],
])('decrypts %s', (description, expectedContent) => {
  const encryptedMessage = encryptMessage(sodium, address, expectedContent);

  expect(decryptMessage(sodium, address, encryptedMessage)).toEqual(expectedContent);
});

test('uses a new nonce for every payload', () => {
  const repeatedMessage = encryptMessage(sodium, address, content);

  const payloads = [message, message.image, repeatedMessage, repeatedMessage.image];
  expect(new Set(payloads.map(({ nonce }) => nonce)).size).toBe(4);
});

describe('sizes', () => {
  test.each([
    [0, 1_024],
    [999, 1_024],
    [1_000, 2_048],
  ])('pads %i letters to %i bytes', (letterCount, expectedBytes) => {
    const text = 'a'.repeat(letterCount);

    const { ciphertext } = encryptMessage(sodium, address, { text, image: null });

    expect(getDecodedByteCount(ciphertext)).toBe(expectedBytes);
  });

  test.each([
    [1, 60_000],
    [59_980, 120_000],
    [MAX_IMAGE_BYTES, 3_000_000],
  ])('pads an image of %i bytes to %i', (byteCount, expectedBytes) => {
    const { image } = encryptMessage(sodium, address, { text: '', image: createImage(byteCount) });

    expect(getDecodedByteCount(image.ciphertext)).toBe(expectedBytes);
  });

  test('fits 2,000 four-byte code points and the largest image in one request', () => {
    const largestContent = { text: '🌅'.repeat(2_000), image: createImage(MAX_IMAGE_BYTES) };

    expect(isAcceptedByServer(encryptMessage(sodium, address, largestContent))).toBe(true);
  });
});

describe('an altered envelope', () => {
  test.each([
    ['version', { ciphertext: flipBit(message.ciphertext, 0) }],
    ['text', { ciphertext: flipBit(message.ciphertext, 12) }],
    ['tag', { ciphertext: flipBit(message.ciphertext, -1) }],
    ['nonce', { nonce: flipBit(message.nonce, 0) }],
    ['length', { ciphertext: message.ciphertext.slice(0, 8) }],
    ['encoding', { ciphertext: 'not base64!' }],
    ['image', { image: { ...message.image, ciphertext: flipBit(message.image.ciphertext, 12) } }],
  ])('is rejected when its %s changed', (description, changes) => {
    expectRejection({}, changes);
  });

  test('is rejected when its image was stripped', () => {
    expectRejection({}, { image: null });
  });

  test('is rejected when an image was added', () => {
    const textMessage = encryptMessage(sodium, address, { text: 'Hello', image: null });

    expectRejection({}, { ...textMessage, image: message.image });
  });

  test('is rejected when its image comes from another message', () => {
    const otherMessage = encryptMessage(sodium, { ...address, id: generateId(sodium) }, content);

    expectRejection({}, { image: otherMessage.image });
  });

  test('is rejected when its text takes the position of its image', () => {
    expectRejection({}, { image: { nonce: message.nonce, ciphertext: message.ciphertext } });
  });
});

describe('a redirected envelope', () => {
  test.each([
    ['under another id', { id: generateId(sodium) }],
    ['from another number', { sender: { ...sender, number: thirdParty.number } }],
    ['from another key', { sender: { ...sender, publicKey: thirdParty.publicKey } }],
    ['from a low-order key', { sender: { ...sender, publicKey: 'A'.repeat(43) } }],
    ['to another number', { recipient: { ...recipient, number: thirdParty.number } }],
    ["to the number's next holder", { recipient: { ...thirdParty, number: recipient.number } }],
    ['back to its sender', { sender: recipient, recipient: sender }],
  ])('is rejected %s', (description, changes) => {
    expectRejection(changes, {});
  });
});

// Follows docs/protocol-messages.md with OpenSSL's X25519 and noble's BLAKE2b and XChaCha20.
describe('an independent implementation', () => {
  function prefixLength(bytes) {
    const prefix = Buffer.alloc(4);
    prefix.writeUInt32BE(bytes.length);
    return Buffer.concat([prefix, bytes]);
  }

  function deriveKey() {
    const sharedSecret = computeReferenceSecret(sender.secretKey, recipient.publicKey);
    return computeReferenceHash(
      'fiveline/v1/message-key',
      sharedSecret,
      sender.publicKey,
      recipient.publicKey,
    );
  }

  function encryptPayload({ payloadType, nonce, payload, ciphertextBytes }) {
    const additionalDataText = `[1,"${address.id}","73059","19406","${payloadType}"]`;
    const plaintext = Buffer.concat([prefixLength(payload)], ciphertextBytes - 17);
    return createReferenceCipher({ key: deriveKey(), nonce, additionalDataText }).encrypt(
      plaintext,
    );
  }

  test('produces the same text ciphertext', () => {
    const ciphertext = encryptPayload({
      payloadType: 'text',
      nonce: message.nonce,
      payload: Buffer.concat([Buffer.from('06400384', 'hex'), Buffer.from(content.text)]),
      ciphertextBytes: 1_024,
    });

    expect(ciphertext).toBe(message.ciphertext);
  });

  test('produces the same image ciphertext', () => {
    const ciphertext = encryptPayload({
      payloadType: 'image',
      nonce: message.image.nonce,
      payload: content.image.bytes,
      ciphertextBytes: 60_000,
    });

    expect(ciphertext).toBe(message.image.ciphertext);
  });
});
