// The calls and messages after which the audit inspects the server and the devices.

import { randomUUID } from 'node:crypto';

import { createRoomRequests } from '@fiveline/client/calls/createRoomRequests.js';
import { generateSecret } from '@fiveline/client/crypto/random.js';

import { waitForCallsToClear, waitForRelayConnection } from '../calls/callSteps.js';
import { composeMessage, createPhoto, getInboxRows } from '../support/messageActions.js';
import { openBlockedNumbers, submitNumber } from '../support/numberListActions.js';
import { waitUntil } from '../support/waitUntil.js';

export const MESSAGE_TEXT = 'The ferry leaves at dawn';
const PHOTO_SIZE = { width: 320, height: 240 };

const STEPS_BY_OUTCOME = {
  async answered(caller, callee) {
    await callee.tap('Accept');
    await callee.waitForText('Connected');
    await caller.tap('End');
  },
  declined: (caller, callee) => callee.tap('Decline'),
  cancelled: (caller) => caller.tap('End'),
};

/** Returns a list that collects the data of each request that `clients` send to `callableNames`. */
function recordRequests(clients, callableNames) {
  const requests = [];
  for (const { page } of clients) {
    page.on('request', (request) => {
      const isMatch = callableNames.some((name) => request.url().endsWith(`/${name}`));
      if (isMatch && request.method() === 'POST') requests.push(request.postDataJSON().data);
    });
  }
  return requests;
}

/** `placeCall` makes `caller` dial `callee`. The call is made once for each outcome. */
async function runCalls(caller, callee, placeCall) {
  for (const endCall of Object.values(STEPS_BY_OUTCOME)) {
    await placeCall();
    await waitForRelayConnection(caller);
    await endCall(caller, callee);
    await Promise.all([waitForCallsToClear([callee]), caller.waitForMicrophoneRelease()]);
  }
}

async function runAppCalls(caller, callee) {
  await caller.tap('Dial pad');
  await runCalls(caller, callee, async () => {
    await waitForCallsToClear([caller]);
    for (const digit of callee.number) await caller.tap(digit);
    await caller.tap('Call');
  });
  await caller.tap('Close');
}

async function runWebCalls(website, callee) {
  await website.page.getByRole('textbox', { name: 'Number to call' }).fill(callee.number);
  await runCalls(website, callee, () => website.tap(/^Call( again)?$/));
}

async function sendMessage(sender, recipient, image) {
  await composeMessage(sender, { to: recipient.number, text: MESSAGE_TEXT, image });
  await sender.tap('Send');
  await sender.waitForText('No messages');
  await recipient.tap('Messages');
  await getInboxRows(recipient, sender.number).waitFor();
}

async function readMessage(sender, recipient) {
  await getInboxRows(recipient, sender.number).click();
  await recipient.waitForText(MESSAGE_TEXT);
  await recipient.tap('Back');
  await recipient.waitForText('No messages');
}

/** Resolves the requests of a call and a message from `blockedClient`, once `phone` blocks it. */
async function runBlockedContact(blockedClient, phone, image) {
  await openBlockedNumbers(phone);
  await submitNumber(phone, blockedClient.number, 'Block');
  await phone.waitForText(`${blockedClient.number} blocked`);

  const { backend, sodium } = blockedClient;
  const message = await blockedClient.sendMessage(phone.number, { text: MESSAGE_TEXT, image });
  const call = {
    roomId: randomUUID(),
    to: phone.number,
    calleePublicKey: message.recipientPublicKey,
    keyCommitment: generateSecret(sodium),
  };
  const room = createRoomRequests({ backend }).openAppRoom(call);
  await room.opening;
  await room.closeRoom('noAnswer');
  return { call, message };
}

/** A phone keeps the id of a read message or an ended call until the server has confirmed it. */
function waitForServerConfirmations(phone) {
  return waitUntil('the phone has no pending receipt or joined room', async () => {
    const { storage } = await phone.dumpStorage();
    return !storage.inbox && !storage.joinedRoomIds;
  });
}

/**
 * Resolves the data of every request that started a call or sent a message.
 *
 * @param {() => Promise<void>} onUnreadMessage Runs while a message from `first` to `second` is unread.
 */
export async function runScenario({ first, second, blocked, website }, onUnreadMessage) {
  const calls = recordRequests([first, website], ['startCall', 'webCall']);
  const messages = recordRequests([first, second], ['sendMessage']);
  const image = await createPhoto(first, PHOTO_SIZE);

  await runAppCalls(first, second);
  await runWebCalls(website, first);

  await sendMessage(first, second, image);
  await onUnreadMessage();
  await readMessage(first, second);
  await sendMessage(second, first, null);
  await readMessage(second, first);

  const { call, message } = await runBlockedContact(blocked, second, image);
  await Promise.all([first, second].map(waitForServerConfirmations));
  return { calls: [...calls, call], messages: [...messages, message] };
}
