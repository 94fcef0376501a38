import { formatVerificationCode } from '@fiveline/client/presentation/callText.js';
import { afterAll, beforeAll } from 'vitest';

import { getOrigin } from '../dev/settings.js';
import { createSession } from './support/createSession.js';
import { WEBSITE_URL } from './support/createWebsite.js';
import { ports } from './support/ports.js';
import { describe, expect, test } from './support/test.js';
import {
  dumpBrowserStorage,
  findAccessibilityViolations,
  recordBrowserActivity,
} from './website/browserAudit.js';
import { causeRenderError } from './website/faults.js';
import { getRoomStatus, registerOfflineCallee, waitForRoomId } from './website/offlineCallee.js';

const PHONE_TONE_HZ = 440;
const WEBSITE_TONE_HZ = 880;
const CALL_SETUP_TIMEOUT_MS = 150_000;
const CANCELLED_ROOM = { state: 'ended', endReason: 'cancelled' };

function getAnnouncement({ page }) {
  return page.getByRole('status').textContent();
}

function waitForAnnouncement({ page }, text) {
  return page.getByRole('status').filter({ hasText: text }).waitFor();
}

async function connectCall(website, phone) {
  await website.call(phone.number);
  await phone.tap('Accept');
  await waitForAnnouncement(website, 'Connected');
}

/** Resolves the room id once the website shows that the call is ringing. */
async function ringOfflineCallee(website) {
  const number = await registerOfflineCallee();
  const [roomId] = await Promise.all([waitForRoomId(website), website.call(number)]);
  await waitForAnnouncement(website, 'Ringing…');
  return roomId;
}

test('acceptance 11: a call from the website rings the app as "Web caller"', async ({
  openPhone,
  openWebsite,
}) => {
  const [phone, website] = await Promise.all([openPhone(), openWebsite()]);

  await website.call(phone.number);

  await phone.waitForText('Web caller');
  await expect.poll(() => phone.controls.getCallAudio()).toMatchObject({ isRingtonePlaying: true });
  await expect.poll(() => getAnnouncement(website)).toBe('Ringing…');
});

// The tests of this block observe one call, in order, because setting it up takes several seconds.
describe('one call from the website', () => {
  const session = createSession();
  let phone;
  let website;
  let activity;

  beforeAll(async () => {
    [phone, website] = await Promise.all([
      session.openPhone({ toneHz: PHONE_TONE_HZ }),
      session.openWebsite({ toneHz: WEBSITE_TONE_HZ, isLaunched: false }),
    ]);
    activity = await recordBrowserActivity(website);
    await website.launch();
    await connectCall(website, phone);
  }, CALL_SETUP_TIMEOUT_MS);

  afterAll(session.close);

  test('carries audio both ways', async () => {
    await Promise.all([website.waitForTone(PHONE_TONE_HZ), phone.waitForTone(WEBSITE_TONE_HZ)]);
  });

  test("shows the phone's verification code", async () => {
    const { verificationCode } = (await phone.getState()).call.call;

    const shownCode = await website.page.getByTestId('verification-code').textContent();

    expect(shownCode).toBe(formatVerificationCode(verificationCode));
  });

  test('counts the time', async () => {
    await expect.poll(() => website.page.getByRole('timer').textContent()).not.toBe('00:00');
  });

  test('has no accessibility violation while connected', async () => {
    expect(await findAccessibilityViolations(website)).toEqual([]);
  });

  test('silences the caller on Mute', async () => {
    await phone.waitForTone(WEBSITE_TONE_HZ);

    await website.tap('Mute');

    await phone.waitForSilence(WEBSITE_TONE_HZ);
    expect(await website.getButton('Mute').getAttribute('aria-pressed')).toBe('true');
  });

  test('releases both microphones on End', async () => {
    await website.tap('End');

    await expect.poll(website.getOpenMicrophoneCount).toBe(0);
    await expect.poll(phone.getOpenMicrophoneCount).toBe(0);
  });

  // On loopback a request beats the unload even without it, so the tab-close tests cannot tell.
  test('sent endCall with keepalive', async () => {
    await expect.poll(activity.getKeepaliveUrls).toContainEqual(expect.stringMatching(/endCall$/));
  });

  test('has no accessibility violation once ended', async () => {
    expect(await findAccessibilityViolations(website)).toEqual([]);
  });

  test('contacted only the website and its backend', () => {
    const backendOrigins = [ports.auth, ports.firestore, ports.functions].map((port) =>
      getOrigin(port),
    );

    expect(activity.origins).toEqual(new Set([new URL(WEBSITE_URL).origin, ...backendOrigins]));
  });

  test('did not violate the Content-Security-Policy', () => {
    expect(activity.policyViolations).toEqual([]);
  });

  test('left the address and the title unchanged', async () => {
    expect([website.page.url(), await website.page.title()]).toEqual([WEBSITE_URL, 'Fiveline']);
  });

  test("left nothing in the browser's storage", async () => {
    expect(await dumpBrowserStorage(website)).toEqual({
      cacheStorage: [],
      cookies: [],
      indexedDb: [],
      localStorage: [],
      sessionStorage: [],
    });
  });
});

describe('closing the tab', () => {
  test('ends a connected call on the phone', async ({ openPhone, openWebsite }) => {
    const [phone, website] = await Promise.all([openPhone(), openWebsite()]);
    await connectCall(website, phone);

    await website.page.close();

    await phone.waitForText('Call ended');
  });

  test('cancels a ringing call on the server', async ({ openWebsite }) => {
    const website = await openWebsite();
    const roomId = await ringOfflineCallee(website);

    await website.page.close();

    await expect.poll(() => getRoomStatus(roomId)).toEqual(CANCELLED_ROOM);
  });

  test('cancels a call whose caller has not signed in yet', async ({ openWebsite }) => {
    const [website, number] = await Promise.all([openWebsite(), registerOfflineCallee()]);
    // A Playwright route would put every request of the closing tab behind interception.
    await website.page.evaluate(() => {
      const pageFetch = window.fetch;
      window.fetch = (url, options) =>
        url.includes('signInWithCustomToken') ? new Promise(() => {}) : pageFetch(url, options);
    });
    const [roomId] = await Promise.all([waitForRoomId(website), website.call(number)]);
    await expect.poll(() => getRoomStatus(roomId)).toMatchObject({ state: 'ringing' });

    await website.page.close();

    await expect.poll(() => getRoomStatus(roomId)).toEqual(CANCELLED_ROOM);
  });
});

test('places, mutes, ends and repeats a call by keyboard alone', async ({ openWebsite }) => {
  const [website, number] = await Promise.all([openWebsite(), registerOfflineCallee()]);
  const { keyboard } = website.page;
  const pressKeys = async (...keys) => {
    for (const key of keys) await keyboard.press(key);
  };
  await website.getButton('Call').waitFor();

  await pressKeys(...number, 'Enter');
  await waitForAnnouncement(website, 'Ringing…');
  await pressKeys('Tab', 'Space');
  await website.page.getByRole('button', { name: 'Mute', pressed: true }).waitFor();
  await pressKeys('Tab', 'Enter');
  await waitForAnnouncement(website, 'Call ended');
  await pressKeys('Tab', 'Enter');

  await expect.poll(() => getAnnouncement(website)).toBe('Ringing…');
});

test('has no accessibility violation while ringing on a small phone', async ({ openWebsite }) => {
  const website = await openWebsite({ viewport: { width: 320, height: 568 } });

  await ringOfflineCallee(website);

  expect(await findAccessibilityViolations(website)).toEqual([]);
});

test('ends the call when a render error removes its controls', async ({ openWebsite }) => {
  const website = await openWebsite();
  const roomId = await ringOfflineCallee(website);

  await causeRenderError(website);
  await website.tap('Mute');

  await website.waitForText('Something went wrong');
  await expect.poll(website.getOpenMicrophoneCount).toBe(0);
  await expect.poll(() => getRoomStatus(roomId)).toEqual(CANCELLED_ROOM);
});
