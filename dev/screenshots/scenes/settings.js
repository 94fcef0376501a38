import { createNodeClient } from '../../../e2e/support/createNodeClient.js';
import { submitNumber } from '../../../e2e/support/numberListActions.js';
import { dispatchAction } from '../dispatchAction.js';

export const scenes = {
  async reserve({ openPhone, capture }) {
    const phone = await openPhone();
    await phone.tap('Reserve');
    await capture(phone, 'reserve');

    await phone.failCallable('reserveNumber');
    await phone.tap('Reserve this number');
    await phone.page.getByRole('alert').first().waitFor();
    await capture(phone, 'reserve-failed');
    await phone.controls.setOnline(false);
    await capture(phone, 'reserve-offline');
  },

  async settings({ openPhone, capture }) {
    const phone = await openPhone();
    await phone.tap('Settings');
    await capture(phone, 'settings');

    await phone.tap('Key fingerprint');
    await capture(phone, 'own-fingerprint');
    await phone.tap('Back');

    await phone.tap('What Fiveline knows');
    await capture(phone, 'privacy');
    await capture(phone, 'privacy-whole', { sizes: [{ width: 390, height: 2_300 }] });
    await phone.tap('Back');

    await phone.tap('Release my number');
    await capture(phone, 'release');
    await phone.failCallable('releaseNumber');
    await phone.tap('Release for good');
    await phone.page.getByRole('alert').first().waitFor();
    await capture(phone, 'release-failed');
    await phone.tap('Keep my number');

    await phone.tap('Do not disturb');
    await phone.waitForText('Calls ring out. Messages still arrive.');
    await phone.hangCallable('updateReachability');
    await phone.tap('Web callers');
    await capture(phone, 'settings-pending');
  },

  async withoutLock({ openPhone, capture }) {
    const phone = await openPhone();
    await phone.controls.setBiometricMethod('none');
    await phone.controls.setAppState('background');
    await phone.controls.setAppState('active');
    await phone.controls.setOnline(false);
    await phone.tap('Settings');
    await capture(phone, 'settings-offline-without-lock');
    await phone.tap(/^Screen lock/);
    await capture(phone, 'set-screen-lock');
  },

  async blocks({ openPhone, capture }) {
    const [phone, peer, hiddenPeer] = await Promise.all([
      openPhone(),
      createNodeClient(),
      createNodeClient(),
    ]);
    await phone.tap('Settings');
    await phone.tap('Blocked numbers');
    await capture(phone, 'blocked-empty');

    await phone.tap('Block a number');
    await capture(phone, 'block-number');
    await phone.tap('Cancel');
    await submitNumber(phone, peer.number, 'Block');
    await phone.waitForText(`${peer.number} blocked`);
    await capture(phone, 'blocked-list');

    // A block without an entry on the device, as after an iOS reinstall.
    await phone.page.evaluate(
      (number) => window.fiveline.services.backend.blockNumber({ number }),
      hiddenPeer.number,
    );
    await phone.tap('Back');
    await phone.tap(/^Blocked numbers/);
    await phone.waitForText('Hidden number');
    await phone.failCallable('unblockNumber');
    await phone.tap(`Unblock ${peer.number}`);
    await phone.waitForText('Not up to date');
    await capture(phone, 'blocked-unconfirmed');

    await phone.controls.setOnline(false);
    await submitNumber(phone, '73059', 'Block');
    await phone.waitForText('Not blocked yet');
    await capture(phone, 'blocked-offline');

    await dispatchAction(phone, 'blocks/blocksLoadFailed');
    await capture(phone, 'blocked-load-failed');
  },
};
