import { MAX_IMAGE_BYTES } from '@fiveline/client/crypto/messages/messageCipher.js';

import { createTestSystem } from '../../../test/createTestSystem';
import {
  IMAGE,
  IMAGE_URI,
  TEXT,
  createDraft,
  deliverMessage,
  getStoredInbox,
  waitForAssertion,
  waitForUnreadCount,
} from '../../../test/messages';
import { selectInboxStatus, selectUnreadCount } from '../../store/messages/messagesSlice';

let system, server, phone, peer, messages;

beforeEach(async () => {
  system = await createTestSystem();
  ({ server } = system);
  phone = await system.startPhone();
  peer = await system.startPhone();
  ({ messages } = phone.services);
});

/** Resolves the relaunched phone once it has the server's list. */
async function relaunchPhone(options) {
  const nextPhone = await system.relaunchPhone(phone, options);
  await waitForAssertion(() => expect(nextPhone.select(selectInboxStatus)).toBe('loaded'));
  return nextPhone;
}

function waitForRequestCount(name, expectedCount) {
  return waitForAssertion(() =>
    expect(phone.network.getRequests(name)).toHaveLength(expectedCount),
  );
}

function waitForEmptyServerAndStorage(recipient) {
  return waitForAssertion(() => {
    expect(server.envelopes.size).toBe(0);
    expect(getStoredInbox(recipient)).toBeNull();
  });
}

describe('sending', () => {
  async function sendWithLostResponse(draft) {
    const sendDraft = messages.createDraftSender();
    phone.network.dropNextResponse('sendMessage');
    await expect(sendDraft(draft)).rejects.toMatchObject({ code: 'timeout' });
    return sendDraft;
  }

  test('delivers once when a draft is retried after a lost response', async () => {
    const sendDraft = await sendWithLostResponse(createDraft(peer, { image: IMAGE }));

    await sendDraft(createDraft(peer, { image: IMAGE }));

    expect(server.envelopes.size).toBe(1);
  });

  test.each([
    ['text', () => ({ text: 'Corrected' })],
    ['image', () => ({ image: IMAGE })],
    ['recipient key', () => ({ recipientPublicKey: replaceKey(peer.number) })],
  ])('delivers a draft whose %s changed after a lost response', async (field, getChanges) => {
    const sendDraft = await sendWithLostResponse(createDraft(peer));

    await sendDraft(createDraft(peer, getChanges()));

    expect(server.envelopes.size).toBe(2);
  });

  function replaceKey(number) {
    return server.addNumber(number).publicKey;
  }

  test('delivers once when an edit is reverted between retries', async () => {
    const sendDraft = await sendWithLostResponse(createDraft(peer));
    phone.network.failNext('sendMessage');
    await expect(sendDraft(createDraft(peer, { text: 'Edited' }))).rejects.toThrow();

    await sendDraft(createDraft(peer));

    expect(server.envelopes.size).toBe(1);
  });

  test('delivers the same text twice when it is written twice', async () => {
    await deliverMessage(phone, peer);

    await deliverMessage(phone, peer);

    expect(server.envelopes.size).toBe(2);
  });

  test('stores and sends nothing when killed before the request arrives', async () => {
    const storedEntries = [...phone.controls.disk.storage];
    phone.network.pauseNext('sendMessage');
    messages.createDraftSender()(createDraft(peer));
    await waitForRequestCount('sendMessage', 1);

    phone.kill();

    expect([...phone.controls.disk.storage]).toEqual(storedEntries);
    await relaunchPhone();
    expect(server.envelopes.size).toBe(0);
  });

  test('delivers once when killed after the server stored the message', async () => {
    await sendWithLostResponse(createDraft(peer));

    await relaunchPhone();

    expect(server.envelopes.size).toBe(1);
  });
});

describe('picking an image', () => {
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

    const nextPhone = await relaunchPhone();

    expect(nextPhone.controls.getTemporaryFiles()).toEqual([]);
  });
});

describe('reading', () => {
  let header, controller;

  beforeEach(async () => {
    header = await deliverMessage(peer, phone, { image: IMAGE });
    controller = new AbortController();
  });

  async function unlockAndOpen() {
    await messages.unlockMessage(header.id);
    return messages.openMessage(header, controller.signal);
  }

  async function expectUnreadAfterRelaunch() {
    const nextPhone = await relaunchPhone();
    expect(nextPhone.select(selectUnreadCount)).toBe(1);
    expect(getStoredInbox(nextPhone)?.pendingReceiptIds ?? []).toEqual([]);
  }

  test('yields the text and the image', async () => {
    const message = await unlockAndOpen();

    expect(message).toEqual({ text: TEXT, image: { uri: IMAGE_URI, width: 800, height: 600 } });
  });

  test.each(['cancelled', 'failed', 'lockedOut'])(
    'downloads nothing after authentication is %s',
    async (result) => {
      phone.controls.setBiometricResult(result);

      await expect(unlockAndOpen()).rejects.toThrow('has not unlocked');

      expect(phone.network.getRequests('getImage')).toEqual([]);
    },
  );

  test('needs authentication for each opening', async () => {
    await unlockAndOpen();

    await expect(messages.openMessage(header, controller.signal)).rejects.toThrow('not unlocked');
  });

  test('does not open one message with the authentication for another', async () => {
    await messages.unlockMessage((await deliverMessage(peer, phone)).id);

    await expect(messages.openMessage(header, controller.signal)).rejects.toThrow('not unlocked');
  });

  test('has replaced the stored header with a receipt by the time it yields', async () => {
    await unlockAndOpen();

    expect(getStoredInbox(phone)).toEqual({ headers: [], pendingReceiptIds: [header.id] });
  });

  test('keeps the server copy while the message is open', async () => {
    await unlockAndOpen();

    await messages.sendPendingReceipts();

    expect(server.envelopes.size).toBe(1);
  });

  test('deletes both copies when the reader leaves', async () => {
    await unlockAndOpen();

    controller.abort();

    await waitForEmptyServerAndStorage(phone);
  });

  test('deletes the server copy on reconnection when the reader left offline', async () => {
    await unlockAndOpen();
    phone.setOnline(false);
    controller.abort();
    await waitForRequestCount('markRead', 1);

    phone.setOnline(true);

    await waitForEmptyServerAndStorage(phone);
  });

  test('settles a receipt whose response was lost', async () => {
    await unlockAndOpen();
    phone.network.dropNextResponse('markRead');
    controller.abort();
    await waitForUnreadCount(phone, 0);

    await messages.sendPendingReceipts();

    expect(getStoredInbox(phone)).toBeNull();
  });

  test.each([
    ['the download fails', () => phone.network.failNext('getImage')],
    ['the receipt cannot be stored', () => phone.controls.failNextStorageWrite()],
    ['the image was stripped', () => server.images.delete(header.id)],
  ])('leaves the message unread when %s', async (description, injectFault) => {
    injectFault();

    await expect(unlockAndOpen()).rejects.toThrow();

    await expectUnreadAfterRelaunch();
  });

  test('reports an envelope that outlived its image as undecryptable', async () => {
    server.images.delete(header.id);

    await expect(unlockAndOpen()).rejects.toMatchObject({ code: 'decryption-failed' });
  });

  test('rejects an envelope whose key is not the one in its header', async () => {
    header = { ...header, senderPublicKey: server.addNumber('99999').publicKey };

    await expect(unlockAndOpen()).rejects.toMatchObject({ code: 'decryption-failed' });
  });

  test('leaves the message unread when the reader leaves during the download', async () => {
    const resumeDownload = phone.network.pauseNext('getImage');
    const opening = unlockAndOpen();
    await waitForRequestCount('getImage', 1);

    controller.abort();
    resumeDownload();

    expect(await opening).toBeNull();
    await expectUnreadAfterRelaunch();
  });

  test('leaves the message unread when the reader leaves while the receipt is stored', async () => {
    const { storage } = phone.controls.disk;
    jest.spyOn(storage, 'set').mockImplementationOnce((key, value) => {
      controller.abort();
      return Map.prototype.set.call(storage, key, value);
    });

    expect(await unlockAndOpen()).toBeNull();

    await expectUnreadAfterRelaunch();
  });

  describe('a kill', () => {
    test('during authentication leaves the message unread', async () => {
      phone.controls.setBiometricResult(new Promise(() => {}));
      unlockAndOpen();
      await waitForAssertion(() => expect(phone.controls.getBiometricPrompts()).toHaveLength(1));

      await expectUnreadAfterRelaunch();
    });

    test('during the download leaves the message unread', async () => {
      phone.network.pauseNext('getImage');
      unlockAndOpen();
      await waitForRequestCount('getImage', 1);

      await expectUnreadAfterRelaunch();
    });

    test('during display destroys the message at the next launch', async () => {
      await unlockAndOpen();

      const nextPhone = await relaunchPhone();

      await waitForEmptyServerAndStorage(nextPhone);
    });

    test('during display hides the message while the server still lists it', async () => {
      await unlockAndOpen();

      const nextPhone = await relaunchPhone({
        prepare: ({ network }) => network.pauseNext('markRead'),
      });

      expect(server.envelopes.size).toBe(1);
      expect(nextPhone.select(selectUnreadCount)).toBe(0);
    });

    test('while the receipt is on its way destroys the message at the next launch', async () => {
      await unlockAndOpen();
      phone.network.pauseNext('markRead');
      controller.abort();
      await waitForRequestCount('markRead', 1);

      const nextPhone = await relaunchPhone();

      await waitForEmptyServerAndStorage(nextPhone);
    });

    test('after the server deleted the message clears the receipt at the next launch', async () => {
      await unlockAndOpen();
      phone.network.dropNextResponse('markRead');
      controller.abort();
      await waitForUnreadCount(phone, 0);

      const nextPhone = await relaunchPhone();

      await waitForEmptyServerAndStorage(nextPhone);
    });
  });
});
