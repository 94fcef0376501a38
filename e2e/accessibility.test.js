import { auditScreen } from './accessibility/auditScreen.js';
import { findOverflowingText } from './accessibility/inspectPage.js';
import { createNodeClient } from './support/createNodeClient.js';
import { addToPhonebook } from './support/numberListActions.js';
import { expect, test } from './support/test.js';
import { registerOfflineCallee } from './website/offlineCallee.js';

const SMALL_SCREEN = { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' };

function countRunningAnimations({ page }) {
  return page.evaluate(() => document.getAnimations().length);
}

test("the app's screens have labels, targets, contrast and spoken digits", async ({
  openPhone,
}) => {
  const [phone, peer] = await Promise.all([openPhone(SMALL_SCREEN), createNodeClient()]);
  await peer.sendMessage(phone.number, { text: 'Six works.' });
  const steps = [
    { controls: [], expectedText: 'Your number' },
    { controls: ['Reserve'], expectedText: 'Not now' },
    { controls: ['Not now', 'Settings'], expectedText: 'Web callers' },
    { controls: ['Key fingerprint'], expectedText: 'Your fingerprint' },
    { controls: ['Back', 'Dial pad'], expectedText: 'Enter a 5-digit number' },
    { controls: ['Close', 'Messages'], expectedText: peer.number },
    { controls: [/^Message from/], expectedText: 'Six works.' },
    { controls: ['Reply'], expectedText: 'New message' },
    { controls: ['Close', 'Phonebook'], expectedText: peer.number },
    { controls: [`Call ${peer.number}`], expectedText: 'Ringing…' },
    { controls: ['End'], expectedText: 'Call again' },
  ];
  await phone.tap('Phonebook');
  await addToPhonebook(phone, peer.number);
  await phone.tap('Home');

  for (const { controls, expectedText } of steps) {
    for (const name of controls) await phone.tap(name);
    await phone.waitForText(expectedText);

    expect(await auditScreen(phone), expectedText).toEqual([]);
  }
});

test('the website works at 200% text and without motion', async ({ openWebsite }) => {
  const [website, number] = await Promise.all([openWebsite(SMALL_SCREEN), registerOfflineCallee()]);
  await website.page.evaluate(() =>
    document.documentElement.style.setProperty('font-size', '200%'),
  );

  await website.call(number);
  await website.waitForText('Ringing…');

  expect(await website.page.evaluate(findOverflowingText)).toEqual([]);
  expect(await auditScreen(website)).toEqual([]);
  expect(await countRunningAnimations(website)).toBe(0);
  await website.tap('End');
});
