// These tests mostly wait for timeouts, so they run concurrently.

import { setTimeout as sleep } from 'node:timers/promises';

import { RECONNECT_TIMEOUT_MS } from '@fiveline/contract/limits.js';

import { test } from '../support/test.js';
import { WAIT_TIMEOUT_MS } from '../support/waitUntil.js';
import {
  CALLEE_TONE_HZ,
  CALLER_TONE_HZ,
  connectPhones,
  getCall,
  openTwoAudiblePhones,
  openTwoPhones,
  ringPhone,
  waitForAudioBothWays,
  waitForCallsToClear,
  waitForRelayConnection,
  waitForTextOnBoth,
} from './callSteps.js';

const SHORT_CUT_MS = 5_000;
const AFTER_CALL_TIMEOUT = { timeout: RECONNECT_TIMEOUT_MS + WAIT_TIMEOUT_MS };

async function restoreNetworkAfterShortCut(phone) {
  await sleep(SHORT_CUT_MS);
  await phone.network.restore();
}

test.concurrent('a permanent cut ends the call on both sides', async ({ openPhone }) => {
  const phones = await openTwoPhones(openPhone);
  await connectPhones(...phones);

  await phones[0].network.cut();

  await waitForTextOnBoth(phones, 'Reconnecting…');
  await waitForTextOnBoth(phones, 'Connection lost', AFTER_CALL_TIMEOUT);
  await waitForCallsToClear(phones);
});

test.concurrent('with the relay down, the call fails on both sides', async ({ openPhone }) => {
  const phones = await openTwoPhones(openPhone);
  await Promise.all(phones.map((phone) => phone.network.cutRelay()));
  await ringPhone(...phones);

  await phones[1].tap('Accept');

  await waitForTextOnBoth(phones, "Couldn't connect", AFTER_CALL_TIMEOUT);
  await waitForCallsToClear(phones);
});

test.concurrent('a 5 s cut resumes with mute and timer intact', async ({ openPhone, expect }) => {
  const [caller, callee] = await openTwoAudiblePhones(openPhone);
  await connectPhones(caller, callee);
  await caller.waitForTone(CALLEE_TONE_HZ);
  await caller.tap('Mute');
  const { connectedAt } = await getCall(caller);

  await caller.network.cut();
  await Promise.all([caller.waitForSilence(CALLEE_TONE_HZ), restoreNetworkAfterShortCut(caller)]);

  await caller.waitForTone(CALLEE_TONE_HZ);
  await callee.waitForSilence(CALLER_TONE_HZ);
  await waitForTextOnBoth([caller, callee], 'Connected');
  expect(await getCall(caller)).toMatchObject({ isMuted: true, connectedAt });
});

test.concurrent(
  'airplane mode and back restarts ICE and resumes',
  async ({ openPhone, expect }) => {
    const phones = await openTwoAudiblePhones(openPhone);
    const [caller, callee] = phones;
    const getUsernameFragment = () =>
      caller.page.evaluate(
        () => /ice-ufrag:\S+/.exec(window.probes.peerConnections[0].remoteDescription.sdp)[0],
      );
    await connectPhones(caller, callee);
    const firstUsernameFragment = await getUsernameFragment();

    await callee.controls.setOnline(false);
    await waitForTextOnBoth(phones, 'Reconnecting…');
    await callee.controls.setOnline(true);

    await expect.poll(getUsernameFragment).not.toBe(firstUsernameFragment);
    await waitForTextOnBoth(phones, 'Connected');
    await waitForAudioBothWays(caller, callee);
  },
);

test.concurrent('a call survives a 5 s cut while ringing', async ({ openPhone }) => {
  const [caller, callee] = await openTwoPhones(openPhone);
  await ringPhone(caller, callee);

  await callee.network.cut();
  await restoreNetworkAfterShortCut(callee);
  await callee.tap('Accept');

  await waitForTextOnBoth([caller, callee], 'Connected');
});

test.concurrent('a call survives a 5 s cut while connecting', async ({ openPhone }) => {
  const [caller, callee] = await openTwoPhones(openPhone);
  await ringPhone(caller, callee);
  await waitForRelayConnection(callee);

  await caller.network.cut();
  await callee.tap('Accept');
  await callee.waitForText('Connecting…');
  await restoreNetworkAfterShortCut(caller);

  await waitForTextOnBoth([caller, callee], 'Connected');
});
