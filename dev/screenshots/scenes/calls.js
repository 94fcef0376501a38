import { dispatchAction } from '../dispatchAction.js';

const END_REASONS = [
  'hangUp',
  'declined',
  'busy',
  'noAnswer',
  'failed',
  'connectionLost',
  'verificationFailed',
];

const CONNECTED_CALL = {
  roomId: 'screenshot',
  direction: 'outgoing',
  peerNumber: '73059',
  peerPublicKey: 'key',
  state: 'connected',
  endReason: null,
  isReconnecting: false,
  isMuted: false,
  verificationCode: 'K7M4QX',
  connectedAt: Date.now() - 134_000,
};

function setCall(phone, changes) {
  return dispatchAction(phone, 'call/callChanged', { ...CONNECTED_CALL, ...changes });
}

export const scenes = {
  async betweenPhones({ openPhone, capture }) {
    const [caller, callee] = await Promise.all([openPhone(), openPhone()]);
    await caller.dial(callee.number);
    await caller.tap('Call');
    await callee.waitForText('Incoming call');
    await capture(caller, 'outgoing');
    await capture(callee, 'incoming');

    await callee.tap('Accept');
    await caller.waitForText('Connected');
    await caller.tap('Speaker');
    await capture(caller, 'connected');

    await callee.tap('Minimise');
    await capture(callee, 'minimised');

    await caller.tap('End');
    await callee.getButton('Dismiss').waitFor();
    await capture(callee, 'ended-notice');
  },

  async webCaller({ openPhone, openWebsite, capture }) {
    const [phone, website] = await Promise.all([
      openPhone({ permissions: { microphone: 'denied' } }),
      openWebsite(),
    ]);
    await website.call(phone.number);
    await phone.waitForText('Web caller');
    await capture(phone, 'incoming-web');

    await phone.tap('Accept');
    await phone.waitForText('Open Settings');
    await capture(phone, 'incoming-microphone-denied');

    await phone.tap('Turn off web callers');
    await capture(phone, 'incoming-web-block');

    await phone.tap('Cancel');
    await website.tap('End');
    await phone.waitForText('Missed call');
    await capture(phone, 'missed-notice');

    await phone.controls.setPermission('microphone', 'granted');
    await website.tap('Call again');
    await phone.tap('Accept');
    await phone.waitForText('Connected');
    await capture(phone, 'connected-web');

    await website.tap('End');
    await phone.getButton('Dismiss').waitFor();
    await capture(phone, 'ended-web-notice');
  },

  async rareStates({ openPhone, capture }) {
    const phone = await openPhone();
    await setCall(phone, { state: 'connecting' });
    await capture(phone, 'connecting');

    await phone.controls.setHeadsetConnected(true);
    await setCall(phone, { isReconnecting: true, isMuted: true });
    await capture(phone, 'reconnecting-muted-headset');

    await dispatchAction(phone, 'keys/keysObserved', [
      { number: '19406', publicKey: 'earlier key' },
    ]);
    await setCall(phone, { peerNumber: '19406', direction: 'incoming', state: 'ringing' });
    await phone.waitForText("This number's key changed");
    await capture(phone, 'incoming-key-changed');
  },

  async endings({ openPhone, capture }) {
    const phone = await openPhone();
    await phone.dial('');
    for (const endReason of END_REASONS) {
      const wasConnected = ['hangUp', 'connectionLost'].includes(endReason);
      await setCall(phone, {});
      await setCall(phone, { state: 'ended', endReason, connectedAt: wasConnected ? 0 : null });
      // The ended screen closes too soon for a picture at every size.
      await capture(phone, `ended-${endReason}`, { sizes: [phone.page.viewportSize()] });
      await phone.getButton('Dismiss').waitFor();
      await capture(phone, `ended-${endReason}-notice`);
    }
  },
};
