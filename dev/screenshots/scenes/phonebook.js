import { createNodeClient } from '../../../e2e/support/createNodeClient.js';
import { addToPhonebook, submitNumber } from '../../../e2e/support/numberListActions.js';
import { replacePublicKey } from '../../../e2e/support/server.js';
import { dispatchAction } from '../dispatchAction.js';

const FIRST_NUMBERS = ['73059', '19406', '86235', '52918'];
const MORE_NUMBERS = ['40088', '27641', '98800', '35172', '60493', '11587'];

export const scenes = {
  async list({ openPhone, capture }) {
    const phone = await openPhone();
    await phone.tap('Phonebook');
    await phone.waitForText('No saved numbers');
    await capture(phone, 'empty');

    await phone.tap('Add a number');
    await capture(phone, 'add');
    await phone.tap('Cancel');
    for (const number of FIRST_NUMBERS) await addToPhonebook(phone, number);
    await capture(phone, 'list');

    await phone.tap('19406, options');
    await capture(phone, 'menu');
    await phone.tap('Block');
    await capture(phone, 'block-confirmation');
    await phone.tap('Cancel');
    for (const number of MORE_NUMBERS) await addToPhonebook(phone, number);
    await capture(phone, 'ten-entries');

    await submitNumber(phone, '44444', 'Save');
    await phone.waitForText('Phonebook full');
    await capture(phone, 'full');
    await phone.tap('Cancel');

    await phone.tap('Delete 73059');
    await phone.waitForText('73059 deleted');
    await capture(phone, 'undo');
  },

  async picker({ openPhone, capture }) {
    const phone = await openPhone();
    await phone.tap('Messages');
    await phone.tap('New message');
    await phone.tap('Choose from phonebook');
    await capture(phone, 'picker-empty');
    await phone.tap('Type a number');
    await phone.tap('Close');

    await phone.tap('Phonebook');
    for (const number of FIRST_NUMBERS) await addToPhonebook(phone, number);
    await phone.tap('Message 73059');
    await phone.tap('Choose from phonebook');
    await capture(phone, 'picker');
  },

  async loadFailure({ openPhone, capture }) {
    const phone = await openPhone();
    await dispatchAction(phone, 'phonebook/phonebookLoadFailed');
    await phone.tap('Phonebook');
    await capture(phone, 'load-failed');
  },

  async keys({ openPhone, capture }) {
    const [phone, peer] = await Promise.all([openPhone(), createNodeClient()]);
    await phone.tap('Phonebook');
    await addToPhonebook(phone, peer.number);
    await phone.tap(`${peer.number}, options`);
    await phone.tap('Compare keys');
    await phone.waitForText('Their fingerprint');
    await capture(phone, 'compare-keys');
    await phone.tap('Back');

    await replacePublicKey(peer.number);
    await phone.tap(`Call ${peer.number}`);
    await phone.waitForText('New fingerprint');
    await capture(phone, 'key-changed-warning');
    await phone.tap('Cancel');
    await capture(phone, 'key-changed-row');
    await phone.tap(`${peer.number}, key changed, options`);
    await phone.tap('Compare keys');
    await capture(phone, 'compare-changed-key');
    await phone.tap('Back');

    await phone.controls.setOnline(false);
    await addToPhonebook(phone, '73059');
    await phone.tap('73059, options');
    await phone.tap('Compare keys');
    await capture(phone, 'compare-keys-offline');
  },
};
