import { act, waitFor } from '@testing-library/react-native';

import { selectIdentity } from '../src/store/identity/identitySlice';
import {
  selectInboxStatus,
  selectUnreadCount,
  selectUnreadHeaders,
} from '../src/store/messages/messagesSlice';

export const TEXT = 'Meet at the lighthouse';
/** A JPEG header, whose bytes encode to standard base64's `+`, `/` and padding. */
export const IMAGE = {
  bytes: Uint8Array.of(255, 216, 255, 192, 0, 11, 8, 2, 88, 3, 32, 0, 251, 239),
  width: 800,
  height: 600,
};
export const IMAGE_URI = 'data:image/jpeg;base64,/9j/wAALCAJYAyAA++8=';

export function waitForAssertion(assertion) {
  return waitFor(assertion, { interval: 5 });
}

export function waitForUnreadCount(phone, expectedCount) {
  return waitForAssertion(() => expect(phone.select(selectUnreadCount)).toBe(expectedCount));
}

export function createDraft(recipient, content) {
  const { number: to, publicKey: recipientPublicKey } = recipient.select(selectIdentity);
  return { to, recipientPublicKey, text: TEXT, image: null, ...content };
}

/** Resolves the message's header once it is in the inbox of `recipient`. */
export async function deliverMessage(sender, recipient, content) {
  const expectedCount = recipient.select(selectUnreadCount) + 1;
  const sendDraft = sender.services.messages.createDraftSender();
  await Promise.all([
    waitForUnreadCount(recipient, expectedCount),
    sendDraft(createDraft(recipient, content)),
  ]);
  const { id } = sender.network.getRequests('sendMessage').at(-1);
  return recipient.select(selectUnreadHeaders).find((header) => header.id === id);
}

/** Returns the stored inbox record, or `null`. */
export function getStoredInbox(phone) {
  const json = phone.controls.disk.storage.get('inbox');
  return json ? JSON.parse(json).value : null;
}

/** Resolves a phone that has taken over the number of `phone`, with a new key. */
export async function replaceHolder({ server, startPhone }, phone) {
  const nextHolder = await startPhone();
  const record = server.numbers.get(nextHolder.number);
  const { number } = phone;
  await act(async () => phone.kill());
  server.numbers.delete(record.number);
  server.numbers.set(number, Object.assign(record, { number }));
  const { identity } = nextHolder.services;
  jest.spyOn(identity, 'getCredentials').mockReturnValue({ ...identity.getCredentials(), number });
  return nextHolder;
}

/** Relaunches `phone`, and resolves the new one once it has the server's list. */
export async function relaunchAndLoadInbox(system, phone, options) {
  const nextPhone = await system.relaunchPhone(phone, options);
  await waitForAssertion(() => expect(nextPhone.select(selectInboxStatus)).toBe('loaded'));
  return nextPhone;
}

export function waitForRequestCount({ network }, name, expectedCount) {
  return waitForAssertion(() => expect(network.getRequests(name)).toHaveLength(expectedCount));
}
