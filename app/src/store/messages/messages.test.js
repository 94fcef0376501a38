import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@fiveline/contract/limits.js';

import { createTestSystem } from '../../../test/createTestSystem';
import {
  deliverMessage,
  getStoredInbox,
  replaceHolder,
  waitForAssertion,
  waitForUnreadCount,
} from '../../../test/messages';
import { selectClockOffsetMs } from '../identity/identitySlice';
import { releaseNumber } from '../identity/identityThunks';
import { selectPinnedKey } from '../keys/keysSlice';
import { trustKey } from '../keys/keysThunks';
import {
  inboxClockUpdated,
  selectInboxStatus,
  selectIsInboxStorageLoaded,
  selectUnreadCount,
  selectUnreadHeaders,
} from './messagesSlice';
import { deleteMessages } from './messagesThunks';

let system, server, phone, peer;

beforeEach(async () => {
  system = await createTestSystem();
  ({ server } = system);
  phone = await system.startPhone();
  peer = await system.startPhone();
});

afterEach(() => jest.restoreAllMocks());

async function relaunchOffline() {
  const prepare = ({ setOnline }) => setOnline(false);
  const nextPhone = await system.relaunchPhone(phone, { prepare });
  await waitForAssertion(() => expect(nextPhone.select(selectIsInboxStorageLoaded)).toBe(true));
  return nextPhone;
}

function waitForStatus(recipient, expectedStatus) {
  return waitForAssertion(() => expect(recipient.select(selectInboxStatus)).toBe(expectedStatus));
}

function advanceDeviceClock(offsetMs) {
  const getTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getTime() + offsetMs);
}

test('lists headers newest first', async () => {
  const olderHeader = await deliverMessage(peer, phone);
  server.setClockOffset(1_000);

  const newerHeader = await deliverMessage(peer, phone);

  expect(phone.select(selectUnreadHeaders)).toEqual([newerHeader, olderHeader]);
});

test('stores a header without its ciphertext', async () => {
  const { id, senderPublicKey, sentAt, expiresAt } = await deliverMessage(peer, phone);

  await waitForAssertion(() =>
    expect(getStoredInbox(phone).headers).toEqual([
      {
        id,
        from: peer.number,
        senderPublicKey,
        pinnedPublicKey: senderPublicKey,
        sentAt,
        expiresAt,
      },
    ]),
  );
});

test('lists cached headers after a launch without a connection', async () => {
  const header = await deliverMessage(peer, phone);

  const nextPhone = await relaunchOffline();

  expect(nextPhone.select(selectUnreadHeaders)).toMatchObject([header]);
});

test.each([
  ['keeps a header just before', -1, 1],
  ['drops a header at', 0, 0],
])('%s its expiry', async (description, offsetMs, expectedCount) => {
  const { expiresAt } = await deliverMessage(peer, phone);
  const deviceTime = expiresAt + offsetMs - phone.select(selectClockOffsetMs);
  jest.spyOn(Date, 'now').mockReturnValue(deviceTime);

  phone.store.dispatch(inboxClockUpdated());

  expect(phone.select(selectUnreadCount)).toBe(expectedCount);
});

test('erases an expired header from storage without a connection', async () => {
  await deliverMessage(peer, phone);
  advanceDeviceClock(8 * DAY_MS);

  const nextPhone = await relaunchOffline();

  await waitForAssertion(() => expect(getStoredInbox(nextPhone)).toBeNull());
});

test('lists a new message when the device clock is 10 days ahead', async () => {
  await deliverMessage(peer, phone);
  advanceDeviceClock(10 * DAY_MS);
  server.setClockOffset(-10 * DAY_MS);

  const nextPhone = await system.relaunchPhone(phone);

  await waitForUnreadCount(nextPhone, 1);
});

test('keeps the headers and reports a failure when the listener fails', async () => {
  await deliverMessage(peer, phone);

  phone.network.failEnvelopeListeners();

  expect(phone.select(selectInboxStatus)).toBe('failed');
  expect(phone.select(selectUnreadCount)).toBe(1);
});

test('listens again after the listener fails', async () => {
  phone.network.failEnvelopeListeners();

  await waitForStatus(phone, 'loaded');
});

test('lists nothing while the pending receipts are unreadable', async () => {
  await deliverMessage(peer, phone);
  const { storage } = phone.controls.disk;
  jest.spyOn(storage, 'get').mockImplementation((key) => {
    if (key === 'inbox') throw new Error('The storage read failed.');
    return Map.prototype.get.call(storage, key);
  });

  const nextPhone = await system.relaunchPhone(phone);
  await waitForAssertion(() => expect(nextPhone.network.getRequests('heartbeat')).toHaveLength(1));

  await waitForStatus(nextPhone, 'failed');
  expect(nextPhone.select(selectUnreadCount)).toBe(0);
});

test('keeps a deleted message hidden from later snapshots', async () => {
  const { id } = await deliverMessage(peer, phone);
  phone.network.pauseNext('markRead');
  await phone.store.dispatch(deleteMessages([id]));

  const laterHeader = await deliverMessage(peer, phone);

  expect(phone.select(selectUnreadHeaders)).toEqual([laterHeader]);
});

test('completes on reconnection a deletion that was made offline', async () => {
  const { id } = await deliverMessage(peer, phone);
  const nextPhone = await relaunchOffline();
  await nextPhone.store.dispatch(deleteMessages([id]));

  nextPhone.setOnline(true);

  await waitForAssertion(() => expect(server.envelopes.size).toBe(0));
});

test('erases the inbox when the number is released', async () => {
  await deliverMessage(peer, phone);

  await phone.store.dispatch(releaseNumber());

  expect(phone.select(selectUnreadCount)).toBe(0);
  await waitForAssertion(() => expect(getStoredInbox(phone)).toBeNull());
});

test('writes storage once for a snapshot of 200 envelopes', async () => {
  const envelope = server.envelopes.get((await deliverMessage(peer, phone)).id);
  for (let index = 1; index < 200; index += 1) {
    const id = randomUUID();
    server.envelopes.set(id, { ...envelope, id, from: String(20_000 + index) });
  }
  const writeEntry = jest.spyOn(phone.controls.disk.storage, 'set');

  server.notifyEnvelopeObservers();

  await waitForAssertion(() => expect(getStoredInbox(phone).headers).toHaveLength(200));
  expect(writeEntry).toHaveBeenCalledTimes(1);
});

describe("after a sender's key changed", () => {
  let firstHeader, secondHeader;

  beforeEach(async () => {
    firstHeader = await deliverMessage(peer, phone);
    secondHeader = await deliverMessage(await replaceHolder(system, peer), phone);
    await phone.store.dispatch(deleteMessages([firstHeader.id]));
  });

  test('still expects the first key after a restart', async () => {
    const nextPhone = await relaunchOffline();

    expect(nextPhone.select(selectPinnedKey, firstHeader.from)).toBe(firstHeader.senderPublicKey);
  });

  test('expects the new key after a restart once it is trusted', async () => {
    const { from: number, senderPublicKey: publicKey } = secondHeader;
    await phone.store.dispatch(trustKey({ number, publicKey }));
    await phone.services.messages.loadStoredInbox();

    const nextPhone = await relaunchOffline();

    expect(nextPhone.select(selectPinnedKey, number)).toBe(publicKey);
  });
});
