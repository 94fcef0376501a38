import { randomBytes } from 'node:crypto';

import { MAX_IMAGE_BYTES, decryptMessage } from '@fiveline/client/crypto/messages/messageCipher.js';
import { getDecodedByteCount } from '@fiveline/contract/fields.js';

import { createNodeClient } from './support/createNodeClient.js';
import {
  composeMessage,
  createPhoto,
  getEnvelopeReference,
  getInboxRows,
  listEnvelopes,
} from './support/messageActions.js';
import { dumpFirestore } from './support/server.js';
import { expect, test } from './support/test.js';

const TEXT = 'Meet at the lighthouse. نلتقي هناك 🌅';
const PHOTO_SIZE = { width: 800, height: 600 };
const NOT_FOUND = { code: 'not-found' };

async function sendFromPhone(phone, draft) {
  await composeMessage(phone, draft);
  await phone.tap('Send');
  await phone.waitForText('Message sent');
}

/** Resolves a phone that shows its inbox, with one unread message that has an image. */
async function openInboxWithMessage(openPhone) {
  const [phone, sender] = await Promise.all([openPhone(), createNodeClient()]);
  const image = await createPhoto(phone, PHOTO_SIZE);
  const request = await sender.sendMessage(phone.number, { text: TEXT, image });
  await phone.tap('Messages');
  const row = getInboxRows(phone, sender.number);
  await row.waitFor();
  return { phone, sender, request, row };
}

async function listPathsOfMessage(id) {
  return Object.keys(await dumpFirestore()).filter((path) => path.includes(id));
}

function getDisplayedImageWidth(phone) {
  const image = phone.getButton('View image full screen').locator('img');
  return image.evaluate((element) => element.naturalWidth);
}

test('acceptance 6: a message with an image arrives as one envelope with no preview', async ({
  openPhone,
}) => {
  const [sender, recipient] = await Promise.all([openPhone(), openPhone()]);
  const image = await createPhoto(sender, { width: 2_400, height: 1_800 });
  await recipient.tap('Messages');

  await sendFromPhone(sender, { to: recipient.number, text: TEXT, image });

  const rows = getInboxRows(recipient, sender.number);
  await expect.poll(() => rows.allInnerTexts()).toEqual([`${sender.number}\nJust now`]);
  expect(await recipient.page.content()).not.toMatch(/lighthouse|data:image\/jpeg/);
  await rows.click();
  await recipient.waitForText(TEXT);
  await expect.poll(() => getDisplayedImageWidth(recipient)).toBe(1_600);
});

test('acceptance 7: a message that was read is gone from the inbox, the server and the device', async ({
  openPhone,
}) => {
  const { phone, sender, request, row } = await openInboxWithMessage(openPhone);
  const getStorageText = async () => (await phone.dumpStorage()).text;
  await expect.poll(getStorageText).toContain(sender.publicKey);

  await row.click();
  await phone.waitForText(TEXT);
  await phone.tap('Back');

  await phone.waitForText('No messages');
  expect(await phone.controls.getBiometricPrompts()).toHaveLength(1);
  await expect.poll(() => listPathsOfMessage(request.id)).toEqual([]);
  await expect(
    phone.page.evaluate(
      (id) => window.fiveline.services.backend.markRead({ id }).catch(({ code }) => ({ code })),
      request.id,
    ),
  ).resolves.toEqual(NOT_FOUND);
  await expect.poll(getStorageText).not.toContain(request.id);
  const jpegBase64Prefix = '/9j/';
  const traces = ['lighthouse', 'JFIF', jpegBase64Prefix, `"${sender.number}`, sender.publicKey];
  const storageText = await getStorageText();
  expect(traces.filter((trace) => storageText.includes(trace))).toEqual([]);
});

test('acceptance 8: cancelling Face ID leaves the message unread and unshown', async ({
  openPhone,
}) => {
  const { phone, request, row } = await openInboxWithMessage(openPhone);
  await phone.controls.setBiometricResult('cancelled');

  await row.click();

  await expect.poll(() => phone.controls.getBiometricPrompts()).toHaveLength(1);
  expect(await phone.page.content()).not.toContain('lighthouse');
  expect(await row.isVisible()).toBe(true);
  expect((await getEnvelopeReference(request.id).get()).exists).toBe(true);
});

test('acceptance 10: in airplane mode Send is disabled and "No connection" is shown', async ({
  openPhone,
}) => {
  const [phone, recipient] = await Promise.all([openPhone(), createNodeClient()]);
  await composeMessage(phone, { to: recipient.number, text: TEXT });
  await expect.poll(() => phone.getButton('Send').isEnabled()).toBe(true);

  await phone.controls.setOnline(false);

  await phone.waitForText("You can send once you're back online.");
  await phone.waitForText('No connection');
  expect(await phone.getButton('Send').isDisabled()).toBe(true);
});

test('acceptance 12: a stored envelope holds only ciphertext, nonce, numbers and timestamps', async ({
  openPhone,
}) => {
  const [phone, recipient] = await Promise.all([openPhone(), createNodeClient()]);
  const image = await createPhoto(phone, PHOTO_SIZE);

  await sendFromPhone(phone, { to: recipient.number, text: TEXT, image });

  const [envelope] = await listEnvelopes(recipient.number);
  const timestamp = expect.objectContaining({ seconds: expect.any(Number) });
  expect(envelope).toEqual({
    id: expect.stringMatching(/^[0-9a-f-]{36}$/),
    to: recipient.number,
    from: phone.number,
    senderPublicKey: (await phone.getState()).identity.publicKey,
    nonce: expect.stringMatching(/^[\w-]{32}$/),
    ciphertext: expect.stringMatching(/^[\w-]+$/),
    imageRef: envelope.id,
    sentAt: timestamp,
    expiresAt: timestamp,
  });
  const storedImage = await recipient.backend.getImage(envelope.imageRef);
  expect(getDecodedByteCount(envelope.ciphertext)).toBe(1_024);
  expect(getDecodedByteCount(storedImage.ciphertext)).toBe(60_000);

  const documents = Object.values(await dumpFirestore());
  const strings = documents.flatMap(Object.values).filter((value) => typeof value === 'string');
  const contents = [
    JSON.stringify(documents),
    ...strings.map((text) => Buffer.from(text, 'base64url')),
  ];
  const jpegSignature = 'JFIF\0\x01\x01';
  const hasPlaintext = (content) =>
    content.includes('lighthouse') || content.includes(jpegSignature);
  expect(contents.some(hasPlaintext)).toBe(false);
});

test('delivers once when the response to Send is lost and the user sends again', async ({
  openPhone,
}) => {
  const [phone, recipient] = await Promise.all([openPhone(), createNodeClient()]);
  await composeMessage(phone, { to: recipient.number, text: TEXT });
  await phone.dropNextResponse('sendMessage');
  await phone.tap('Send');
  await phone.waitForText(/Couldn't confirm it was sent/);

  await phone.tap('Send');

  await phone.waitForText('Message sent');
  expect(await listEnvelopes(recipient.number)).toHaveLength(1);
});

test('delivers an image ciphertext of 3,000,000 bytes intact', async () => {
  const [sender, recipient] = await Promise.all([createNodeClient(), createNodeClient()]);
  const bytes = randomBytes(MAX_IMAGE_BYTES);

  const { id } = await sender.sendMessage(recipient.number, { image: { bytes, ...PHOTO_SIZE } });

  const envelope = await recipient.backend.getEnvelope(id);
  const image = await recipient.backend.getImage(envelope.imageRef);
  const message = decryptMessage(
    recipient.sodium,
    { id, sender, recipient },
    { ...envelope, image },
  );
  expect(getDecodedByteCount(image.ciphertext)).toBe(3_000_000);
  expect(bytes.equals(message.image.bytes)).toBe(true);
  await recipient.backend.markRead({ id });
});

test('a third number can neither read nor delete a message', async () => {
  const [sender, recipient, thirdParty] = await Promise.all([1, 2, 3].map(createNodeClient));
  const image = { bytes: randomBytes(100), ...PHOTO_SIZE };
  const { id, ciphertext } = await sender.sendMessage(recipient.number, { text: TEXT, image });
  const { backend } = thirdParty;

  await expect(backend.getEnvelope(id)).rejects.toMatchObject(NOT_FOUND);
  await expect(backend.getImage(id)).rejects.toMatchObject(NOT_FOUND);
  await expect(backend.markRead({ id })).rejects.toMatchObject(NOT_FOUND);
  await expect(
    new Promise((resolve, reject) =>
      backend.subscribeToEnvelopes(recipient.number, resolve, reject),
    ),
  ).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(await recipient.backend.getEnvelope(id)).toMatchObject({ ciphertext });
});
