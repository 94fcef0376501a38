import { separateDigits } from '@fiveline/client/presentation/numberText.js';
import { COLLECTIONS } from '@fiveline/contract/documents.js';

import { firestore } from './server.js';

export function getEnvelopeReference(id) {
  return firestore.collection(COLLECTIONS.envelopes).doc(id);
}

export async function listEnvelopes(to) {
  const snapshot = await firestore.collection(COLLECTIONS.envelopes).where('to', '==', to).get();
  return snapshot.docs.map((document) => document.data());
}

export function getInboxRows(phone, from) {
  return phone.getButton(new RegExp(`^Message from ${separateDigits(from)}`));
}

export function getTextField(phone, name) {
  return phone.page.getByRole('textbox', { name, exact: true });
}

/** Draws a sunset in the phone's page, and resolves it as a JPEG. */
export async function createPhoto(phone, { width, height }) {
  const dataUri = await phone.page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      const horizonY = size.height * 0.6;
      const gradient = context.createLinearGradient(0, 0, 0, horizonY);
      ['midnightblue', 'palevioletred', 'sandybrown'].forEach((color, index) =>
        gradient.addColorStop(index / 2, color),
      );
      context.fillStyle = gradient;
      context.fillRect(0, 0, size.width, horizonY);
      context.fillStyle = 'moccasin';
      context.arc(size.width * 0.7, horizonY * 0.8, size.width * 0.07, 0, 2 * Math.PI);
      context.fill();
      context.fillStyle = 'rgb(28 38 66)';
      context.fillRect(0, horizonY, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  return { bytes: Buffer.from(dataUri.split(',')[1], 'base64'), width, height };
}

/** Starts in Compose. */
export async function attachFile(phone, bytes) {
  await phone.setNextImage({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: bytes });
  await phone.tap('Choose a photo');
}

/** Starts on any tab, and ends in Compose with the draft unsent. */
export async function composeMessage(phone, { to, text, image }) {
  await phone.tap('Messages');
  await phone.tap('New message');
  await getTextField(phone, 'To').fill(to);
  await getTextField(phone, 'Message').fill(text);
  if (!image) return;
  await attachFile(phone, image.bytes);
  await phone.waitForText('Image attached');
}
