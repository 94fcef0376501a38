import { COLLECTIONS } from '@fiveline/contract/documents.js';
import { RING_TIMEOUT_MS } from '@fiveline/contract/limits.js';

import { advanceRoom } from '../functions/src/calls/advanceRoom.js';
import { dialPhone, openTwoPhones, ringPhone } from './calls/callSteps.js';
import { createNodeClient } from './support/createNodeClient.js';
import { composeMessage, getInboxRows, listEnvelopes } from './support/messageActions.js';
import { openBlockedNumbers, submitNumber } from './support/numberListActions.js';
import { createServerDependencies, firestore } from './support/server.js';
import { expect, test } from './support/test.js';
import { waitUntil } from './support/waitUntil.js';

function queryByCallee(collection, number) {
  return firestore.collection(collection).where('to', '==', number).get();
}

/** Lets the call that `caller` has placed reach its ring timeout, without waiting for it. */
async function expectCallToRingOut(caller, callee) {
  const room = await waitUntil(
    'the server has the room',
    async () => (await queryByCallee(COLLECTIONS.calls, callee.number)).docs[0],
  );
  await caller.waitForText('Ringing…');
  expect((await queryByCallee(COLLECTIONS.incomingCalls, callee.number)).size).toBe(0);

  await advanceRoom(createServerDependencies({ clockOffsetMs: RING_TIMEOUT_MS }), room.id);

  await caller.waitForText('No answer');
  const { call, notices } = await callee.getState();
  expect([call.call, notices.hasMissedCall]).toEqual([null, false]);
}

test('a caller blocked from the incoming call rings out, and rings again once unblocked', async ({
  openPhone,
}) => {
  const [caller, callee] = await openTwoPhones(openPhone);
  await ringPhone(caller, callee);
  await callee.tap('Block');
  await callee.page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await callee.waitForText(`${caller.number} blocked`);
  // The caller learns of the end over the data channel, before the server has ended the room.
  await waitUntil(
    'the server has ended the first room',
    async () => (await queryByCallee(COLLECTIONS.calls, callee.number)).empty,
  );

  await caller.tap('Call again');
  await expectCallToRingOut(caller, callee);

  await openBlockedNumbers(callee);
  await callee.tap(`Unblock ${caller.number}`);
  await callee.waitForText('No blocked numbers');
  await caller.tap('Call again');
  await callee.getButton('Accept').waitFor();
});

test('a blocked message looks sent, and is never stored', async ({ openPhone }) => {
  const [sender, recipient] = await openTwoPhones(openPhone);
  await openBlockedNumbers(recipient);
  await submitNumber(recipient, sender.number, 'Block');
  await recipient.waitForText(`${sender.number} blocked`);

  await composeMessage(sender, { to: recipient.number, text: 'Answer me' });
  await sender.tap('Send');

  await sender.waitForText('Message sent');
  expect(await listEnvelopes(recipient.number)).toEqual([]);
});

test('with Web callers off, a call from the website rings out', async ({
  openPhone,
  openWebsite,
}) => {
  const [phone, website] = await Promise.all([openPhone(), openWebsite()]);
  await phone.tap('Settings');
  await phone.tap('Web callers');
  await phone.waitForText('Calls from the website ring out');

  await website.call(phone.number);

  await expectCallToRingOut(website, phone);
});

test('with Do not disturb on, a call rings out and a message still arrives', async ({
  openPhone,
}) => {
  const [[caller, callee], sender] = await Promise.all([
    openTwoPhones(openPhone),
    createNodeClient(),
  ]);
  await callee.tap('Settings');
  await callee.tap('Do not disturb');
  await callee.waitForText('Calls ring out. Messages still arrive.');

  await dialPhone(caller, callee);
  await sender.sendMessage(callee.number, { text: 'For later' });

  await expectCallToRingOut(caller, callee);
  await callee.tap('Messages');
  await getInboxRows(callee, sender.number).waitFor();
});
