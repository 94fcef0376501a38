import { MAX_IMAGE_BYTES } from '@fiveline/client/crypto/messages/messageCipher.js';

import { createTestSystem } from '../../../test/createTestSystem';
import { IMAGE, IMAGE_URI, relaunchAndLoadInbox, waitForAssertion } from '../../../test/messages';

let system, phone, messages;

beforeEach(async () => {
  system = await createTestSystem();
  phone = await system.startPhone();
  ({ messages } = phone.services);
});

const tooManyBytes = new Uint8Array(MAX_IMAGE_BYTES + 1);

test('reduces the long edge to 1,600 pixels', async () => {
  phone.controls.setNextImage({ ...IMAGE, width: 3_000, height: 4_000 });

  const image = await messages.pickImage('library');

  expect(image).toEqual({ bytes: IMAGE.bytes, uri: IMAGE_URI, width: 1_200, height: 1_600 });
});

test('lowers the quality until the image fits', async () => {
  const largestBytes = tooManyBytes.subarray(1);
  const bytes = ({ quality }) => (quality > 0.5 ? tooManyBytes : largestBytes);
  phone.controls.setNextImage({ ...IMAGE, bytes });

  const image = await messages.pickImage('library');

  expect(image.bytes.length).toBe(MAX_IMAGE_BYTES);
});

test('leaves no file after a success', async () => {
  phone.controls.setNextImage(IMAGE);

  await messages.pickImage('library');

  expect(phone.controls.getTemporaryFiles()).toEqual([]);
});

test.each([
  ['image-too-large', tooManyBytes],
  ['image-unreadable', undefined],
])('leaves no file after refusing with %s', async (code, bytes) => {
  phone.controls.setNextImage({ ...IMAGE, bytes });

  await expect(messages.pickImage('library')).rejects.toMatchObject({ code });

  expect(phone.controls.getTemporaryFiles()).toEqual([]);
});

test('deletes at the next launch the files that a kill during encoding left', async () => {
  const killAndEncode = () => {
    phone.kill();
    return IMAGE.bytes;
  };
  phone.controls.setNextImage({ ...IMAGE, bytes: killAndEncode });
  messages.pickImage('library');
  await waitForAssertion(() => expect(phone.controls.getTemporaryFiles()).toHaveLength(2));

  const nextPhone = await relaunchAndLoadInbox(system, phone);

  expect(nextPhone.controls.getTemporaryFiles()).toEqual([]);
});
