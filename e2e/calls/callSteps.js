import { waitUntil } from '../support/waitUntil.js';

export const CALLER_TONE_HZ = 440;
export const CALLEE_TONE_HZ = 880;

export const getCall = async (phone) => (await phone.getState()).call.call;

export function openTwoPhones(openPhone) {
  return Promise.all([openPhone(), openPhone()]);
}

export function openTwoAudiblePhones(openPhone) {
  return Promise.all([CALLER_TONE_HZ, CALLEE_TONE_HZ].map((toneHz) => openPhone({ toneHz })));
}

export function waitForTextOnBoth(phones, text, options) {
  return Promise.all(phones.map((phone) => phone.waitForText(text, options)));
}

export function waitForAudioBothWays(caller, callee) {
  return Promise.all([caller.waitForTone(CALLEE_TONE_HZ), callee.waitForTone(CALLER_TONE_HZ)]);
}

/** Resolves once the ends have connected through the relay, which precedes Accept. */
export function waitForRelayConnection(phone) {
  return waitUntil('the peer connection is connected', () =>
    phone.page.evaluate(
      () => window.probes.peerConnections.at(-1)?.connectionState === 'connected',
    ),
  );
}

export async function dialPhone(caller, callee) {
  await caller.dial(callee.number);
  await caller.tap('Call');
}

export async function ringPhone(caller, callee) {
  await dialPhone(caller, callee);
  await callee.getButton('Accept').waitFor();
}

export async function connectPhones(caller, callee) {
  await ringPhone(caller, callee);
  await callee.tap('Accept');
  await waitForTextOnBoth([caller, callee], 'Connected');
}

/** Waits until each phone has left the call screen and released its microphone. */
export function waitForCallsToClear(phones) {
  const waitForPhone = async (phone) => {
    await waitUntil('the phone has no call', async () => (await getCall(phone)) === null);
    await phone.waitForMicrophoneRelease();
  };
  return Promise.all(phones.map(waitForPhone));
}
