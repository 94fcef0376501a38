import { findUnusedNumber } from './support/server.js';
import { describe, expect, test } from './support/test.js';
import { findAccessibilityViolations } from './website/browserAudit.js';
import { DIAL_FORM_STATES, getNumberField } from './website/dialFormStates.js';
import { blockEngineChunk } from './website/faults.js';

const CLIPBOARD_PERMISSIONS = ['clipboard-read', 'clipboard-write'];

test.for(Object.keys(DIAL_FORM_STATES))(
  'reaches the state %s with no accessibility violation',
  async (stateName, { openWebsite }) => {
    const website = await DIAL_FORM_STATES[stateName](openWebsite);

    expect(await findAccessibilityViolations(website)).toEqual([]);
  },
);

describe('the number field', () => {
  test('replaces typed digits with a pasted number in another script', async ({ openWebsite }) => {
    const website = await openWebsite({ permissions: CLIPBOARD_PERMISSIONS });
    await getNumberField(website).fill('19');
    await website.page.evaluate(() => navigator.clipboard.writeText(' ٤٨-٢٧١\n'));

    await website.page.keyboard.press('ControlOrMeta+V');

    expect(await getNumberField(website).inputValue()).toBe('48271');
  });

  test('does not call the first five digits of a longer number', async ({ openWebsite }) => {
    const website = await openWebsite();

    await getNumberField(website).pressSequentially('482715\n');

    expect(await getNumberField(website).inputValue()).toBe('482715');
    expect(await website.getButton('Call').isDisabled()).toBe(true);
  });

  test('announces a complete number digit by digit', async ({ openWebsite }) => {
    const website = await openWebsite();

    await getNumberField(website).fill('48271');

    expect(await website.page.getByRole('status').textContent()).toBe('Ready to call 4 8 2 7 1');
  });

  test('is empty after leaving the page and going back', async ({ openWebsite }) => {
    const website = await openWebsite();
    await getNumberField(website).fill('48271');

    await website.page.goto('about:blank');
    await website.page.goBack();

    expect(await getNumberField(website).inputValue()).toBe('');
  });
});

test('releases the microphone when the number is not in use', async ({ openWebsite }) => {
  const website = await DIAL_FORM_STATES['number-not-in-use'](openWebsite);

  expect(await website.getOpenMicrophoneCount()).toBe(0);
});

test('calls after a reload when a chunk failed to load', async ({ openWebsite }) => {
  const website = await openWebsite({ isLaunched: false });
  const unblockEngineChunk = await blockEngineChunk(website);
  await website.launch();
  await website.getButton('Reload the page').waitFor();
  await unblockEngineChunk();

  await Promise.all([website.page.waitForEvent('load'), website.tap('Reload the page')]);
  await website.call(await findUnusedNumber());

  await website.waitForText('Number not in use');
});
