import { EnvelopeSchema } from '@fiveline/contract/documents.js';
import { DAY_MS, MAX_IMAGE_CIPHERTEXT_BYTES } from '@fiveline/contract/limits.js';
import * as v from 'valibot';
import { beforeEach, describe, expect, test } from 'vitest';

import { createBase64, createImage, createMessage, runConcurrently } from '../../test/fixtures.js';
import { setUpServer } from '../../test/setUpServer.js';
import { PAGE_SIZE } from '../firestore/paging.js';
import { notifyRecipient } from './notifyRecipient.js';
import { sweepMessages } from './sweepMessages.js';

const MESSAGE_COLLECTIONS = ['envelopes', 'imageBlobs', 'chunks', 'unreadSlots'];

const server = setUpServer('demo-messages');
const { dependencies } = server;
let sender;
let recipient;

beforeEach(async () => {
  [sender, recipient] = await server.registerHolders(2);
});

async function sendToRecipient(image) {
  const message = createMessage(recipient, image);
  await sender.sendMessage(message);
  return message;
}

async function listMessageIds(collections = MESSAGE_COLLECTIONS) {
  return (await Promise.all(collections.map(server.listIds))).flat();
}

describe('sendMessage', () => {
  test('stores exactly the fields of an envelope', async () => {
    const { id, nonce, ciphertext } = await sendToRecipient();

    const envelope = await server.getDocument(`envelopes/${id}`);
    expect(v.parse(v.strictObject(EnvelopeSchema.entries), envelope)).toEqual({
      id,
      to: recipient.number,
      from: sender.number,
      senderPublicKey: sender.publicKey,
      nonce,
      ciphertext,
      imageRef: null,
      sentAt: dependencies.clock.now(),
      expiresAt: dependencies.clock.now() + 7 * DAY_MS,
    });
  });

  test('stores an image of 3,000,000 bytes intact', async () => {
    const { id, image } = await sendToRecipient(createImage(MAX_IMAGE_CIPHERTEXT_BYTES));

    const chunks = await server.db.collection(`imageBlobs/${id}/chunks`).get();
    const ciphertext = chunks.docs.map((chunk) => chunk.get('ciphertext')).join('');
    expect(ciphertext === image.ciphertext).toBe(true);
    expect(await server.getDocument(`imageBlobs/${id}`)).toEqual({ ref: id, nonce: image.nonce });
  });

  test.each([
    ['number-not-in-use', () => server.findUnusedTarget()],
    ['own-number', () => sender],
    ['key-changed', () => ({ ...recipient, publicKey: createBase64() })],
  ])('refuses with %s and stores nothing of the message', async (code, getTarget) => {
    const message = createMessage(await getTarget(), createImage());

    await expect(sender.sendMessage(message)).rejects.toMatchObject({ code });
    expect(await listMessageIds([...MESSAGE_COLLECTIONS, 'sendTombstones'])).toEqual([]);
  });

  test('delivers concurrent retries once', async () => {
    const message = createMessage(recipient);

    const outcomes = await runConcurrently(5, () => sender.sendMessage(message));

    expect(outcomes).toEqual(Array(5).fill('ok'));
    expect(await server.listIds('envelopes')).toEqual([message.id]);
    expect(await server.listIds('unreadSlots')).toHaveLength(1);
  });

  test('does not deliver a retry that arrives after the message was read', async () => {
    const message = await sendToRecipient();
    await recipient.markRead({ id: message.id });

    await sender.sendMessage(message);

    expect(await listMessageIds()).toEqual([]);
  });

  test('confirms the retry of a delivered message at the rate limit', async () => {
    server.setRateLimits({ messagesPerNumberPerHour: 1, unreadMessagesPerSender: 1 });
    const message = await sendToRecipient();

    expect(await sender.sendMessage(message)).toEqual({});
  });

  test('delivers each of 200 concurrent messages', async () => {
    server.setRateLimits({ messagesPerNumberPerHour: 200, unreadMessagesPerSender: 1_000 });

    const messages = await Promise.all(Array.from({ length: 200 }, () => sendToRecipient()));

    expect(await server.listIds('envelopes')).toEqual(messages.map(({ id }) => id).sort());
  });
});

describe('markRead', () => {
  test('deletes the envelope, every chunk of the largest image and the slot', async () => {
    const { id } = await sendToRecipient(createImage(MAX_IMAGE_CIPHERTEXT_BYTES));

    await recipient.markRead({ id });

    expect(await listMessageIds()).toEqual([]);
  });

  test('responds with not-found for a message that is gone', async () => {
    const { id } = await sendToRecipient();
    await recipient.markRead({ id });

    await expect(recipient.markRead({ id })).rejects.toMatchObject({ code: 'not-found' });
  });

  test.each([
    ['its sender', () => sender],
    ['a third number', () => server.registerHolder()],
  ])('does not let %s delete a message', async (description, getRequester) => {
    const { id } = await sendToRecipient();
    const requester = await getRequester();

    await expect(requester.markRead({ id })).rejects.toMatchObject({ code: 'not-found' });
    expect(await server.listIds('envelopes')).toEqual([id]);
  });
});

describe('sweepMessages', () => {
  test('keeps an unread message for 7 days', async () => {
    const { id } = await sendToRecipient();
    server.advanceClock(7 * DAY_MS - 1);

    await sweepMessages(dependencies);

    expect(await server.listIds('envelopes')).toEqual([id]);
  });

  test('deletes every trace of a message after 7 days', async () => {
    await sendToRecipient(createImage());
    server.advanceClock(7 * DAY_MS);

    await sweepMessages(dependencies);

    expect(await listMessageIds([...MESSAGE_COLLECTIONS, 'sendTombstones'])).toEqual([]);
  });

  test('deletes a backlog of several pages', async () => {
    const ids = Array.from({ length: 2 * PAGE_SIZE + 1 }, (_, index) => `message-${index}`);
    await server.seedDocuments(
      ids.map((id) => [`envelopes/${id}`, { id, imageRef: id, expiresAt: new Date(0) }]),
    );

    await sweepMessages(dependencies);

    expect(await server.listIds('envelopes')).toEqual([]);
  });
});

describe('notifyRecipient', () => {
  test('sends a push that holds only its type', async () => {
    await recipient.updatePushToken({ pushToken: 'token', pushPlatform: 'android' });
    const { id } = await sendToRecipient();

    await notifyRecipient(dependencies, id);

    expect(dependencies.push.send).toHaveBeenCalledExactlyOnceWith(
      { value: 'token', platform: 'android' },
      { type: 'message' },
      { expiresAt: dependencies.clock.now() + 7 * DAY_MS },
    );
  });

  test('sends nothing to a phone without a push token', async () => {
    const { id } = await sendToRecipient();

    await notifyRecipient(dependencies, id);

    expect(dependencies.push.send).not.toHaveBeenCalled();
  });

  test('sends nothing for a message that has been read', async () => {
    await recipient.updatePushToken({ pushToken: 'token', pushPlatform: 'ios' });
    const { id } = await sendToRecipient();
    await recipient.markRead({ id });

    await notifyRecipient(dependencies, id);

    expect(dependencies.push.send).not.toHaveBeenCalled();
  });
});
