import { COLLECTIONS } from '@fiveline/contract/documents.js';
import { RECONNECT_TIMEOUT_MS, RING_TIMEOUT_MS } from '@fiveline/contract/limits.js';

import { firestore } from '../../../e2e/support/server.js';
import { DIAL_FORM_STATES } from '../../../e2e/website/dialFormStates.js';
import { waitForRoomId } from '../../../e2e/website/offlineCallee.js';

export const scenes = {
  async dialForm({ openWebsite, capture }) {
    for (const [stateName, openState] of Object.entries(DIAL_FORM_STATES)) {
      const website = await openState(openWebsite);
      await capture(website, stateName);
      await website.page.close();
    }
  },

  async wholePage({ openWebsite, capture }) {
    await capture(await DIAL_FORM_STATES.complete(openWebsite), 'whole-page', { fullPage: true });
  },

  async call({ openPhone, openWebsite, capture }) {
    const [phone, website] = await Promise.all([openPhone({ toneHz: 440 }), openWebsite()]);
    await website.call(phone.number);
    await website.waitForText('Ringing…');
    await capture(website, 'ringing');

    await phone.tap('Decline');
    await website.waitForText('Call declined');
    await capture(website, 'declined');

    await website.tap('Call again');
    await phone.tap('Accept');
    await website.waitForText('Connected');
    await capture(website, 'connected');
    await website.tap('Mute');
    await capture(website, 'muted');

    await website.tap('End');
    await capture(website, 'ended');
  },

  async replacedKey({ openPhone, openWebsite, capture }) {
    const [phone, website] = await Promise.all([openPhone(), openWebsite()]);
    const [roomId] = await Promise.all([waitForRoomId(website), website.call(phone.number)]);
    await phone.waitForText('Incoming call');
    const room = firestore.collection(COLLECTIONS.calls).doc(roomId);
    await room.update({ calleePublicKey: 'A'.repeat(43) });
    await website.waitForText("Couldn't secure the call");
    await capture(website, 'verification-failed');
  },

  async busy({ openPhone, openWebsite, capture }) {
    const [phone, first, second] = await Promise.all([openPhone(), openWebsite(), openWebsite()]);
    await first.call(phone.number);
    await phone.tap('Accept');
    await first.waitForText('Connected');
    await second.call(phone.number);
    await second.waitForText('Busy');
    await capture(second, 'busy');

    await phone.network.cut();
    await first.waitForText('Reconnecting…');
    await capture(first, 'reconnecting');
    await first.waitForText('Connection lost', { timeout: 2 * RECONNECT_TIMEOUT_MS });
    await capture(first, 'connection-lost');
  },

  async unanswered({ openPhone, openWebsite, capture }) {
    const [phone, website] = await Promise.all([openPhone(), openWebsite()]);
    await website.call(phone.number);
    await website.waitForText('No answer', { timeout: 2 * RING_TIMEOUT_MS });
    await capture(website, 'no-answer');

    await phone.network.cutRelay();
    await website.tap('Call again');
    await phone.tap('Accept');
    await website.waitForText('Connecting…');
    await capture(website, 'connecting');
    await website.waitForText("Couldn't connect", { timeout: 2 * RING_TIMEOUT_MS });
    await capture(website, 'failed');
  },
};
