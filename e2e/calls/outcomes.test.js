import { expect, test } from '../support/test.js';
import {
  connectPhones,
  dialPhone,
  getCall,
  openTwoPhones,
  ringPhone,
  waitForCallsToClear,
  waitForTextOnBoth,
} from './callSteps.js';

test('a declined call tells the caller', async ({ openPhone }) => {
  const [caller, callee] = await openTwoPhones(openPhone);
  await ringPhone(caller, callee);

  await callee.tap('Decline');

  await caller.waitForText('Call declined');
  await waitForCallsToClear([caller, callee]);
});

test('a cancelled call stops ringing and shows as missed', async ({ openPhone }) => {
  const [caller, callee] = await openTwoPhones(openPhone);
  await ringPhone(caller, callee);

  await caller.tap('End');

  await callee.waitForText('Missed call');
  await waitForCallsToClear([caller, callee]);
});

test('a second caller gets "Busy" and the first call continues', async ({ openPhone }) => {
  const [caller, callee, secondCaller] = await Promise.all([openPhone(), openPhone(), openPhone()]);
  await connectPhones(caller, callee);

  await dialPhone(secondCaller, callee);

  await secondCaller.waitForText('Busy');
  expect(await getCall(callee)).toMatchObject({ state: 'connected', peerNumber: caller.number });
});

test('two people who dial each other at once get one call', async ({ openPhone }) => {
  const phones = await openTwoPhones(openPhone);
  const [first, second] = phones;
  await Promise.all([first.dial(second.number), second.dial(first.number)]);
  // Each request waits until both phones are ringing, so the two calls always cross.
  const bothRinging = waitForTextOnBoth(phones, 'Ringing…');
  for (const { page } of phones) {
    await page.route('**/startCall', (route) => bothRinging.then(() => route.continue()));
  }

  await Promise.all(phones.map((phone) => phone.tap('Call')));

  await waitForTextOnBoth(phones, 'Connected');
  expect((await getCall(first)).roomId).toBe((await getCall(second)).roomId);
  expect(await Promise.all(phones.map((phone) => phone.getOpenMicrophoneCount()))).toEqual([1, 1]);
});

test('a call connects after the response to startCall is lost', async ({ openPhone }) => {
  const [caller, callee] = await openTwoPhones(openPhone);
  const { committed } = await caller.dropNextResponse('startCall');

  await Promise.all([connectPhones(caller, callee), committed]);

  expect(await callee.page.evaluate(() => window.probes.peerConnections.length)).toBe(1);
});

test('without the microphone no call starts, and Settings is offered', async ({ openPhone }) => {
  const [caller, callee] = await Promise.all([
    openPhone({ permissions: { microphone: 'denied' } }),
    openPhone(),
  ]);

  await dialPhone(caller, callee);

  await caller.getButton('Open Settings').waitFor();
  expect(await Promise.all([caller, callee].map(getCall))).toEqual([null, null]);
});
