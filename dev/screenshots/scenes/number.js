import { findUnusedNumber } from '../../../e2e/support/server.js';
import { dispatchAction } from '../dispatchAction.js';

export const scenes = {
  async setup({ openPhone, capture }) {
    const phone = await openPhone({ isLaunched: false });
    const restoreCallable = await phone.hangCallable('registerDevice');
    await phone.launch();
    await phone.waitForText('Finding your number…');
    await capture(phone, 'setup-progress');

    await phone.waitForText("Can't get a number, retry");
    await restoreCallable();
    await capture(phone, 'setup-failed');

    await dispatchAction(phone, 'identity/setupPhaseChanged', 'storageFailed');
    await capture(phone, 'setup-storage-failed');

    for (const releaseCause of ['lapsed', 'user']) {
      await dispatchAction(phone, 'identity/identityEnded', releaseCause);
      await capture(phone, `setup-released-${releaseCause}`);
    }
  },

  async home({ openPhone, capture }) {
    const phone = await openPhone();
    await capture(phone, 'home');

    await phone.tap('Reserve');
    await phone.tap('Reserve this number');
    await phone.waitForText(/^Reserved · /);
    await phone.tap('Copy');
    await capture(phone, 'home-reserved-copied');

    await phone.tap('Settings');
    await phone.tap('Do not disturb');
    await phone.tap('Home');
    await phone.waitForText('Do not disturb is on');
    await phone.controls.setPermission('notifications', 'denied');
    await phone.controls.setAppState('inactive');
    await capture(phone, 'app-switcher');

    await phone.controls.setAppState('background');
    await phone.controls.setAppState('active');
    await phone.waitForText('Notifications are off');
    await capture(phone, 'home-notices');

    await phone.controls.setOnline(false);
    await phone.waitForText('No connection');
    await capture(phone, 'home-offline');
  },

  async recovery({ openPhone, capture }) {
    const phone = await openPhone();
    await dispatchAction(phone, 'identity/numberStatusChanged', { numberState: { status: '' } });
    await phone.waitForText('Something went wrong');
    await capture(phone, 'recovery');
  },

  async dialPad({ openPhone, capture }) {
    const phone = await openPhone();
    const number = await findUnusedNumber();
    await phone.dial('');
    await capture(phone, 'dial-empty');

    await phone.controls.setClipboardText('020 7946 0018');
    await phone.tap('Paste');
    await phone.waitForText(/^Too long/);
    await capture(phone, 'dial-paste-refused');

    for (const digit of number.slice(0, 4)) await phone.tap(digit);
    await capture(phone, 'dial-incomplete');

    await phone.tap(number[4]);
    await phone.tap('Call');
    await phone.waitForText('Number not in use');
    await capture(phone, 'dial-not-in-use');

    await phone.controls.setOnline(false);
    await phone.waitForText('No connection');
    await capture(phone, 'dial-offline');
  },

  async microphoneDenied({ openPhone, capture }) {
    const [phone, callee] = await Promise.all([
      openPhone({ permissions: { microphone: 'denied' } }),
      openPhone(),
    ]);
    await phone.dial(callee.number);
    await phone.tap('Call');
    await phone.waitForText('Open Settings');
    await capture(phone, 'dial-microphone-denied');
  },
};
