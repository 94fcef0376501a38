// On iOS the system chooses between the earpiece and a headset, and the library reports only wired
// headsets. A Bluetooth headset therefore works, and is reported as 'earpiece'.

import { logError } from '@fiveline/client/logError.js';
import { NativeEventEmitter, NativeModules } from 'react-native';
import InCallManager from 'react-native-incall-manager';

export function createAudioRouter() {
  const listeners = new Set();
  let isSpeakerOn = false;

  async function reportRoute() {
    const { isWiredHeadsetPluggedIn } = await InCallManager.getIsWiredHeadsetPluggedIn();
    const defaultRoute = isWiredHeadsetPluggedIn ? 'headset' : 'earpiece';
    listeners.forEach((listener) => listener(isSpeakerOn ? 'speaker' : defaultRoute));
  }

  function setSpeakerOn(nextIsSpeakerOn) {
    isSpeakerOn = nextIsSpeakerOn;
    InCallManager.setForceSpeakerphoneOn(isSpeakerOn);
    if (isSpeakerOn) InCallManager.stopProximitySensor();
    else InCallManager.startProximitySensor();
    reportRoute().catch((error) => logError('reportRoute', error));
  }

  // The system drops the speaker override when a headset is connected or disconnected. The event
  // fires only during a session.
  new NativeEventEmitter(NativeModules.InCallManager).addListener('WiredHeadset', () =>
    setSpeakerOn(false),
  );

  return {
    setSpeakerOn,
    subscribeToRoute(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
