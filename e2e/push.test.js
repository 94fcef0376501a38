import { RING_TIMEOUT_MS } from '@fiveline/contract/limits.js';

import { getPushes, setPushMode } from './support/pushGateway.js';
import { getPushToken } from './support/server.js';
import { describe, expect, test } from './support/test.js';
import { WAIT_TIMEOUT_MS, waitUntil } from './support/waitUntil.js';

const WEBSITE_TONE_HZ = 440;
const PHONE_TONE_HZ = 880;

async function openBackgroundedPhone(openPhone, options) {
  const phone = await openPhone(options);
  const pushToken = await getPushToken(phone.number);
  await phone.controls.setAppState('background');
  return { phone, pushToken };
}

function waitForPush(pushToken) {
  return waitUntil('the gateway has a push', async () => (await getPushes(pushToken))[0]);
}

function getCallNotification(phone) {
  return phone.page.getByRole('article', { name: 'Incoming call' });
}

/** Returns a function that resolves whether `phone` has rung, in any way, since this call. */
async function recordRinging(phone) {
  await phone.page.evaluate(() => {
    window.hasRung = false;
    window.fiveline.system.subscribe(({ callAudio, notifications }) => {
      window.hasRung ||= callAudio.isRingtonePlaying || notifications.incomingCall !== null;
    });
  });
  return () => phone.page.evaluate(() => window.hasRung);
}

// The other tests run while this one waits for the real ring timeout.
test.concurrent(
  'a failed push leaves the call to time out on both sides',
  async ({ openPhone, openWebsite }) => {
    const { phone, pushToken } = await openBackgroundedPhone(openPhone);
    const getHasRung = await recordRinging(phone);
    await setPushMode(pushToken, 'fail');
    const website = await openWebsite();

    await website.call(phone.number);

    const { roomId } = (await waitForPush(pushToken)).data;
    await website.waitForText('No answer', { timeout: RING_TIMEOUT_MS + WAIT_TIMEOUT_MS });
    await website.waitForMicrophoneRelease();
    await phone.controls.setAppState('active');
    // A wake resolves once the phone has read the room from the server.
    await phone.controls.fireWake({ type: 'call', roomId });
    expect(await getHasRung()).toBe(false);
  },
);

describe.concurrent('a push', () => {
  test.sequential(
    'rings a backgrounded phone from the website, and the call connects',
    async ({ openPhone, openWebsite }) => {
      const { phone } = await openBackgroundedPhone(openPhone, { toneHz: PHONE_TONE_HZ });
      const website = await openWebsite({ toneHz: WEBSITE_TONE_HZ });

      await website.call(phone.number);
      const notificationText = await getCallNotification(phone).innerText();
      await phone.tap('Accept');

      expect(notificationText).toContain('Web caller');
      await phone.waitForTone(WEBSITE_TONE_HZ);
      await website.waitForTone(PHONE_TONE_HZ);
    },
  );

  test.sequential(
    'rings a closed app, which stops when the caller gives up',
    async ({ openPhone, openWebsite }) => {
      const phone = await openPhone({ platform: 'android' });
      const pushToken = await getPushToken(phone.number);
      await phone.kill();
      const website = await openWebsite();
      await website.call(phone.number);
      await waitForPush(pushToken);
      await phone.launch({ appState: 'background' });
      await getCallNotification(phone).waitFor();

      await website.tap('End');

      await getCallNotification(phone).waitFor({ state: 'detached' });
      expect((await phone.controls.getNotifications()).incomingCall).toBeNull();
    },
  );

  test.sequential(
    'does not ring when it arrives after the call has ended',
    async ({ openPhone, openWebsite }) => {
      const { phone, pushToken } = await openBackgroundedPhone(openPhone);
      const getHasRung = await recordRinging(phone);
      await setPushMode(pushToken, 'hold');
      const website = await openWebsite();
      await website.call(phone.number);
      const { data: payload } = await waitForPush(pushToken);
      const endCallResponse = website.page.waitForResponse(
        (response) => response.url().endsWith('/endCall') && response.request().method() === 'POST',
      );
      await website.tap('End');
      await endCallResponse;

      await phone.controls.fireWake(payload);

      expect(await getHasRung()).toBe(false);
    },
  );
});
