// Every state of the website outside a call, for the accessibility tests and the screenshots.

import { ERROR_CODES } from '@fiveline/contract/errors.js';

import { findUnusedNumber } from '../support/server.js';
import { blockEngineChunk, causeRenderError } from './faults.js';

const SAMPLE_NUMBER = '48271';

export function getNumberField({ page }) {
  return page.getByRole('textbox', { name: 'Number to call' });
}

/** Returns a function that opens the website, runs both steps, and waits for `expectedText`. */
function defineState({ options, beforeLaunch, afterLaunch, expectedText }) {
  return async (openWebsite) => {
    const website = await openWebsite({ ...options, isLaunched: false });
    await beforeLaunch?.(website);
    await website.launch();
    await website.waitForText('Before you call');
    await afterLaunch?.(website);
    await website.waitForText(expectedText);
    return website;
  };
}

const typeText = (text) => (website) => getNumberField(website).pressSequentially(text);
const callSampleNumber = (website) => website.call(SAMPLE_NUMBER);
const addInitScript = (script) => (website) => website.page.addInitScript(script);

function refuseWithRateLimit({ page }) {
  const details = { code: ERROR_CODES.rateLimited, retryAfterSeconds: 600 };
  const json = { error: { status: 'RESOURCE_EXHAUSTED', details } };
  return page.route('**/webCall', (route) => route.fulfill({ status: 429, json }));
}

export const DIAL_FORM_STATES = {
  empty: defineState({ expectedText: 'Your browser will ask for the microphone.' }),
  incomplete: defineState({ afterLaunch: typeText('482\n'), expectedText: 'Enter all 5 digits' }),
  'too-long': defineState({ afterLaunch: typeText('482715'), expectedText: /^Too long/ }),
  complete: defineState({ afterLaunch: typeText(SAMPLE_NUMBER), expectedText: /^Ready to call/ }),
  'microphone-prompt': defineState({
    beforeLaunch: addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
    }),
    afterLaunch: callSampleNumber,
    expectedText: /^Allow the microphone/,
  }),
  'microphone-denied': defineState({
    options: { isMicrophoneDenied: true },
    afterLaunch: callSampleNumber,
    expectedText: 'Fiveline needs the microphone for calls',
  }),
  'microphone-absent': defineState({
    beforeLaunch: addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('', 'NotFoundError'));
    }),
    afterLaunch: callSampleNumber,
    expectedText: 'No microphone found',
  }),
  dialing: defineState({
    beforeLaunch: (website) => website.hangCallable('webCall'),
    afterLaunch: callSampleNumber,
    expectedText: 'Reaching the number…',
  }),
  'number-not-in-use': defineState({
    afterLaunch: async (website) => website.call(await findUnusedNumber()),
    expectedText: 'Number not in use',
  }),
  'rate-limited': defineState({
    beforeLaunch: refuseWithRateLimit,
    afterLaunch: callSampleNumber,
    expectedText: /Try again in 10 minutes/,
  }),
  offline: defineState({
    afterLaunch: ({ page }) => page.context().setOffline(true),
    expectedText: 'No connection',
  }),
  unsupported: defineState({
    beforeLaunch: addInitScript(() => delete window.RTCPeerConnection),
    expectedText: "This browser can't make calls",
  }),
  'load-failed': defineState({ beforeLaunch: blockEngineChunk, expectedText: 'Reload the page' }),
  'render-error': defineState({
    afterLaunch: causeRenderError,
    expectedText: 'Something went wrong',
  }),
};
