import { createTestSystem } from '../../../test/createTestSystem';
import {
  createDraft,
  deliverMessage,
  IMAGE,
  relaunchAndLoadInbox,
  waitForRequestCount,
} from '../../../test/messages';

let system, server, phone, peer, messages;

beforeEach(async () => {
  system = await createTestSystem();
  ({ server } = system);
  phone = await system.startPhone();
  peer = await system.startPhone();
  ({ messages } = phone.services);
});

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
  await waitForRequestCount(phone, 'sendMessage', 1);

  phone.kill();

  expect([...phone.controls.disk.storage]).toEqual(storedEntries);
  await relaunchAndLoadInbox(system, phone);
  expect(server.envelopes.size).toBe(0);
});

test('delivers once when killed after the server stored the message', async () => {
  await sendWithLostResponse(createDraft(peer));

  await relaunchAndLoadInbox(system, phone);

  expect(server.envelopes.size).toBe(1);
});
