import { HOUR_MS, MINUTE_MS } from '@fiveline/contract/limits.js';

import { createNodeClient } from '../../../e2e/support/createNodeClient.js';
import {
  attachFile,
  composeMessage,
  createPhoto,
  getEnvelopeReference,
  getInboxRows,
  getTextField,
} from '../../../e2e/support/messageActions.js';
import { addToPhonebook } from '../../../e2e/support/numberListActions.js';
import {
  findUnusedNumber,
  getNumberReference,
  replacePublicKey,
} from '../../../e2e/support/server.js';
import { waitUntil } from '../../../e2e/support/waitUntil.js';

const TEXT =
  'The view from the flat. Call me on this number after six if you still want to see it.';
// The preview has no keyboard. These sizes are what one leaves of the two phones.
const SIZES_ABOVE_KEYBOARD = [
  { width: 390, height: 508 },
  { width: 320, height: 314 },
];
const LANDSCAPE_SIZE = { width: 1_600, height: 1_200 };

/** Sends `content` from a new number, and applies `changes` to the stored envelope. */
async function receiveMessage(phone, content, changes) {
  const sender = await createNodeClient();
  const { id } = await sender.sendMessage(phone.number, content);
  if (changes) await getEnvelopeReference(id).update(changes);
  await getInboxRows(phone, sender.number).waitFor();
  return { sender, id };
}

async function openMessage(phone, content, changes) {
  const { sender } = await receiveMessage(phone, content, changes);
  await getInboxRows(phone, sender.number).click();
}

/** The phone pins a replaced key, and then receives a message under the sender's own. */
async function receiveMessageAfterKeyChange(phone) {
  const sender = await createNodeClient();
  await replacePublicKey(sender.number);
  await phone.tap('Phonebook');
  await addToPhonebook(phone, sender.number);
  await waitUntil('the key is pinned', async () => (await phone.getState()).keys[sender.number]);
  await getNumberReference(sender.number).update({ publicKey: sender.publicKey });
  const { id } = await sender.sendMessage(phone.number, { text: TEXT });
  await getEnvelopeReference(id).update(getPastSentAt(24 * HOUR_MS));
  await phone.tap('Messages');
  return sender;
}

async function openInbox(openPhone, options) {
  const phone = await openPhone(options);
  await phone.tap('Messages');
  await phone.waitForText('No messages');
  return phone;
}

function getPastSentAt(ageMs) {
  return { sentAt: new Date(Date.now() - ageMs) };
}

export const scenes = {
  async emptyInbox({ openPhone, capture }) {
    const phone = await openInbox(openPhone);
    await capture(phone, 'inbox-empty');
    await phone.controls.setOnline(false);
    await phone.waitForText('No connection');
    await capture(phone, 'inbox-empty-offline');
  },

  async unreachableServer({ openPhone, capture }) {
    const phone = await openInbox(openPhone);
    const restoreCallable = await phone.failCallable('refreshSession');
    const relaunchIntoInbox = async () => {
      await phone.relaunch();
      await phone.tap('Messages');
    };
    await relaunchIntoInbox();
    await capture(phone, 'inbox-loading');
    await phone.waitForText("Can't check for messages", { timeout: MINUTE_MS });
    await capture(phone, 'inbox-failed');

    await restoreCallable();
    await phone.tap('Try again');
    const { sender } = await receiveMessage(phone, { text: TEXT });
    await phone.failCallable('refreshSession');
    await relaunchIntoInbox();
    await phone.waitForText("Can't check for messages", { timeout: MINUTE_MS });
    await capture(phone, 'inbox-failed-cached');
    await getInboxRows(phone, sender.number).click();
    await phone.waitForText('The message is still unread.');
    await capture(phone, 'message-failed');
  },

  async inbox({ openPhone, capture }) {
    const phone = await openInbox(openPhone);
    await receiveMessage(phone, { text: TEXT }, getPastSentAt(2.5 * MINUTE_MS));
    await receiveMessage(phone, { text: TEXT }, getPastSentAt(110 * HOUR_MS));
    const sender = await receiveMessageAfterKeyChange(phone);
    await phone.waitForText("This number's key changed");
    await capture(phone, 'inbox');

    await phone.controls.setOnline(false);
    await capture(phone, 'inbox-offline');
    await phone.controls.setOnline(true);
    await phone.controls.setBiometricMethod('none');
    await getInboxRows(phone, sender.number).click();
    await capture(phone, 'inbox-no-lock');
    await phone.tap('Not now');
    await phone.tap(`Options for the message from ${sender.number}`);
    await capture(phone, 'inbox-menu');
    await phone.tap('Delete without opening');
    await capture(phone, 'inbox-delete');
    await phone.tap('Cancel');
    await phone.controls.setBiometricMethod('faceId');
    await getInboxRows(phone, sender.number).click();
    await phone.waitForText(TEXT);
    await capture(phone, 'message-key-changed');
  },

  async messageView({ openPhone, capture }) {
    const phone = await openInbox(openPhone);
    await openMessage(phone, { text: TEXT, image: await createPhoto(phone, LANDSCAPE_SIZE) });
    await phone.waitForText(TEXT);
    await capture(phone, 'message');
    await phone.tap('Options');
    await capture(phone, 'message-options');
    await phone.tap('Cancel');
    await phone.tap('View image full screen');
    await capture(phone, 'message-zoom');
    await phone.page.getByLabel('Image in the message').dblclick({ position: { x: 270, y: 150 } });
    await capture(phone, 'message-zoomed-in');
    await phone.tap('Close image');
    await phone.controls.setAppState('background');
    await phone.controls.setAppState('active');
    await capture(phone, 'message-destroyed');
    await phone.tap('Back');

    await openMessage(phone, { image: await createPhoto(phone, { width: 1_200, height: 1_600 }) });
    await phone.waitForText('Deleted for good when you leave');
    await capture(phone, 'message-image-only');
    await phone.tap('Back');

    await openMessage(phone, {
      text: `نلتقي عند الساعة السادسة، أمام المحطة.\n\n${Array(8).fill(TEXT).join(' ')}`,
    });
    await phone.waitForText('Deleted for good when you leave');
    await capture(phone, 'message-long-mixed-direction');
    await phone.tap('Back');

    await openMessage(phone, { text: TEXT }, { nonce: 'A'.repeat(32) });
    await phone.waitForText("Can't decrypt this message");
    await capture(phone, 'message-undecryptable');
  },

  async interruptedOpening({ openPhone, capture }) {
    const phone = await openInbox(openPhone);
    const image = await createPhoto(phone, LANDSCAPE_SIZE);
    const { sender, id } = await receiveMessage(phone, { image });
    await phone.network.cut();
    await getInboxRows(phone, sender.number).click();
    await capture(phone, 'message-opening');
    await phone.controls.setAppState('background');
    await phone.network.restore();
    await phone.controls.setAppState('active');
    await phone.waitForText('Still unread');
    await capture(phone, 'message-locked');

    await sender.backend.releaseNumber();
    await waitUntil(
      'the envelope is gone',
      async () => !(await getEnvelopeReference(id).get()).exists,
    );
    await phone.tap('Open message');
    await phone.waitForText('This message is gone');
    await capture(phone, 'message-gone');
  },

  async compose({ openPhone, capture }) {
    const [phone, recipient] = await Promise.all([openInbox(openPhone), createNodeClient()]);
    await phone.tap('New message');
    await capture(phone, 'compose-empty');
    await phone.tap('Close');
    await composeMessage(phone, {
      to: await findUnusedNumber(),
      text: "Six works. I'll call you then.",
    });
    await phone.tap('Send');
    await phone.waitForText('Number not in use');
    await capture(phone, 'compose-not-in-use');
    await getTextField(phone, 'To').fill(recipient.number);
    await capture(phone, 'compose');
    await capture(phone, 'compose-above-keyboard', { sizes: SIZES_ABOVE_KEYBOARD });

    await attachFile(phone, Buffer.from('not an image'));
    await phone.waitForText(/can't be read/);
    await capture(phone, 'compose-unreadable-image');
    await attachFile(phone, (await createPhoto(phone, LANDSCAPE_SIZE)).bytes);
    await phone.waitForText('Image attached');
    await capture(phone, 'compose-image');

    await phone.hangCallable('sendMessage');
    await phone.tap('Send');
    await capture(phone, 'compose-sending');
    await phone.waitForText(/Couldn't confirm/, { timeout: MINUTE_MS });
    await capture(phone, 'compose-failed');

    await phone.controls.setPermissionPromptAnswer('camera', 'denied');
    await phone.tap('Remove image');
    await phone.tap('Take a photo');
    await phone.controls.setOnline(false);
    await capture(phone, 'compose-offline-camera-denied');
    await phone.controls.setOnline(true);
    await getTextField(phone, 'Message').fill(`${TEXT} `.repeat(24));
    await capture(phone, 'compose-too-long');
    await phone.tap('Close');
    await capture(phone, 'compose-discard');
  },
};
