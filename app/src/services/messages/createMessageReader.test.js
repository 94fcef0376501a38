import { createTestSystem } from '../../../test/createTestSystem';
import {
  deliverMessage,
  getStoredInbox,
  IMAGE,
  IMAGE_URI,
  relaunchAndLoadInbox,
  TEXT,
  waitForAssertion,
  waitForRequestCount,
  waitForUnreadCount,
} from '../../../test/messages';
import { selectUnreadCount } from '../../store/messages/messagesSlice';

let system, server, phone, peer, messages, header, controller;

beforeEach(async () => {
  system = await createTestSystem();
  ({ server } = system);
  phone = await system.startPhone();
  peer = await system.startPhone();
  ({ messages } = phone.services);
  header = await deliverMessage(peer, phone, { image: IMAGE });
  controller = new AbortController();
});

function waitForEmptyServerAndStorage(recipient) {
  return waitForAssertion(() => {
    expect(server.envelopes.size).toBe(0);
    expect(getStoredInbox(recipient)).toBeNull();
  });
}

async function unlockAndOpen() {
  await messages.unlockMessage(header.id);
  return messages.openMessage(header, controller.signal);
}

async function expectUnreadAfterRelaunch() {
  const nextPhone = await relaunchAndLoadInbox(system, phone);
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
  await waitForRequestCount(phone, 'markRead', 1);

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
  await waitForRequestCount(phone, 'getImage', 1);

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
    await waitForRequestCount(phone, 'getImage', 1);

    await expectUnreadAfterRelaunch();
  });

  test('during display destroys the message at the next launch', async () => {
    await unlockAndOpen();

    const nextPhone = await relaunchAndLoadInbox(system, phone);

    await waitForEmptyServerAndStorage(nextPhone);
  });

  test('during display hides the message while the server still lists it', async () => {
    await unlockAndOpen();

    const nextPhone = await relaunchAndLoadInbox(system, phone, {
      prepare: ({ network }) => network.pauseNext('markRead'),
    });

    expect(server.envelopes.size).toBe(1);
    expect(nextPhone.select(selectUnreadCount)).toBe(0);
  });

  test('while the receipt is on its way destroys the message at the next launch', async () => {
    await unlockAndOpen();
    phone.network.pauseNext('markRead');
    controller.abort();
    await waitForRequestCount(phone, 'markRead', 1);

    const nextPhone = await relaunchAndLoadInbox(system, phone);

    await waitForEmptyServerAndStorage(nextPhone);
  });

  test('after the server deleted the message clears the receipt at the next launch', async () => {
    await unlockAndOpen();
    phone.network.dropNextResponse('markRead');
    controller.abort();
    await waitForUnreadCount(phone, 0);

    const nextPhone = await relaunchAndLoadInbox(system, phone);

    await waitForEmptyServerAndStorage(nextPhone);
  });
});
